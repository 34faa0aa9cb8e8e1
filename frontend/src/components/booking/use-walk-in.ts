import { listWalkInOptions, toDate, type Appointment, type Assignment, type BookedService } from '@chairday/domain';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useAvailabilityQuery } from '../../api/availability';
import { createId } from '../../api/create-id';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { showToast, useCloseSheet, type QueryState } from '../ui';
import { askToOverride } from './ask-to-override';
import { createDraft, toCustomerChoice, type BookingDraft } from './booking-draft';
import { getCurrentAppointment } from './refusal-details';
import { useBookingText } from './use-booking-text';
import { useAssignmentQuery } from './use-assignment-query';
import { listSelectedServices, useBookingOptions, type BookingOptions } from './use-booking-options';
import { useSaveBooking } from './use-save-booking';

interface WalkIn {
  draft: BookingDraft;
  setDraft: Dispatch<SetStateAction<BookingDraft>>;
  now: number;
  services: BookedService[];
  optionsQuery: QueryState<BookingOptions>;
  assignmentsQuery: QueryState<Assignment[]>;
  /** The chosen worker's option, or else the best one. */
  assignment: Assignment | undefined;
  isSaving: boolean;
  error: Error | null;
  submit: () => void;
}

export function useWalkIn(): WalkIn {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { getWorkerName } = useBookingText();
  const close = useCloseSheet();
  const now = useCurrentMinute();
  const today = toDate(now, useShop().timezone);
  const [appointmentId] = useState(createId);
  const [draft, setDraft] = useState(() => createDraft({ date: today }));
  const optionsQuery = useBookingOptions(null);
  const services = listSelectedServices(optionsQuery.data, draft.serviceIds);
  const criteria = { appointmentId, workerId: null, services, edited: null, movesFollowing: false };
  const dayQuery = useAssignmentQuery(criteria, useAvailabilityQuery(today));
  const assignments = dayQuery.data && listWalkInOptions({ ...dayQuery.data, now });
  const assignment = assignments?.find(({ workerId }) => workerId === draft.workerId) ?? assignments?.[0];

  function finish(stored: Appointment | undefined): void {
    if (stored === undefined) return;
    close();
    const values = { time: formatTime(stored.start), worker: getWorkerName(stored.worker_id) };
    showToast({ message: t('booking.walkIn.saved', values) });
  }

  const { save, isSaving, error } = useSaveBooking({
    onSuccess: (result) => finish(result.appointments[0]),
    // After a lost reply, a retry in a later minute is refused with the walk-in that is already stored.
    onError: (saveError) => finish(getCurrentAppointment(saveError)),
  });

  function submit(): void {
    if (assignment === undefined) return;
    askToOverride(assignment.violations, (overrides) =>
      save({
        appointment_id: appointmentId,
        expected_version: null,
        customer: toCustomerChoice(draft.customer),
        service_ids: services.map((service) => service.service_id),
        worker_id: assignment.workerId,
        start: assignment.start,
        notes: '',
        recurrence: null,
        scope: 'single',
        overrides: [...overrides, 'min_notice'],
      }),
    );
  }

  const assignmentsQuery = { ...dayQuery, data: assignments };
  return { draft, setDraft, now, services, optionsQuery, assignmentsQuery, assignment, isSaving, error, submit };
}
