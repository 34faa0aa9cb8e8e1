import * as z from 'zod';
import { createIssue } from '../platform/field-schemas';
import { getWeekday, MINUTE_MS, toUtcMidnight, weekdaySchema } from '../time/calendar-date';
import { clockTimeSchema, parseClockTime } from '../time/clock-time';
import { compareByStart, type Interval } from '../time/interval';
import { fromWallClock } from '../time/time-zone';

export const MAX_RANGES_PER_DAY = 2;

const workingRangeSchema = z
  .object({ weekday: weekdaySchema, start: clockTimeSchema, end: clockTimeSchema })
  .refine((range) => range.start < range.end, createIssue('end_before_start'));
export type WorkingRange = z.output<typeof workingRangeSchema>;

export function listWeekdayRanges(hours: readonly WorkingRange[], weekday: number): WorkingRange[] {
  return hours.filter((range) => range.weekday === weekday);
}

function hasOverlap(hours: WorkingRange[]): boolean {
  return hours.some((range) =>
    listWeekdayRanges(hours, range.weekday).some(
      (other) => other !== range && other.start < range.end && range.start < other.end,
    ),
  );
}

export const workingHoursSchema = z
  .array(workingRangeSchema)
  .max(7 * MAX_RANGES_PER_DAY, { abort: true })
  .refine(
    (hours) => hours.every((range) => listWeekdayRanges(hours, range.weekday).length <= MAX_RANGES_PER_DAY),
    createIssue('too_many_ranges'),
  )
  .refine((hours) => !hasOverlap(hours), createIssue('ranges_overlap'));

/** The ranges of `hours` that apply on `date`, as ascending instants. */
export function listWorkingIntervals(hours: readonly WorkingRange[], date: string, timeZone: string): Interval[] {
  const midnight = toUtcMidnight(date);
  const resolveTime = (clockTime: string): number =>
    fromWallClock(midnight + parseClockTime(clockTime) * MINUTE_MS, timeZone);
  return listWeekdayRanges(hours, getWeekday(date))
    .map((range) => ({ start: resolveTime(range.start), end: resolveTime(range.end) }))
    .sort(compareByStart);
}
