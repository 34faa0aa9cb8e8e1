import * as z from 'zod';
import { workingHoursSchema } from '../scheduling/working-hours';

export const workerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  photo_url: z.string().nullable(),
  active: z.boolean(),
  max_per_day: z.number().nullable(),
  min_notice_min: z.number(),
  sort: z.number(),
  working_hours: workingHoursSchema,
  service_ids: z.array(z.string()),
  service_commission_percent: z.number(),
  product_commission_percent: z.number(),
});
export type Worker = z.output<typeof workerSchema>;

export const absenceSchema = z.object({
  id: z.string(),
  worker_id: z.string(),
  start_date: z.string(),
  /** Inclusive. */
  end_date: z.string(),
  note: z.string(),
});
export type Absence = z.output<typeof absenceSchema>;
