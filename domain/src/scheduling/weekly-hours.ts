import { listWeekdays, MINUTES_PER_DAY } from '../time/calendar-date';
import { parseClockTime, toClockTime } from '../time/clock-time';
import { listWeekdayRanges, MAX_RANGES_PER_DAY, type WorkingRange } from './working-hours';

const BREAK_DURATION_MIN = 60;

export type ClockRange = Pick<WorkingRange, 'start' | 'end'>;

/** The ranges of `weekday`, ascending. */
export function listClockRanges(hours: readonly WorkingRange[], weekday: number): ClockRange[] {
  return listWeekdayRanges(hours, weekday)
    .map(({ start, end }) => ({ start, end }))
    .sort((first, second) => parseClockTime(first.start) - parseClockTime(second.start));
}

/** Gives each of `weekdays` the hours `ranges`. The result is ordered by weekday, whatever the week start is. */
export function replaceWeekdayRanges(
  hours: readonly WorkingRange[],
  weekdays: readonly number[],
  ranges: readonly ClockRange[],
): WorkingRange[] {
  return listWeekdays(0).flatMap((weekday) =>
    (weekdays.includes(weekday) ? ranges : listClockRanges(hours, weekday)).map((range) => ({ weekday, ...range })),
  );
}

/** Two ranges in place of `range`: a one-hour break in its middle, or a further hour when it is too short for that. */
export function splitRange(range: ClockRange): ClockRange[] {
  const [start, end] = [parseClockTime(range.start), parseClockTime(range.end)];
  const createHour = (firstMinute: number): ClockRange => ({
    start: toClockTime(firstMinute),
    end: toClockTime(firstMinute + 60),
  });
  if (end - start < 3 * BREAK_DURATION_MIN) {
    const laterStart = end + BREAK_DURATION_MIN;
    return laterStart + 60 <= MINUTES_PER_DAY
      ? [range, createHour(laterStart)]
      : [createHour(start - BREAK_DURATION_MIN - 60), range];
  }
  const breakHour = createHour(Math.floor((start + end) / 2 / 60) * 60);
  return [
    { start: range.start, end: breakHour.start },
    { start: breakHour.end, end: range.end },
  ];
}

function hasSameRanges(first: readonly WorkingRange[], second: readonly WorkingRange[], weekday: number): boolean {
  return JSON.stringify(listClockRanges(first, weekday)) === JSON.stringify(listClockRanges(second, weekday));
}

export function listChangedWeekdays(before: readonly WorkingRange[], after: readonly WorkingRange[]): number[] {
  return listWeekdays(0).filter((weekday) => !hasSameRanges(before, after, weekday));
}

function intersectRanges(first: readonly ClockRange[], second: readonly ClockRange[]): ClockRange[] {
  return first
    .flatMap((range) =>
      second.map((other) => ({
        start: range.start > other.start ? range.start : other.start,
        end: range.end < other.end ? range.end : other.end,
      })),
    )
    .filter((range) => range.start < range.end);
}

/**
 * A worker's hours after the opening hours change from `before` to `after`. On each changed weekday, a worker who had
 * the opening hours takes the new ones, and any other keeps the part of their own hours in which the shop is open.
 */
export function applyOpeningHoursChange(
  workerHours: readonly WorkingRange[],
  before: readonly WorkingRange[],
  after: readonly WorkingRange[],
): WorkingRange[] {
  return listChangedWeekdays(before, after).reduce(
    (hours, weekday) => {
      const openRanges = listClockRanges(after, weekday);
      const ranges = hasSameRanges(workerHours, before, weekday)
        ? openRanges
        : intersectRanges(listClockRanges(workerHours, weekday), openRanges).slice(0, MAX_RANGES_PER_DAY);
      return replaceWeekdayRanges(hours, [weekday], ranges);
    },
    [...workerHours],
  );
}
