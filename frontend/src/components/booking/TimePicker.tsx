import { addDays, countDaysBetween, toInstant, toMinuteOfDay } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { DayStrip } from '../calendar/DayStrip';
import { TimeSheet } from '../calendar/TimeSheet';
import { openSheet, QueryContent, Row, Section, TextButton } from '../ui';
import { selectDate, selectStart } from './booking-draft';
import { FreeSlots } from './FreeSlots';
import { SlotGridSkeleton } from './SlotGrid';
import type { BookingForm } from './use-booking-form';

export function TimePicker({ form }: { form: BookingForm }): ReactNode {
  const { draft, dayQuery, editDraft } = form;
  const { t } = useTranslation();
  const { timezone } = useShop();
  const today = useToday();
  // The strip counts its weeks from today, so the first one holds no past day.
  const firstDate = addDays(today, Math.floor(countDaysBetween(today, draft.date) / 7) * 7);
  const changeDate = (date: string): void => editDraft((latest) => selectDate(latest, date, timezone));

  function openOtherTime(): void {
    openSheet(
      <TimeSheet
        title={t('booking.when.otherTime')}
        minuteOfDay={toMinuteOfDay(draft.time?.start ?? Date.now(), timezone)}
        onSelect={(minuteOfDay) =>
          editDraft((latest) => selectStart(latest, toInstant(latest.date, minuteOfDay, timezone), 'custom'))
        }
      />,
    );
  }

  const actions = (
    <Row gap="screen">
      <TextButton label={t('booking.when.otherTime')} onPress={openOtherTime} />
      <TextButton
        label={t('booking.when.calendar')}
        onPress={() => openSheet(<CalendarSheet date={draft.date} onSelect={changeDate} />)}
      />
    </Row>
  );
  return (
    <Section title={t('booking.when.title')} action={actions}>
      <DayStrip date={draft.date} firstDate={firstDate} onSelect={changeDate} />
      <QueryContent query={dayQuery} skeleton={<SlotGridSkeleton />}>
        {(query) => <FreeSlots form={form} query={query} />}
      </QueryContent>
    </Section>
  );
}
