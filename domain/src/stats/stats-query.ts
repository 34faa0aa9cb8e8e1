import type { Shop } from '../shop/shop';
import type { DailyStats } from './daily-stats';
import type { Period } from './period';

export interface StatsQuery {
  shop: Pick<Shop, 'timezone' | 'week_start' | 'opening_hours' | 'created_at'>;
  now: number;
  period: Period;
  /** Null for all workers. */
  workerId: string | null;
  /** The stored days of `period`. A date without a document counts as zero. */
  days: readonly DailyStats[];
  /** The stored days of the period before it. */
  previousDays: readonly DailyStats[];
}
