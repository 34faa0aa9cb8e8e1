import { MINUTES_PER_DAY, SLOT_STEP_MIN } from '@chairday/domain';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useFormatter } from '../../hooks/use-formatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Chip, Column, Row, Sheet, useCloseSheet } from '../ui';

const ROW_PITCH = MIN_TOUCH_SIZE + SPACING.sm;
const VISIBLE_ROW_COUNT = 7.5;
const HOUR_OFFSETS = Array.from({ length: 60 / SLOT_STEP_MIN }, (_, index) => index * SLOT_STEP_MIN);

/** Times are minutes since midnight. */
interface TimeSheetProps {
  title: string;
  minuteOfDay: number;
  minMinute?: number;
  /** Pass `MINUTES_PER_DAY` to offer 24:00 as an end. */
  maxMinute?: number;
  onSelect: (minuteOfDay: number) => void;
}

/** Picks a time in 15-minute steps from a grid with one row for each hour. */
export function TimeSheet({
  title,
  minuteOfDay,
  minMinute = 0,
  maxMinute = MINUTES_PER_DAY - SLOT_STEP_MIN,
  onSelect,
}: TimeSheetProps): ReactNode {
  const { formatMinuteOfDay } = useFormatter();
  const close = useCloseSheet();
  const scrollRef = useRef<ScrollView>(null);
  const firstHour = Math.floor(minMinute / 60);
  const hours = Array.from({ length: Math.floor(maxMinute / 60) - firstHour + 1 }, (_, index) => firstHour + index);
  const selectedRowOffset = (Math.floor(minuteOfDay / 60) - firstHour - 3) * ROW_PITCH;

  return (
    <Sheet title={title} isScrollable={false}>
      <ScrollView
        ref={scrollRef}
        style={styles.grid}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ y: Math.max(selectedRowOffset, 0), animated: false })}
      >
        {hours.map((hour) => (
          <Row key={hour}>
            {HOUR_OFFSETS.map((offset) => hour * 60 + offset).map((minute) => (
              <Column key={minute} isFlexible>
                {minMinute <= minute && minute <= maxMinute && (
                  <Chip
                    shape="tile"
                    label={formatMinuteOfDay(minute)}
                    isSelected={minute === minuteOfDay}
                    onPress={() => {
                      close();
                      onSelect(minute);
                    }}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { maxHeight: ROW_PITCH * VISIBLE_ROW_COUNT },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
