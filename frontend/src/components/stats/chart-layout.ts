import type { Formatter } from '../../i18n/formatter';

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The index of the first of the highest values. */
export function findPeakIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Keeps every nth of `labels`, which are spread over `width`, so that each has at least `minSpacing`. */
export function selectFittingLabels<Label>(labels: readonly Label[], width: number, minSpacing: number): Label[] {
  const step = Math.ceil((labels.length * minSpacing) / width);
  return labels.filter((_, index) => index % step === 0);
}

/** The hour alone on the user's clock: 17 is "17" or "5". */
export function formatAxisHour(hour: number, { formatMinuteOfDay }: Formatter): string {
  return String(Number(/\d+/.exec(formatMinuteOfDay(hour * 60))?.[0] ?? hour));
}
