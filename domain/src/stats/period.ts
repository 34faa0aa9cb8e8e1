import { addDays, countDaysBetween, getWeekday, getWeekStartDate, listDates } from '../time/calendar-date';

export type PeriodUnit = 'day' | 'week' | 'month';

/** Both dates are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export interface Period extends DateRange {
  unit: PeriodUnit;
}

function getFirstOfMonth(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** The day, week or month that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: string, weekStart: number): Period {
  if (unit === 'day') return { unit, firstDate: date, lastDate: date };
  if (unit === 'week') {
    const firstDate = getWeekStartDate(date, weekStart);
    return { unit, firstDate, lastDate: addDays(firstDate, 6) };
  }
  const firstDate = getFirstOfMonth(date);
  return { unit, firstDate, lastDate: addDays(getFirstOfMonth(addDays(firstDate, 31)), -1) };
}

export function getPreviousPeriod({ unit, firstDate }: Period): Period {
  return getPeriod(unit, addDays(firstDate, -1), getWeekday(firstDate));
}

export function listRangeDates({ firstDate, lastDate }: DateRange): string[] {
  return listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);
}

export function isDateInRange(date: string, { firstDate, lastDate }: DateRange): boolean {
  return firstDate <= date && date <= lastDate;
}
