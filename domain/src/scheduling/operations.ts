import * as z from 'zod';
import { createIssue, emptySchema, idSchema, shortTextSchema } from '../platform/field-schemas';
import { defineOperation } from '../platform/operation';
import { DAY_MS, instantSchema, MINUTE_MS } from '../time/calendar-date';
import { MAX_TIME_OFF_DAYS, timeBlockSchema } from './time-block';

const boundarySchema = instantSchema.multipleOf(MINUTE_MS);

export const saveTimeBlockOperation = defineOperation({
  name: 'saveTimeBlock',
  access: 'member',
  request: z
    .object({
      id: idSchema,
      /** Null blocks all workers. */
      worker_id: idSchema.nullable(),
      start: boundarySchema,
      end: boundarySchema,
      reason: shortTextSchema,
    })
    .refine((block) => block.start < block.end, createIssue('end_before_start', 'end'))
    .refine((block) => block.end - block.start <= MAX_TIME_OFF_DAYS * DAY_MS, createIssue('range_too_long', 'end')),
  response: timeBlockSchema,
});

export const deleteTimeBlockOperation = defineOperation({
  name: 'deleteTimeBlock',
  access: 'member',
  request: z.object({ id: idSchema }),
  response: emptySchema,
});
