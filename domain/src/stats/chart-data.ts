import { listWeekdayRanges } from '../scheduling/working-hours';
import { getWeekday, listWeekdays } from '../time/calendar-date';
import { parseClockTime } from '../time/clock-time';
import { toDate, toInstant } from '../time/time-zone';
import type { DailyStats } from './daily-stats';
import { getPreviousPeriod, listRangeDates, type Period } from './period';
import type { StatsQuery } from './stats-query';
import { sumDailyStats, type StatsTotals } from './totals';

export interface TrendPoint {
  date: string;
  /** Null when the point stands for the whole date. */
  hour: number | null;
  isUpcoming: boolean;
  revenueMinor: number;
  bookingCount: number;
}

export interface Trend {
  points: TrendPoint[];
  /** Matched with `points` by index. Two months can differ in length. */
  previousPoints: TrendPoint[];
}

export interface HourlyBookings {
  hours: number[];
  /** One count for each of `hours`. */
  counts: number[];
  rows: { weekday: number; counts: number[] }[];
}

function sumWeekday(days: readonly DailyStats[], workerId: string | null, weekday: number): StatsTotals {
  return sumDailyStats(
    days.filter((day) => getWeekday(day.date) === weekday),
    workerId,
  );
}

/** In display order: the weekdays on which the shop opens, and any other that has a booking in `days`. */
function listShownWeekdays({ shop, period, workerId }: StatsQuery, days: readonly DailyStats[]): number[] {
  if (period.unit === 'day') return [getWeekday(period.firstDate)];
  return listWeekdays(shop.week_start).filter(
    (weekday) =>
      listWeekdayRanges(shop.opening_hours, weekday).length > 0 ||
      sumWeekday(days, workerId, weekday).booking_count > 0,
  );
}

/** Every hour from the first to the last in which the shop is open or a booking in `days` starts. */
function listShownHours(query: StatsQuery, days: readonly DailyStats[]): number[] {
  const openHours = listShownWeekdays(query, days)
    .flatMap((weekday) => listWeekdayRanges(query.shop.opening_hours, weekday))
    .flatMap((range) => [parseClockTime(range.start), parseClockTime(range.end) - 1])
    .map((minuteOfDay) => Math.floor(minuteOfDay / 60));
  const hours = [...openHours, ...Object.keys(sumDailyStats(days, query.workerId).bookings_by_hour).map(Number)];
  if (hours.length === 0) return [];
  const firstHour = Math.min(...hours);
  return Array.from({ length: Math.max(...hours) - firstHour + 1 }, (_, index) => firstHour + index);
}

/** The data of the bar chart and of the weekday-by-hour heatmap. */
export function getHourlyBookings(query: StatsQuery): HourlyBookings {
  const { days, workerId } = query;
  const hours = listShownHours(query, days);
  const listCounts = (totals: StatsTotals): number[] => hours.map((hour) => totals.bookings_by_hour[hour] ?? 0);
  return {
    hours,
    counts: listCounts(sumDailyStats(days, workerId)),
    rows: listShownWeekdays(query, days).map((weekday) => ({
      weekday,
      counts: listCounts(sumWeekday(days, workerId, weekday)),
    })),
  };
}

function listTrendPoints(query: StatsQuery, period: Period): TrendPoint[] {
  const { shop, now, workerId } = query;
  const allDays = [...query.previousDays, ...query.days];
  const sumDate = (date: string): StatsTotals =>
    sumDailyStats(
      allDays.filter((day) => day.date === date),
      workerId,
    );

  if (period.unit === 'day') {
    const totals = sumDate(period.firstDate);
    return listShownHours(query, allDays).map((hour) => ({
      date: period.firstDate,
      hour,
      isUpcoming: toInstant(period.firstDate, hour * 60, shop.timezone) > now,
      revenueMinor: totals.revenue_by_hour[hour] ?? 0,
      bookingCount: totals.bookings_by_hour[hour] ?? 0,
    }));
  }

  const weekdays = listShownWeekdays(query, allDays);
  return listRangeDates(period)
    .filter((date) => weekdays.includes(getWeekday(date)))
    .map((date) => {
      const { revenue_minor, booking_count } = sumDate(date);
      const isUpcoming = date > toDate(now, shop.timezone);
      return { date, hour: null, isUpcoming, revenueMinor: revenue_minor, bookingCount: booking_count };
    });
}

/** One point for each hour of a day, or for each date of a week or month. Closed weekdays are left out. */
export function getTrend(query: StatsQuery): Trend {
  return {
    points: listTrendPoints(query, query.period),
    previousPoints: listTrendPoints(query, getPreviousPeriod(query.period)),
  };
}
