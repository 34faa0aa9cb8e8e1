import * as z from 'zod';
import { slotViolationSchema } from '../scheduling/slot-violations';
import { appointmentSchema } from './appointment';

export const UNDO_WINDOW_MS = 10_000;

/** The fields that the history shows and that an undo restores. It holds no personal data. */
export const appointmentStateSchema = appointmentSchema.pick({
  worker_id: true,
  date: true,
  start: true,
  end: true,
  status: true,
  services: true,
  price_minor: true,
  commission_percent: true,
});
export type AppointmentState = z.output<typeof appointmentStateSchema>;

export const appointmentEventKindSchema = z.enum([
  'created',
  'edited',
  'moved',
  'status_changed',
  'undone',
  'payment_recorded',
  'payment_corrected',
  'payment_voided',
]);
export type AppointmentEventKind = z.output<typeof appointmentEventKindSchema>;

/** An occurrence of a series that was left out because of a conflict. */
export const skippedOccurrenceSchema = z.object({ start: z.number(), violation: slotViolationSchema });

/** One entry of an appointment's history. The document id is `{change_id}_{change_index}`. */
export const appointmentEventSchema = z.object({
  id: z.string(),
  appointment_id: z.string(),
  /** Shared by the events of one request, such as the occurrences of a series. */
  change_id: z.string(),
  /** The position of this event within its change; 0 represents the change in alerts. */
  change_index: z.number(),
  kind: appointmentEventKindSchema,
  /** The member who made the change, or null when the customer did. */
  actor: z.object({ user_id: z.string(), email: z.string() }).nullable(),
  customer_id: z.string().nullable(),
  customer_name: z.string().nullable(),
  before: appointmentStateSchema.nullable(),
  after: appointmentStateSchema,
  /** The appointment's version after this event. */
  version: z.number(),
  /** Only on the event with `change_index` 0. */
  skipped: z.array(skippedOccurrenceSchema),
  created_at: z.number(),
});
export type AppointmentEvent = z.output<typeof appointmentEventSchema>;
