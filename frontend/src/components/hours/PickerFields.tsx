import type { ReactNode } from 'react';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { TimeSheet } from '../calendar/TimeSheet';
import { Column, openSheet, SelectField, type FieldProps } from '../ui';

interface DateFieldProps extends FieldProps {
  date: string;
  minDate?: string;
  onChange: (date: string) => void;
}

/** Shares a `Row` equally with the fields beside it, as `TimeField` does. */
export function DateField({ date, minDate, onChange, ...field }: DateFieldProps): ReactNode {
  const { formatDay } = useFormatter();
  const today = useToday();
  return (
    <Column isFlexible>
      <SelectField
        {...field}
        value={formatDay(date, today)}
        icon="calendar-outline"
        onPress={() =>
          openSheet(<CalendarSheet title={field.label} date={date} minDate={minDate} onSelect={onChange} />)
        }
      />
    </Column>
  );
}

interface TimeFieldProps extends FieldProps {
  minuteOfDay: number;
  minMinute?: number;
  maxMinute?: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({ label, error, onChange, ...picker }: TimeFieldProps): ReactNode {
  const { formatMinuteOfDay } = useFormatter();
  return (
    <Column isFlexible>
      <SelectField
        label={label}
        error={error}
        value={formatMinuteOfDay(picker.minuteOfDay)}
        icon="time-outline"
        onPress={() => openSheet(<TimeSheet {...picker} title={label} onSelect={onChange} />)}
      />
    </Column>
  );
}
