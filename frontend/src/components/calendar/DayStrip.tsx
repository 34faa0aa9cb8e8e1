import { addDays, getWeekday, getWeekStartDate, listDates, listWeekdayRanges } from '@chairday/domain';
import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { useIsRtl } from '../../i18n/language-context';
import { Column, Row } from '../ui';
import { DayCell } from './DayCell';

const SWIPE_DISTANCE = 24;

interface DayStripProps {
  date: string;
  onSelect: (date: string) => void;
  /** The first of the seven days. Default: the start of the week that contains `date`. */
  firstDate?: string;
  minDate?: string;
}

/** Seven days to choose from. A sideways swipe moves by a week. */
export function DayStrip({ date, onSelect, firstDate, minDate = '' }: DayStripProps): ReactNode {
  const shop = useShop();
  const today = useToday();
  const forwardSign = useIsRtl() ? 1 : -1;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const nextDate = addDays(date, Math.sign(translationX) * forwardSign * 7);
      onSelect(nextDate < minDate ? minDate : nextDate);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Row gap="xs" collapsable={false}>
        {listDates(firstDate ?? getWeekStartDate(date, shop.week_start), 7).map((day) => (
          <Column key={day} isFlexible align="center">
            <DayCell
              date={day}
              showsWeekday
              isSelected={day === date}
              isToday={day === today}
              isMuted={listWeekdayRanges(shop.opening_hours, getWeekday(day)).length === 0}
              isDisabled={day < minDate}
              onSelect={onSelect}
            />
          </Column>
        ))}
      </Row>
    </GestureDetector>
  );
}
