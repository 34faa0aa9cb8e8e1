import { MINUTES_PER_DAY, SLOT_STEP_MIN } from '@chairday/domain';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useFormatter } from '../../hooks/use-formatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Chip, Column, Row, Sheet, useCloseSheet } from '../ui';

const ROW_PITCH = MIN_TOUCH_SIZE + SPACING.sm;
const VISIBLE_ROW_COUNT = 7.5;
/** Above this text scale, "10:45 AM" does not fit a quarter of a row. */
const MAX_HOUR_ROW_FONT_SCALE = 1.15;

/** Times are minutes since midnight. */
interface TimeSheetProps {
  title: string;
  minuteOfDay: number;
  minMinute?: number;
  /** Pass `MINUTES_PER_DAY` to offer 24:00 as an end. */
  maxMinute?: number;
  onSelect: (minuteOfDay: number) => void;
}

/** Picks a time in 15-minute steps from a grid with one row for each hour, or two with large text. */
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
  const rowDurationMin = useWindowDimensions().fontScale > MAX_HOUR_ROW_FONT_SCALE ? 30 : 60;
  const firstRowMinute = minMinute - (minMinute % rowDurationMin);
  const getRowIndex = (minute: number): number => Math.floor((minute - firstRowMinute) / rowDurationMin);
  const rowMinutes = Array.from(
    { length: getRowIndex(maxMinute) + 1 },
    (_, index) => firstRowMinute + index * rowDurationMin,
  );
  const columnOffsets = Array.from({ length: rowDurationMin / SLOT_STEP_MIN }, (_, index) => index * SLOT_STEP_MIN);
  const selectedRowOffset = (getRowIndex(minuteOfDay) - 3) * ROW_PITCH;

  return (
    <Sheet title={title} isScrollable={false}>
      <ScrollView
        ref={scrollRef}
        style={styles.grid}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ y: Math.max(selectedRowOffset, 0), animated: false })}
      >
        {rowMinutes.map((rowMinute) => (
          <Row key={rowMinute}>
            {columnOffsets
              .map((offset) => rowMinute + offset)
              .map((minute) => (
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
