import {
  addDays,
  createNumberInputSchema,
  LIMITS,
  MAX_INTERVAL_WEEKS,
  recurrenceSchema,
  type Recurrence,
} from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFormatter } from '../../hooks/use-formatter';
import { useZodForm } from '../../hooks/use-zod-form';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { FormTextField } from '../form/FormTextField';
import { Button, Chip, openSheet, Row, Section, SegmentedControl, SelectField, Sheet, useCloseSheet } from '../ui';
import { useBookingText } from './use-booking-text';

const DEFAULT_COUNT = 4;
const INTERVALS = Array.from({ length: MAX_INTERVAL_WEEKS }, (_, index) => index + 1);
const countFormSchema = z.object({ count: createNumberInputSchema(recurrenceSchema.shape.count.unwrap()) });

interface RecurrenceSheetProps {
  /** The date of the first occurrence. */
  date: string;
  recurrence: Recurrence | null;
  onChange: (recurrence: Recurrence | null) => void;
}

export function RecurrenceSheet({ date, recurrence, onChange }: RecurrenceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatInterval } = useBookingText();
  const close = useCloseSheet();
  const [intervalWeeks, setIntervalWeeks] = useState(recurrence?.interval_weeks ?? 1);
  const [until, setUntil] = useState(recurrence?.until ?? null);
  const { control, handleSubmit } = useZodForm(countFormSchema, { count: String(recurrence?.count ?? DEFAULT_COUNT) });
  const getOccurrenceDate = (count: number): string => addDays(date, (count - 1) * intervalWeeks * 7);
  const limitHint = t('booking.repeat.limit', { limit: LIMITS.occurrencesPerSeries });

  function finish(value: Recurrence | null): void {
    close();
    onChange(value);
  }

  function submit(): void {
    if (until !== null) finish({ interval_weeks: intervalWeeks, until, count: null });
    else void handleSubmit(({ count }) => finish({ interval_weeks: intervalWeeks, until, count }))();
  }

  const footer = (
    <>
      <Button label={t('common.actions.done')} onPress={submit} />
      {recurrence && <Button variant="secondary" label={t('booking.repeat.none')} onPress={() => finish(null)} />}
    </>
  );
  return (
    <Sheet title={t('booking.repeat.title')} subtitle={formatInterval(intervalWeeks)} footer={footer}>
      <Section title={t('booking.repeat.interval')}>
        <Row wraps>
          {INTERVALS.map((count) => (
            <Chip
              key={count}
              label={t('booking.repeat.weeks', { count })}
              isSelected={count === intervalWeeks}
              onPress={() => setIntervalWeeks(count)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('booking.repeat.ends')}>
        <SegmentedControl
          label={t('booking.repeat.ends')}
          options={[
            { value: false, label: t('booking.repeat.afterCount') },
            { value: true, label: t('booking.repeat.onDate') },
          ]}
          value={until !== null}
          onChange={(endsOnDate) => setUntil(endsOnDate ? (until ?? getOccurrenceDate(DEFAULT_COUNT)) : null)}
        />
        {until === null ? (
          <FormTextField
            control={control}
            name="count"
            kind="integer"
            label={t('booking.repeat.count')}
            hint={limitHint}
            selectTextOnFocus
            onSubmitEditing={submit}
          />
        ) : (
          <SelectField
            label={t('booking.repeat.until')}
            hint={limitHint}
            icon="calendar-outline"
            value={formatDate(until, 'withYear')}
            onPress={() =>
              openSheet(
                <CalendarSheet
                  date={until}
                  minDate={date}
                  maxDate={getOccurrenceDate(LIMITS.occurrencesPerSeries)}
                  onSelect={setUntil}
                />,
              )
            }
          />
        )}
      </Section>
    </Sheet>
  );
}
