import type { Period } from '@chairday/domain';
import type { Formatter } from '../../i18n/formatter';

/** "Today", "4 – 10 Jan" or "January", with the year when it is not `today`'s. */
export function formatPeriod({ unit, firstDate, lastDate }: Period, today: string, formatter: Formatter): string {
  const { formatDate, formatDay } = formatter;
  const isThisYear = lastDate.slice(0, 4) === today.slice(0, 4);
  if (unit === 'day') return formatDay(firstDate, today);
  if (unit === 'month') return formatDate(firstDate, isThisYear ? 'month' : 'monthWithYear');

  const lastText = formatDate(lastDate, isThisYear ? 'short' : 'withYear');
  if (firstDate.slice(0, 7) !== lastDate.slice(0, 7)) return `${formatDate(firstDate, 'short')} – ${lastText}`;
  // Hermes has no Intl formatRange. Widening the day number keeps the locale's order of day and month.
  return lastText.replace(/\b\d{1,2}\b/, (lastDay) => `${Number(firstDate.slice(8))} – ${lastDay}`);
}
