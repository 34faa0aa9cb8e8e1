import { sumBy } from '../money/money';
import { listWorkerDays, type Availability, type ScheduledWorker, type WorkerDay } from '../scheduling/worker-days';
import { MINUTE_MS } from '../time/calendar-date';
import { subtractIntervals } from '../time/interval';
import { toDate } from '../time/time-zone';
import { listRangeDates } from './period';
import type { StatsQuery } from './stats-query';

export interface TeamSchedule extends Pick<Availability, 'absences' | 'timeBlocks'> {
  workers: readonly ScheduledWorker[];
}

/** The day's working hours less its blocks, and 0 on an absence. */
export function getWorkingMinutes({ isAbsent, workingIntervals, blocks }: WorkerDay): number {
  const openIntervals = isAbsent ? [] : workingIntervals.flatMap((range) => subtractIntervals(range, blocks));
  return sumBy(openIntervals, ({ start, end }) => (end - start) / MINUTE_MS);
}

/**
 * The working minutes in the period, at each worker's current hours. A date before the shop was created, or of an
 * inactive worker, counts only when that worker has a booking on it.
 */
export function sumWorkingMinutes({ shop, period, workerId, days }: StatsQuery, schedule: TeamSchedule): number {
  const createdDate = toDate(shop.created_at, shop.timezone);
  const dayCount = listRangeDates(period).length;
  const workers = schedule.workers.filter((worker) => workerId === null || worker.id === workerId);

  return sumBy(workers, (worker) => {
    const bookedDates = days.filter((day) => (day.workers[worker.id]?.booking_count ?? 0) > 0).map((day) => day.date);
    const availability = {
      ...schedule,
      worker,
      timeZone: shop.timezone,
      appointments: [],
      excludedAppointmentId: null,
    };
    const countedDays = listWorkerDays(availability, period.firstDate, dayCount).filter(
      ({ date }) => (worker.active && date >= createdDate) || bookedDates.includes(date),
    );
    return sumBy(countedDays, getWorkingMinutes);
  });
}
