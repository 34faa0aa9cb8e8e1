import * as z from 'zod';

export const appointmentStatusSchema = z.enum(['pending', 'confirmed', 'completed', 'no_show', 'cancelled']);
export type AppointmentStatus = z.output<typeof appointmentStatusSchema>;

/** The statuses that occupy a worker's time. The others are final. */
export const ACTIVE_STATUSES: readonly AppointmentStatus[] = ['pending', 'confirmed'];

const NEXT_STATUSES: Record<AppointmentStatus, readonly AppointmentStatus[]> = {
  pending: ['confirmed', 'cancelled'],
  confirmed: ['completed', 'no_show', 'cancelled'],
  completed: [],
  no_show: [],
  cancelled: [],
};

export function isActiveStatus(status: AppointmentStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

/** The reason why `appointment` cannot take `status` at `now`, or null when it can. */
export function findTransitionRefusal(
  appointment: { status: AppointmentStatus; start: number },
  status: AppointmentStatus,
  now: number,
): 'status_final' | 'invalid_transition' | 'not_started' | null {
  if (!isActiveStatus(appointment.status)) return 'status_final';
  if (!NEXT_STATUSES[appointment.status].includes(status)) return 'invalid_transition';
  if ((status === 'completed' || status === 'no_show') && now < appointment.start) return 'not_started';
  return null;
}

/** True without a sale, when the appointment is completed or recording a sale at `now` would complete it. */
export function isAwaitingPayment(
  appointment: { status: AppointmentStatus; start: number; sale_id: string | null },
  now: number,
): boolean {
  if (appointment.sale_id !== null) return false;
  return appointment.status === 'completed' || findTransitionRefusal(appointment, 'completed', now) === null;
}
