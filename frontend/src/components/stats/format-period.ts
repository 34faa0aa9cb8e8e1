import { countDaysBetween, type Period } from '@chairday/domain';
import type { Formatter } from '../../i18n/formatter';

/** Up to this age, a month name cannot be mistaken for that of another year. */
const MAX_AGE_WITHOUT_YEAR_DAYS = 300;

/** "Today", "4 – 10 Jan" or "January", with the year for an old period. */
export function formatPeriod({ unit, firstDate, lastDate }: Period, today: string, formatter: Formatter): string {
  const { formatDate, formatDay } = formatter;
  const isRecent = countDaysBetween(lastDate, today) <= MAX_AGE_WITHOUT_YEAR_DAYS;
  if (unit === 'day') return formatDay(firstDate, today);
  if (unit === 'month') return formatDate(firstDate, isRecent ? 'month' : 'monthWithYear');

  const lastText = formatDate(lastDate, isRecent ? 'short' : 'withYear');
  if (firstDate.slice(0, 7) !== lastDate.slice(0, 7)) return `${formatDate(firstDate, 'short')} – ${lastText}`;
  // Hermes has no Intl formatRange. Widening the day number keeps the locale's order of day and month.
  return lastText.replace(/\b\d{1,2}\b/, (lastDay) => `${Number(firstDate.slice(8))} – ${lastDay}`);
}
