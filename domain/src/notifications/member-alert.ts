import * as z from 'zod';
import type { AppointmentEvent } from '../appointments/appointment-event';
import { idSchema } from '../platform/field-schemas';

/** Not null, because Firestore's `!=` filter, which leaves out a member's own changes, never matches null. */
export const CUSTOMER_ACTOR_ID = 'customer';

const memberAlertKindSchema = z.enum(['booked', 'requested', 'rescheduled', 'cancelled']);
export type MemberAlertKind = z.output<typeof memberAlertKindSchema>;

/** A row under the bell, and the subject of a push message. A series has one alert, for its first occurrence. */
export const memberAlertSchema = z.object({
  id: z.string(),
  kind: memberAlertKindSchema,
  appointment_id: z.string(),
  appointment_count: z.number(),
  customer_id: z.string().nullable(),
  customer_name: z.string().nullable(),
  worker_id: z.string(),
  start: z.number(),
  /** The user id of the member who made the change, or `CUSTOMER_ACTOR_ID`. */
  actor_id: z.string(),
  created_at: z.number(),
});
export type MemberAlert = z.output<typeof memberAlertSchema>;

/** The `data` of a push message. */
export const pushDataSchema = z.object({ shop_id: idSchema, appointment_id: idSchema });
export type PushData = z.output<typeof pushDataSchema>;

/** Members are alerted to bookings, cancellations, and the moves that customers make themselves. */
export function findAlertKind({ kind, actor, after }: AppointmentEvent): MemberAlertKind | null {
  if (kind === 'created') return after.status === 'pending' ? 'requested' : 'booked';
  if (kind === 'status_changed' && after.status === 'cancelled') return 'cancelled';
  return kind === 'moved' && actor === null ? 'rescheduled' : null;
}
