import {
  expandRecurrence,
  isRefusal,
  type AppointmentChangeResult,
  type Assignment,
  type OverridableViolation,
} from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../hooks/use-shop';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { openSheet, showToast, useCloseSheet } from '../ui';
import { askToOverride } from './ask-to-override';
import { toCustomerChoice } from './booking-draft';
import { getCurrentAppointment } from './refusal-details';
import { SeriesPreviewSheet } from './SeriesPreviewSheet';
import { SkippedSheet } from './SkippedSheet';
import { useBookingText } from './use-booking-text';
import type { BookingForm } from './use-booking-form';
import { useSaveBooking, type SaveBooking } from './use-save-booking';

export type BookingMode = 'create' | 'edit' | 'reschedule';

function useAnnounceResult(mode: BookingMode): (result: AppointmentChangeResult) => void {
  const { t } = useTranslation();
  const text = useBookingText();
  const showUndoToast = useUndoToast();

  return (result) => {
    const { appointments, skipped } = result;
    const [first] = appointments;
    if (first === undefined) return;
    const values = {
      name: text.getCustomerName(first),
      start: text.formatStart(first.start),
      worker: text.getWorkerName(first.worker_id),
    };
    const message =
      appointments.length > 1
        ? t(`booking.bulkSavedToast.${mode}`, { count: appointments.length })
        : t(`booking.savedToast.${mode}`, values);
    if (mode === 'reschedule') showUndoToast(message, result);
    else showToast({ message });
    if (skipped.length > 0) openSheet(<SkippedSheet skipped={skipped} isEdit={mode !== 'create'} />);
  };
}

/** Takes a form through the override confirmation and the series preview, saves it, and closes its sheet. */
export function useSubmitBooking(
  form: BookingForm,
  mode: BookingMode,
): Omit<SaveBooking, 'save'> & { submit: () => void } {
  const { draft, criteria, assignment } = form;
  const { t } = useTranslation();
  const { timezone } = useShop();
  const close = useCloseSheet();
  const announceResult = useAnnounceResult(mode);
  const { save, ...saveState } = useSaveBooking({
    onSuccess: (result) => {
      close();
      announceResult(result);
    },
    onError: (error) => {
      const current = getCurrentAppointment(error);
      if (current) form.rebase(current);
      if (isRefusal(error, 'slot_taken')) form.setDraft((latest) => ({ ...latest, time: null }));
    },
  });

  function previewAndSave({ start, workerId }: Assignment, overrides: OverridableViolation[]): void {
    const { recurrence, scope, notes } = draft;
    const saveDraft = (): void =>
      save({
        appointment_id: criteria.appointmentId,
        expected_version: criteria.edited?.version ?? null,
        customer: toCustomerChoice(draft.customer),
        service_ids: criteria.services.map((service) => service.service_id),
        worker_id: workerId,
        start,
        notes,
        recurrence,
        scope,
        overrides: [...overrides, ...form.impliedOverrides],
      });
    if (recurrence === null) {
      saveDraft();
      return;
    }

    const starts = expandRecurrence({ timeZone: timezone, start, recurrence });
    if (starts.length === 0) {
      showToast({ message: t('booking.repeat.endsBeforeStart'), isError: true });
      return;
    }
    openSheet(
      <SeriesPreviewSheet
        criteria={{ ...criteria, workerId }}
        starts={starts}
        intervalWeeks={recurrence.interval_weeks}
        overrides={overrides}
        onConfirm={saveDraft}
      />,
    );
  }

  return {
    ...saveState,
    submit: () => {
      if (assignment) askToOverride(assignment.violations, (overrides) => previewAndSave(assignment, overrides));
    },
  };
}
