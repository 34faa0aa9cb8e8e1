import * as z from 'zod';
import { createIssue } from '../platform/field-schemas';
import { LIMITS } from '../platform/limits';
import { addDays, dateSchema, DAY_MS } from '../time/calendar-date';
import { fromWallClock, toDate, toWallClock } from '../time/time-zone';

export const MAX_INTERVAL_WEEKS = 8;

export const recurrenceSchema = z
  .object({
    interval_weeks: z.int().min(1).max(MAX_INTERVAL_WEEKS),
    /** Inclusive. Exactly one of `until` and `count` is null. */
    until: dateSchema.nullable(),
    count: z.int().min(1).max(LIMITS.occurrencesPerSeries).nullable(),
  })
  .refine(({ until, count }) => (until === null) !== (count === null), createIssue('invalid_choice', 'count'));
export type Recurrence = z.output<typeof recurrenceSchema>;

export const seriesSchema = z.object({
  id: z.string(),
  interval_weeks: z.number(),
  until: z.string().nullable(),
  count: z.number().nullable(),
  /** The stored occurrences, in their original order. */
  appointment_ids: z.array(z.string()),
});
export type Series = z.output<typeof seriesSchema>;

export interface RecurrenceQuery {
  timeZone: string;
  start: number;
  recurrence: Recurrence;
}

/** The start of each occurrence, at most 52. The wall-clock time is kept across daylight saving changes. */
export function expandRecurrence({ timeZone, start, recurrence }: RecurrenceQuery): number[] {
  const { interval_weeks, until, count } = recurrence;
  const firstDate = toDate(start, timeZone);
  const firstWallClock = toWallClock(start, timeZone);
  return Array.from({ length: Math.min(count ?? Infinity, LIMITS.occurrencesPerSeries) })
    .map((_, index) => index * interval_weeks * 7)
    .filter((dayCount) => until === null || addDays(firstDate, dayCount) <= until)
    .map((dayCount) => (dayCount === 0 ? start : fromWallClock(firstWallClock + dayCount * DAY_MS, timeZone)));
}
