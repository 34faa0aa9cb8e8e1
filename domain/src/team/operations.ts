import * as z from 'zod';
import { phoneSchema } from '../customers/phone';
import { percentSchema } from '../money/money';
import {
  createIdListSchema,
  createIssue,
  emptySchema,
  idSchema,
  nameSchema,
  shortTextSchema,
  urlSchema,
} from '../platform/field-schemas';
import { LIMITS } from '../platform/limits';
import { defineOperation } from '../platform/operation';
import { MAX_TIME_OFF_DAYS } from '../scheduling/time-block';
import { workingHoursSchema } from '../scheduling/working-hours';
import { countDaysBetween, dateSchema, MINUTES_PER_DAY } from '../time/calendar-date';
import { absenceSchema, workerSchema } from './worker';

const MAX_APPOINTMENTS_PER_DAY = 200;
const MAX_NOTICE_MIN = 30 * MINUTES_PER_DAY;

/** Creates the worker `id`, or replaces its fields. */
export const saveWorkerOperation = defineOperation({
  name: 'saveWorker',
  access: 'member',
  request: z.object({
    id: idSchema.max(64),
    name: nameSchema,
    phone: phoneSchema.nullable(),
    photo_url: urlSchema.nullable(),
    working_hours: workingHoursSchema,
    /** Archived services are omitted. The worker keeps those that it has. */
    service_ids: createIdListSchema(LIMITS.servicesPerShop),
    max_per_day: z.int().min(1).max(MAX_APPOINTMENTS_PER_DAY).nullable(),
    min_notice_min: z.int().min(0).max(MAX_NOTICE_MIN),
    service_commission_percent: percentSchema,
    product_commission_percent: percentSchema,
  }),
  response: workerSchema,
});

export const setWorkerActiveOperation = defineOperation({
  name: 'setWorkerActive',
  access: 'member',
  request: z.object({ id: idSchema, active: z.boolean() }),
  response: workerSchema,
});

/** Replaces the hours of all of `workers` or of none. */
export const setWorkingHoursOperation = defineOperation({
  name: 'setWorkingHours',
  access: 'member',
  request: z.object({
    workers: z
      .array(z.object({ id: idSchema, working_hours: workingHoursSchema }))
      .min(1)
      .max(LIMITS.workersPerShop)
      .refine(
        (workers) => new Set(workers.map((worker) => worker.id)).size === workers.length,
        createIssue('duplicate_item'),
      ),
  }),
  response: z.array(workerSchema),
});

export const saveAbsenceOperation = defineOperation({
  name: 'saveAbsence',
  access: 'member',
  request: z
    .object({ id: idSchema, worker_id: idSchema, start_date: dateSchema, end_date: dateSchema, note: shortTextSchema })
    .refine((absence) => absence.start_date <= absence.end_date, createIssue('end_before_start', 'end_date'))
    .refine(
      (absence) => countDaysBetween(absence.start_date, absence.end_date) < MAX_TIME_OFF_DAYS,
      createIssue('range_too_long', 'end_date'),
    ),
  response: absenceSchema,
});

export const deleteAbsenceOperation = defineOperation({
  name: 'deleteAbsence',
  access: 'member',
  request: z.object({ id: idSchema }),
  response: emptySchema,
});
