import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { Chip, ChipBar, openSheet } from '../ui';
import { NoteSheet } from './NoteSheet';
import { RecurrenceSheet } from './RecurrenceSheet';
import { useBookingText } from './use-booking-text';
import type { BookingForm } from './use-booking-form';

/** The chips for the recurrence, which only a new appointment has, and the note. */
export function BookingExtras({ form: { draft, criteria, editDraft } }: { form: BookingForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatInterval } = useBookingText();

  function getRecurrenceLabel(): string {
    if (draft.recurrence === null) return t('booking.repeat.none');
    const { interval_weeks, count, until } = draft.recurrence;
    return joinDetails(
      formatInterval(interval_weeks),
      count !== null && t('booking.repeat.times', { count }),
      until !== null && t('booking.repeat.untilDate', { date: formatDate(until, 'short') }),
    );
  }

  const openRecurrence = (): void =>
    openSheet(
      <RecurrenceSheet
        date={draft.date}
        recurrence={draft.recurrence}
        onChange={(recurrence) => editDraft((latest) => ({ ...latest, recurrence }))}
      />,
    );
  const openNote = (): void =>
    openSheet(<NoteSheet notes={draft.notes} onChange={(notes) => editDraft((latest) => ({ ...latest, notes }))} />);

  return (
    <ChipBar>
      {criteria.edited === null && <Chip icon="repeat" label={getRecurrenceLabel()} onPress={openRecurrence} />}
      <Chip icon="document-text-outline" label={draft.notes || t('booking.note.add')} onPress={openNote} />
    </ChipBar>
  );
}
