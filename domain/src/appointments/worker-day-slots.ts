import * as z from 'zod';
import { appointmentSchema, type Appointment } from './appointment';

const slotRowSchema = appointmentSchema
  .pick({ id: true, start: true, end: true, status: true, source: true, price_minor: true, commission_percent: true })
  .extend({ service_ids: z.array(z.string()) });
export type SlotRow = z.output<typeof slotRowSchema>;

/** The slot document: one row for each appointment of a worker on a date, in every status. */
export const workerDaySlotsSchema = z.object({
  id: z.string(),
  worker_id: z.string(),
  date: z.string(),
  rows: z.array(slotRowSchema),
});
export type WorkerDaySlots = z.output<typeof workerDaySlotsSchema>;

export function getWorkerDayId({ worker_id, date }: Pick<Appointment, 'worker_id' | 'date'>): string {
  return `${worker_id}_${date}`;
}

export function toSlotRow(appointment: Appointment): SlotRow {
  return slotRowSchema.parse({ ...appointment, service_ids: appointment.services.map((item) => item.service_id) });
}
