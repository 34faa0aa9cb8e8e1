import type { DailyStats } from './daily-stats';
import { sumDailyStats, type StatsTotals } from './totals';

export interface RankedWorker<Worker> {
  worker: Worker;
  totals: StatsTotals;
}

/** The workers with a booking in `days`, by completed count, with revenue breaking ties. */
export function rankWorkers<Worker extends { id: string }>(
  days: readonly DailyStats[],
  workers: readonly Worker[],
): RankedWorker<Worker>[] {
  return workers
    .map((worker) => ({ worker, totals: sumDailyStats(days, worker.id) }))
    .filter(({ totals }) => totals.booking_count > 0)
    .sort(
      ({ totals: first }, { totals: second }) =>
        second.completed_count - first.completed_count || second.revenue_minor - first.revenue_minor,
    );
}

/** The booked services, by appointments that are not cancelled. A tie keeps the order of `services`. */
export function rankServices<Service extends { id: string }>(
  { bookings_by_service }: StatsTotals,
  services: readonly Service[],
): { service: Service; bookingCount: number }[] {
  return services
    .map((service) => ({ service, bookingCount: bookings_by_service[service.id] ?? 0 }))
    .filter(({ bookingCount }) => bookingCount > 0)
    .sort((first, second) => second.bookingCount - first.bookingCount);
}
