import type * as z from 'zod';
import { appointmentSchema, type Appointment } from '../appointments/appointment';
import { isActiveStatus } from '../appointments/status';
import type { CustomerMessage } from './notification-log';

/** What a customer knows of an appointment. With another `customer_id` than the appointment's, they know nothing. */
export const notifiedStateSchema = appointmentSchema.pick({
  customer_id: true,
  status: true,
  start: true,
  worker_id: true,
});
export type NotifiedState = z.output<typeof notifiedStateSchema>;

export interface ChangeMessage {
  kind: 'confirmed' | 'rescheduled' | 'cancelled';
  start: number;
}

function describeChange(notified: NotifiedState | null, current: NotifiedState): ChangeMessage | null {
  if (current.status === 'confirmed' && notified?.status !== 'confirmed') {
    return { kind: 'confirmed', start: current.start };
  }
  if (notified === null || !isActiveStatus(notified.status)) return null;
  // A cancellation names the start that the customer knows, even if the appointment moved just before.
  if (current.status === 'cancelled') return { kind: 'cancelled', start: notified.start };
  const isMoved = current.start !== notified.start || current.worker_id !== notified.worker_id;
  return isActiveStatus(current.status) && isMoved ? { kind: 'rescheduled', start: current.start } : null;
}

/** The message that takes the customer from `notified`, the state that they were last told, to `current`. */
export function findChangeMessage(notified: NotifiedState, current: NotifiedState, now: number): ChangeMessage | null {
  if (current.customer_id === null) return null;
  const message = describeChange(notified.customer_id === current.customer_id ? notified : null, current);
  return message && message.start > now ? message : null;
}

/** Whether `message` still describes `appointment`, with a start that has not passed. */
export function isMessageCurrent(
  { kind, start }: Pick<CustomerMessage, 'kind' | 'start'>,
  appointment: Pick<Appointment, 'status' | 'start'>,
  now: number,
): boolean {
  if (start === null || start <= now) return false;
  if (kind === 'cancelled') return appointment.status === 'cancelled';
  const hasStatus = kind === 'rescheduled' ? isActiveStatus(appointment.status) : appointment.status === 'confirmed';
  return hasStatus && appointment.start === start;
}
