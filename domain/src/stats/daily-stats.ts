import * as z from 'zod';
import type { SlotRow } from '../appointments/worker-day-slots';
import { applyPercent, sumBy } from '../money/money';
import { dayPaymentsSchema, summarizeDayPayments } from '../sales/day-payments';
import { MINUTE_MS } from '../time/calendar-date';
import { toMinuteOfDay } from '../time/time-zone';

const totalsByKeySchema = z.record(z.string(), z.number()).default({});

/** A booking is an appointment that is not cancelled. */
const workerDayStatsSchema = z.object({
  booking_count: z.number(),
  online_booking_count: z.number(),
  completed_count: z.number(),
  no_show_count: z.number(),
  cancelled_count: z.number(),
  booked_min: z.number(),
  revenue_minor: z.number(),
  no_show_minor: z.number(),
  commission_minor: z.number(),
  /** Keyed by the hour in which the appointment starts. */
  bookings_by_hour: totalsByKeySchema,
  bookings_by_service: totalsByKeySchema,
  revenue_by_hour: totalsByKeySchema,
  /** Keyed by the minute of the day at which the appointment ends. It gives the revenue up to a time of day. */
  revenue_by_end_minute: totalsByKeySchema,
});
export type WorkerDayStats = z.output<typeof workerDayStatsSchema>;

/** The document id is `date`. */
export const dailyStatsSchema = z.object({
  id: z.string(),
  date: z.string(),
  workers: z.record(z.string(), workerDayStatsSchema).default({}),
  payments: dayPaymentsSchema.default(() => summarizeDayPayments([])),
});
export type DailyStats = z.output<typeof dailyStatsSchema>;

/** Adds up the values of the entries that have the same key. */
export function sumByKey(entries: readonly (readonly [string | number, number])[]): Record<string, number> {
  const totals = new Map<string, number>();
  for (const [key, value] of entries) totals.set(String(key), (totals.get(String(key)) ?? 0) + value);
  return Object.fromEntries(totals);
}

/** Recomputes one worker's entry of `daily_stats` from all rows of their slot document. */
export function summarizeWorkerDay(rows: readonly SlotRow[], timeZone: string): WorkerDayStats {
  const bookings = rows.filter((row) => row.status !== 'cancelled');
  const completed = rows.filter((row) => row.status === 'completed');
  const noShows = rows.filter((row) => row.status === 'no_show');
  const getHour = (row: SlotRow): number => Math.floor(toMinuteOfDay(row.start, timeZone) / 60);
  // An appointment that ends at midnight has the end minute 1440, not 0.
  const getEndMinute = (row: SlotRow): number => toMinuteOfDay(row.end - 1, timeZone) + 1;
  return {
    booking_count: bookings.length,
    online_booking_count: bookings.filter((row) => row.source !== 'admin').length,
    completed_count: completed.length,
    no_show_count: noShows.length,
    cancelled_count: rows.length - bookings.length,
    booked_min: sumBy(bookings, (row) => (row.end - row.start) / MINUTE_MS),
    revenue_minor: sumBy(completed, (row) => row.price_minor),
    no_show_minor: sumBy(noShows, (row) => row.price_minor),
    commission_minor: sumBy(completed, (row) => applyPercent(row.price_minor, row.commission_percent)),
    bookings_by_hour: sumByKey(bookings.map((row) => [getHour(row), 1])),
    bookings_by_service: sumByKey(bookings.flatMap((row) => row.service_ids).map((id) => [id, 1])),
    revenue_by_hour: sumByKey(completed.map((row) => [getHour(row), row.price_minor])),
    revenue_by_end_minute: sumByKey(completed.map((row) => [getEndMinute(row), row.price_minor])),
  };
}
