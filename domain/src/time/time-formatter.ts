import { addDays, MINUTE_MS, toUtcMidnight } from './calendar-date';
import { toMinuteOfDay } from './time-zone';

const DATE_STYLES = {
  /** 12 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Tue 12 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 12 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 12 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Hermes cannot combine `timeStyle` with `hourCycle`: iOS ignores the cycle, and Android counts hours from 1 to 24. */
const TIME_STYLES = {
  h12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  h23: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  locale: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const REFERENCE_SUNDAY = '2023-01-01';

export type DateStyle = keyof typeof DATE_STYLES;

export interface TimeFormatter {
  formatDate: (date: string, style: DateStyle) => string;
  formatWeekday: (weekday: number, style: Extract<DateStyle, `weekday${string}`>) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  formatTime: (instant: number) => string;
}

export interface TimeFormatterOptions {
  locale: string;
  timeZone: string;
  /** Omit to follow `locale`. */
  hourCycle?: 'h12' | 'h23';
}

/** Intl formats wall-clock values in UTC only, so its time zone support is never relied on. */
export function createTimeFormatter({ locale, timeZone, hourCycle }: TimeFormatterOptions): TimeFormatter {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(locale, { ...TIME_STYLES[hourCycle ?? 'locale'], timeZone: 'UTC' });

  function formatDate(date: string, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(toUtcMidnight(date));
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return timeFormat.format(minuteOfDay * MINUTE_MS);
  }

  return {
    formatDate,
    formatMinuteOfDay,
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    formatTime: (instant) => formatMinuteOfDay(toMinuteOfDay(instant, timeZone)),
  };
}
