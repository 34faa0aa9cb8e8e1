import * as z from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;
export const MINUTES_PER_DAY = 1440;

/** `YYYY-MM-DD` in the shop's time zone, in the years 2000 to 2099. */
export const dateSchema = z.iso.date().startsWith('20');

/** Epoch milliseconds in the years 2000 to 2099. */
export const instantSchema = z
  .int()
  .min(Date.UTC(2000, 0, 2))
  .max(Date.UTC(2099, 11, 30));

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

/** Midnight UTC of `date`. Calendar arithmetic in UTC is independent of the process's time zone. */
export function toUtcMidnight(date: string): number {
  return Date.parse(date);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function toUtcDate(instant: number): string {
  // Several times faster than toISOString, which matters when slots are listed for many dates.
  const date = new Date(instant);
  return `${date.getUTCFullYear()}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

export function addDays(date: string, dayCount: number): string {
  return toUtcDate(toUtcMidnight(date) + dayCount * DAY_MS);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (toUtcMidnight(toDate) - toUtcMidnight(fromDate)) / DAY_MS;
}

export function listDates(firstDate: string, dayCount: number): string[] {
  const firstMidnight = toUtcMidnight(firstDate);
  return Array.from({ length: dayCount }, (_, index) => toUtcDate(firstMidnight + index * DAY_MS));
}

export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getWeekStartDate(date: string, weekStart: number): string {
  return addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
}

/** The seven weekdays in display order. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}
