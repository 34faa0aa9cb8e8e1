import {
  expandToWholeDays,
  isWholeDays,
  MINUTES_PER_DAY,
  SLOT_STEP_MIN,
  toDate,
  toInstant,
  toMinuteOfDay,
  type Interval,
} from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../hooks/use-shop';
import { FieldError, ListCard, Row, SwitchRow } from '../ui';
import { DateField, TimeField } from './PickerFields';

const DEFAULT_MINUTES = { start: 12 * 60, end: 13 * 60 };

interface PeriodFieldsProps {
  value: Interval;
  error?: string;
  onChange: (period: Interval) => void;
}

/** The dates and times of a period. Changing the start of a period within one date moves its end too. */
export function PeriodFields({ value, error, onChange }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useShop();
  const [isAllDay, setIsAllDay] = useState(() => isWholeDays(value, timezone));
  const firstDate = toDate(value.start, timezone);
  const startMinute = toMinuteOfDay(value.start, timezone);
  // An end at midnight is shown as 24:00 of the date before.
  const lastDate = toDate(value.end - 1, timezone);
  const endMinute = toMinuteOfDay(value.end - 1, timezone) + 1;

  function changeAllDay(isOn: boolean): void {
    setIsAllDay(isOn);
    const timedPeriod = {
      start: toInstant(firstDate, DEFAULT_MINUTES.start, timezone),
      end: toInstant(lastDate, DEFAULT_MINUTES.end, timezone),
    };
    onChange(isOn ? expandToWholeDays(value, timezone) : timedPeriod);
  }

  function changeFirstDate(date: string): void {
    const newLastDate = firstDate === lastDate || lastDate < date ? date : lastDate;
    onChange({ start: toInstant(date, startMinute, timezone), end: toInstant(newLastDate, endMinute, timezone) });
  }

  function changeStartMinute(minute: number): void {
    const start = toInstant(firstDate, minute, timezone);
    onChange({ start, end: firstDate === lastDate ? start + value.end - value.start : value.end });
  }

  function changeEnd(date: string, minute: number): void {
    onChange({ start: value.start, end: toInstant(date, minute, timezone) });
  }

  return (
    <>
      <ListCard>
        <SwitchRow title={t('hours.block.allDay')} value={isAllDay} onChange={changeAllDay} />
      </ListCard>
      <Row gap="xl" align="flex-start">
        <DateField label={t('hours.firstDay')} date={firstDate} onChange={changeFirstDate} />
        <DateField
          label={t('hours.lastDay')}
          date={lastDate}
          minDate={firstDate}
          onChange={(date) => changeEnd(date, endMinute)}
        />
      </Row>
      {!isAllDay && (
        <Row gap="xl" align="flex-start">
          <TimeField label={t('hours.from')} minuteOfDay={startMinute} onChange={changeStartMinute} />
          <TimeField
            label={t('hours.until')}
            minuteOfDay={endMinute}
            minMinute={(firstDate === lastDate ? startMinute : 0) + SLOT_STEP_MIN}
            maxMinute={MINUTES_PER_DAY}
            onChange={(minute) => changeEnd(lastDate, minute)}
          />
        </Row>
      )}
      <FieldError message={error} />
    </>
  );
}
