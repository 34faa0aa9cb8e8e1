import { getAppointmentTimes, listSlotViolations, type Appointment, type Worker } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useMoveAppointmentsMutation } from '../../api/appointment-changes';
import type { ScheduleData } from '../../api/availability';
import { createId } from '../../api/create-id';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { askToOverride } from '../booking/ask-to-override';

export interface AppointmentMove {
  appointment: Appointment;
  worker: Worker;
  start: number;
}

interface MoveCallbacks {
  onSaving: () => void;
  onSaved: () => void;
  /** The move is refused, or waits for the member to confirm a broken rule. */
  onRejected: () => void;
}

/** Returns a function that checks a move against the loaded day, saves it, and reports the outcome in a toast. */
export function useAppointmentMove(data: ScheduleData): (move: AppointmentMove, callbacks: MoveCallbacks) => void {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { timezone } = useShop();
  const moveAppointments = useMoveAppointmentsMutation();
  const showUndoToast = useUndoToast();

  return ({ appointment, worker, start }, { onSaving, onSaved, onRejected }) => {
    const violations = listSlotViolations({
      ...data,
      worker,
      timeZone: timezone,
      now: Date.now(),
      slot: getAppointmentTimes(start, appointment.services, timezone),
      serviceIds: appointment.services.map((service) => service.service_id),
      excludedAppointmentId: appointment.id,
    });
    if (violations.length > 0) onRejected();

    askToOverride(violations, (overrides) => {
      const move = {
        appointment_id: appointment.id,
        expected_version: appointment.version,
        worker_id: worker.id,
        start,
      };
      const name = appointment.customer_name ?? t('common.walkIn');
      onSaving();
      moveAppointments.mutateAsync({ change_id: createId(), moves: [move], overrides }).then((result) => {
        onSaved();
        showUndoToast(t('schedule.moved', { name, time: formatTime(start), worker: worker.name }), result);
      }, onRejected);
    });
  };
}
