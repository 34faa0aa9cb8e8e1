import { addDays, getWeekday, getWeekStartDate, listDates, listWeekdayRanges } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { Column, Row, SwipeArea } from '../ui';
import { DayCell } from './DayCell';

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

  function moveByWeek(step: number): void {
    const nextDate = addDays(date, step * 7);
    onSelect(nextDate < minDate ? minDate : nextDate);
  }

  return (
    <SwipeArea onSwipe={moveByWeek}>
      <Row gap="none">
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
    </SwipeArea>
  );
}
