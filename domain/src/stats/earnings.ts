import { addDays } from '../time/calendar-date';
import type { DailyStats } from './daily-stats';
import type { DateRange } from './period';
import { sumDailyStats, type StatsTotals } from './totals';

/** A leap year. */
const MAX_EARNINGS_DAY_COUNT = 366;

export interface WorkerEarnings<Worker> {
  worker: Worker;
  totals: StatsTotals;
  /** Commission on services and products, plus tips. */
  payoutMinor: number;
}

/** One entry for each active worker, and for each inactive one who earned something in `days`. */
export function listWorkerEarnings<Worker extends { id: string; active: boolean }>(
  days: readonly DailyStats[],
  workers: readonly Worker[],
): WorkerEarnings<Worker>[] {
  return workers
    .map((worker) => {
      const totals = sumDailyStats(days, worker.id);
      const payoutMinor = totals.commission_minor + totals.product_commission_minor + totals.tip_minor;
      return { worker, totals, payoutMinor };
    })
    .filter(({ worker, totals }) => worker.active || hasEarnings(totals));
}

export function hasEarnings({ completed_count, products_minor, tip_minor }: StatsTotals): boolean {
  return completed_count > 0 || products_minor > 0 || tip_minor > 0;
}

/** The latest last date of a range that begins on `firstDate`. */
export function getMaxEarningsDate(firstDate: string): string {
  return addDays(firstDate, MAX_EARNINGS_DAY_COUNT - 1);
}

/** Moves the last date as little as needed for a range of one day to one year. */
export function clampEarningsRange({ firstDate, lastDate }: DateRange): DateRange {
  if (lastDate < firstDate) return { firstDate, lastDate: firstDate };
  const maxDate = getMaxEarningsDate(firstDate);
  return { firstDate, lastDate: lastDate > maxDate ? maxDate : lastDate };
}
