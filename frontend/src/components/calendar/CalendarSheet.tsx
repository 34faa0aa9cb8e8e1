import { addDays, listWeekdays } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { Button, Card, Column, IconButton, Row, Sheet, Text, useCloseSheet } from '../ui';
import { DayCell } from './DayCell';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface CalendarSheetProps {
  title?: string;
  date: string;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

// The library's header takes its names from a global locale table, so the sheet draws its own.
function EmptyHeader(): ReactNode {
  return null;
}

export function CalendarSheet({
  title,
  date,
  minDate = '2000-01-02',
  maxDate = '2099-12-29',
  onSelect,
}: CalendarSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const { week_start } = useShop();
  const today = useToday();
  const close = useCloseSheet();
  const [monthStart, setMonthStart] = useState(getMonthStart(date));
  const isSelectable = (day: string): boolean => minDate <= day && day <= maxDate;

  function selectDate(day: string): void {
    close();
    onSelect(day);
  }

  return (
    <Sheet
      title={title ?? t('common.calendar.title')}
      footer={
        isSelectable(today) && (
          <Button variant="secondary" label={t('common.today')} onPress={() => selectDate(today)} />
        )
      }
    >
      <Card style={{ gap: 8, paddingHorizontal: 8 }}>
        <Row>
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('common.calendar.previousMonth')}
            isDisabled={monthStart <= minDate}
            onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
          />
          <Column isFlexible>
            <Text variant="header" isCentered aria-live="polite">
              {formatDate(monthStart, 'monthWithYear')}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t('common.calendar.nextMonth')}
            isDisabled={monthStart >= getMonthStart(maxDate)}
            onPress={() => setMonthStart(getMonthStart(addDays(monthStart, 31)))}
          />
        </Row>
        <Row gap="none" aria-hidden>
          {listWeekdays(week_start).map((weekday) => (
            <Column key={weekday} isFlexible>
              <Text variant="secondary" color="textSecondary" isCentered numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {formatWeekday(weekday, 'weekdayShort')}
              </Text>
            </Column>
          ))}
        </Row>
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={week_start}
          showSixWeeks
          theme={CALENDAR_THEME}
          style={{ paddingHorizontal: 0 }}
          customHeader={EmptyHeader}
          dayComponent={({ date: day }) =>
            day && (
              <DayCell
                date={day.dateString}
                isSelected={day.dateString === date}
                isToday={day.dateString === today}
                isMuted={getMonthStart(day.dateString) !== monthStart}
                isDisabled={!isSelectable(day.dateString)}
                onSelect={selectDate}
              />
            )
          }
        />
      </Card>
    </Sheet>
  );
}
