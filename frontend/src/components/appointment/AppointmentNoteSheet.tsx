import type { Appointment } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEditDraft, toCustomerChoice } from '../booking/booking-draft';
import { NoteEditor } from '../booking/NoteSheet';
import { getCurrentAppointment } from '../booking/refusal-details';
import { SaveErrorNotice } from '../booking/SaveErrorNotice';
import { useSaveBooking } from '../booking/use-save-booking';
import { useCloseSheet } from '../ui';

/** Saves the note of a stored appointment, in any status. */
export function AppointmentNoteSheet({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const [edited, setEdited] = useState(appointment);
  const { save, isSaving, error } = useSaveBooking({
    onSuccess: close,
    onError: (saveError) => setEdited(getCurrentAppointment(saveError) ?? edited),
  });

  function saveNotes(notes: string): void {
    save({
      appointment_id: edited.id,
      expected_version: edited.version,
      customer: toCustomerChoice(createEditDraft(edited).customer),
      service_ids: edited.services.map((service) => service.service_id),
      worker_id: edited.worker_id,
      start: edited.start,
      notes,
      recurrence: null,
      scope: 'single',
      overrides: [],
    });
  }

  return (
    <NoteEditor
      initialNotes={appointment.notes}
      button={{ label: t('common.actions.save'), isLoading: isSaving, requiresConnection: true }}
      notice={error && <SaveErrorNotice error={error} />}
      onSubmit={saveNotes}
    />
  );
}
