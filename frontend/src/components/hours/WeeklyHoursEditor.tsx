import {
  listClockRanges,
  listWeekdays,
  replaceWeekdayRanges,
  type ClockRange,
  type WorkingRange,
} from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { SwitchButton } from '../form/SwitchButton';
import { Column, FieldError, Icon, ListCard, ListRow, openSheet } from '../ui';
import { DayHoursSheet } from './DayHoursSheet';
import { formatClockRanges } from './format-hours';

const DEFAULT_RANGES: ClockRange[] = [{ start: '09:00', end: '18:00' }];

interface WeeklyHoursEditorProps {
  value: WorkingRange[];
  onChange: (hours: WorkingRange[]) => void;
  weekStart: number;
  error?: string;
  /** The text of a day without hours. The default is "Closed". */
  emptyDayLabel?: string;
}

/** One row for each weekday. It needs no open shop. */
export function WeeklyHoursEditor({
  value,
  onChange,
  weekStart,
  error,
  emptyDayLabel,
}: WeeklyHoursEditorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const weekdays = listWeekdays(weekStart);
  const firstDayRanges = weekdays.map((day) => listClockRanges(value, day)).find((ranges) => ranges.length > 0);
  const newDayRanges = firstDayRanges ?? DEFAULT_RANGES;

  function renderDay(weekday: number): ReactNode {
    const name = formatter.formatWeekday(weekday, 'weekday');
    const ranges = listClockRanges(value, weekday);
    const hasHours = ranges.length > 0;
    return (
      <ListRow
        key={weekday}
        title={name}
        subtitle={hasHours ? formatClockRanges(formatter, ranges) : (emptyDayLabel ?? t('hours.week.closed'))}
        trailing={hasHours && <Icon name="create-outline" size={18} color="textSecondary" />}
        action={
          <SwitchButton
            label={t('hours.week.toggleDay', { weekday: name })}
            value={hasHours}
            onChange={(isOn) => onChange(replaceWeekdayRanges(value, [weekday], isOn ? newDayRanges : []))}
          />
        }
        onPress={() =>
          openSheet(
            <DayHoursSheet
              weekday={weekday}
              otherWeekdays={weekdays.filter((other) => other !== weekday)}
              initialRanges={hasHours ? ranges : newDayRanges}
              onDone={(changedWeekdays, newRanges) => onChange(replaceWeekdayRanges(value, changedWeekdays, newRanges))}
            />,
          )
        }
      />
    );
  }

  return (
    <Column gap="xs">
      <ListCard>{weekdays.map(renderDay)}</ListCard>
      <FieldError message={error} />
    </Column>
  );
}
