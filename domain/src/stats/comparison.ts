import { sumBy } from '../money/money';
import { addDays, countDaysBetween } from '../time/calendar-date';
import { toDate, toMinuteOfDay } from '../time/time-zone';
import type { DailyStats } from './daily-stats';
import { getPreviousPeriod, isDateInRange } from './period';
import type { StatsQuery } from './stats-query';
import { sumDailyStats, toPercent } from './totals';

export interface Change {
  current: number;
  previous: number;
  /** Null when `previous` is 0. */
  percent: number | null;
}

export interface PeriodComparison {
  isInProgress: boolean;
  revenue: Change;
  bookings: Change;
}

function createChange(current: number, previous: number): Change {
  return { current, previous, percent: previous === 0 ? null : toPercent(current - previous, previous) };
}

function sumUpToKey(totalsByKey: Record<string, number>, lastKey: number): number {
  return sumBy(Object.entries(totalsByKey), ([key, total]) => (Number(key) <= lastKey ? total : 0));
}

/** The revenue of appointments that had ended by `minuteOfDay` on `date`, and the bookings up to its hour. */
function sumUntil(
  days: readonly DailyStats[],
  workerId: string | null,
  date: string,
  minuteOfDay: number,
): { revenueMinor: number; bookingCount: number } {
  const earlier = sumDailyStats(
    days.filter((day) => day.date < date),
    workerId,
  );
  const lastDay = sumDailyStats(
    days.filter((day) => day.date === date),
    workerId,
  );
  return {
    revenueMinor: earlier.revenue_minor + sumUpToKey(lastDay.revenue_by_end_minute, minuteOfDay),
    bookingCount: earlier.booking_count + sumUpToKey(lastDay.bookings_by_hour, Math.floor(minuteOfDay / 60)),
  };
}

/** A period in progress is compared with the previous one up to the same day and time of day. */
export function compareWithPreviousPeriod({
  shop,
  now,
  period,
  workerId,
  days,
  previousDays,
}: StatsQuery): PeriodComparison {
  const today = toDate(now, shop.timezone);
  const totals = sumDailyStats(days, workerId);
  if (!isDateInRange(today, period)) {
    const previous = sumDailyStats(previousDays, workerId);
    return {
      isInProgress: false,
      revenue: createChange(totals.revenue_minor, previous.revenue_minor),
      bookings: createChange(totals.booking_count, previous.booking_count),
    };
  }

  const minuteOfDay = toMinuteOfDay(now, shop.timezone);
  const matchingDate = addDays(getPreviousPeriod(period).firstDate, countDaysBetween(period.firstDate, today));
  const previous = sumUntil(previousDays, workerId, matchingDate, minuteOfDay);
  return {
    isInProgress: true,
    revenue: createChange(totals.revenue_minor, previous.revenueMinor),
    bookings: createChange(sumUntil(days, workerId, today, minuteOfDay).bookingCount, previous.bookingCount),
  };
}
