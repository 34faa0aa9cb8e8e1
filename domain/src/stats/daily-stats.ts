import * as z from 'zod';
import type { SlotRow } from '../appointments/worker-day-slots';
import { applyPercent, sumBy } from '../money/money';
import { MINUTE_MS } from '../time/calendar-date';
import { toMinuteOfDay } from '../time/time-zone';

const countsSchema = z.record(z.string(), z.number());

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
  bookings_by_hour: countsSchema,
  bookings_by_service: countsSchema,
});
export type WorkerDayStats = z.output<typeof workerDayStatsSchema>;

/** The document id is `date`. */
export const dailyStatsSchema = z.object({
  id: z.string(),
  date: z.string(),
  workers: z.record(z.string(), workerDayStatsSchema).default({}),
});
export type DailyStats = z.output<typeof dailyStatsSchema>;

function countKeys(keys: (string | number)[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

/** Recomputes one worker's entry of `daily_stats` from all rows of their slot document. */
export function summarizeWorkerDay(rows: readonly SlotRow[], timeZone: string): WorkerDayStats {
  const bookings = rows.filter((row) => row.status !== 'cancelled');
  const completed = rows.filter((row) => row.status === 'completed');
  const noShows = rows.filter((row) => row.status === 'no_show');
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
    bookings_by_hour: countKeys(bookings.map((row) => Math.floor(toMinuteOfDay(row.start, timeZone) / 60))),
    bookings_by_service: countKeys(bookings.flatMap((row) => row.service_ids)),
  };
}
