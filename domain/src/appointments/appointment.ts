import * as z from 'zod';
import type { Service } from '../catalog/catalog';
import { sumBy } from '../money/money';
import { MINUTE_MS } from '../time/calendar-date';
import { toDate } from '../time/time-zone';
import { appointmentStatusSchema } from './status';

export const appointmentSourceSchema = z.enum(['admin', 'portal', 'guest']);
export type AppointmentSource = z.output<typeof appointmentSourceSchema>;

/** A service with the name, price and duration that it had when booked. */
const bookedServiceSchema = z.object({
  service_id: z.string(),
  name: z.string(),
  price_minor: z.number(),
  duration_min: z.number(),
});
export type BookedService = z.output<typeof bookedServiceSchema>;

export const appointmentSchema = z.object({
  id: z.string(),
  worker_id: z.string(),
  /** Null for an anonymous walk-in. The name and phone are copies, so a day is readable without customer reads. */
  customer_id: z.string().nullable(),
  customer_name: z.string().nullable(),
  customer_phone: z.string().nullable(),
  date: z.string(),
  start: z.number(),
  end: z.number(),
  status: appointmentStatusSchema,
  services: z.array(bookedServiceSchema),
  /** The sum of the service prices, less the discount of its payment. */
  price_minor: z.number(),
  /** The worker's service rate when the appointment was completed. */
  commission_percent: z.number(),
  source: appointmentSourceSchema,
  series_id: z.string().nullable(),
  sale_id: z.string().nullable(),
  notes: z.string(),
  has_failed_message: z.boolean(),
  /** Increases with each entry in the history. An edit names the version that it is based on. */
  version: z.number(),
  created_at: z.number(),
  updated_at: z.number(),
});
export type Appointment = z.output<typeof appointmentSchema>;

export function toBookedService({ id, name, price_minor, duration_min }: Service): BookedService {
  return { service_id: id, name, price_minor, duration_min };
}

/** The time fields of an appointment for `services` that begins at `start`. */
export function getAppointmentTimes(
  start: number,
  services: readonly Pick<BookedService, 'duration_min'>[],
  timeZone: string,
): Pick<Appointment, 'date' | 'start' | 'end'> {
  const durationMs = sumBy(services, (service) => service.duration_min) * MINUTE_MS;
  return { date: toDate(start, timeZone), start, end: start + durationMs };
}
