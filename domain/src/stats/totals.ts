import { sumBy } from '../money/money';
import type { SalesTotals } from '../sales/day-payments';
import { sumByKey, type DailyStats, type WorkerDayStats } from './daily-stats';

export type StatsTotals = WorkerDayStats & SalesTotals;

type FieldOfType<Value> = {
  [Field in keyof WorkerDayStats]: WorkerDayStats[Field] extends Value ? Field : never;
}[keyof WorkerDayStats];

function selectEntries<Entry>(entriesByWorkerId: Record<string, Entry>, workerId: string | null): Entry[] {
  return Object.entries(entriesByWorkerId).flatMap(([id, entry]) =>
    workerId === null || id === workerId ? [entry] : [],
  );
}

/** Adds up `days` for one worker, or for the whole shop when `workerId` is null. */
export function sumDailyStats(days: readonly DailyStats[], workerId: string | null): StatsTotals {
  const entries = days.flatMap((day) => selectEntries(day.workers, workerId));
  const sales = days.flatMap(({ payments }) =>
    workerId === null ? [payments.shop] : selectEntries(payments.workers, workerId),
  );
  const sumField = (field: FieldOfType<number>): number => sumBy(entries, (entry) => entry[field]);
  const mergeField = (field: FieldOfType<object>): Record<string, number> =>
    sumByKey(entries.flatMap((entry) => Object.entries(entry[field])));

  return {
    booking_count: sumField('booking_count'),
    online_booking_count: sumField('online_booking_count'),
    completed_count: sumField('completed_count'),
    no_show_count: sumField('no_show_count'),
    cancelled_count: sumField('cancelled_count'),
    booked_min: sumField('booked_min'),
    revenue_minor: sumField('revenue_minor'),
    no_show_minor: sumField('no_show_minor'),
    commission_minor: sumField('commission_minor'),
    bookings_by_hour: mergeField('bookings_by_hour'),
    bookings_by_service: mergeField('bookings_by_service'),
    revenue_by_hour: mergeField('revenue_by_hour'),
    revenue_by_end_minute: mergeField('revenue_by_end_minute'),
    products_minor: sumBy(sales, (entry) => entry.products_minor),
    tip_minor: sumBy(sales, (entry) => entry.tip_minor),
    product_commission_minor: sumBy(sales, (entry) => entry.product_commission_minor),
  };
}

/** `part` as a whole percentage of `whole`, and 0 when `whole` is 0. */
export function toPercent(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((part / whole) * 100);
}

export function getAverageTicket({ revenue_minor, completed_count }: StatsTotals): number {
  return completed_count === 0 ? 0 : Math.round(revenue_minor / completed_count);
}

/** Out of the appointments whose attendance is known, so that upcoming ones do not lower it. */
export function getNoShowPercent({ no_show_count, completed_count }: StatsTotals): number {
  return toPercent(no_show_count, no_show_count + completed_count);
}
