import { isWholeDays, parseClockTime, toDate, type ClockRange, type Interval } from '@chairday/domain';
import type { Formatter } from '../../i18n/formatter';

/** "09:00 – 12:00, 13:00 – 18:00", or '' for no ranges. */
export function formatClockRanges(formatter: Formatter, ranges: readonly ClockRange[]): string {
  const formatClockTime = (clockTime: string): string => formatter.formatMinuteOfDay(parseClockTime(clockTime));
  return formatter.formatList(ranges.map(({ start, end }) => `${formatClockTime(start)} – ${formatClockTime(end)}`));
}

export function formatDateRange(formatter: Formatter, firstDate: string, lastDate: string, today: string): string {
  return [...new Set([firstDate, lastDate])].map((date) => formatter.formatDay(date, today)).join(' – ');
}

/** The dates of a block, with its times unless it covers whole days. */
export function formatBlockPeriod(formatter: Formatter, block: Interval, timeZone: string, today: string): string {
  const firstDate = toDate(block.start, timeZone);
  const lastDate = toDate(block.end - 1, timeZone);
  if (isWholeDays(block, timeZone)) return formatDateRange(formatter, firstDate, lastDate, today);
  if (firstDate === lastDate) return `${formatter.formatDay(firstDate, today)} · ${formatter.formatTimeRange(block)}`;
  return [block.start, block.end]
    .map((instant) => `${formatter.formatDay(toDate(instant, timeZone), today)} ${formatter.formatTime(instant)}`)
    .join(' – ');
}
