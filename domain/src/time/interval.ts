/** The half-open range [start, end) in epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function isWithin(inner: Interval, outer: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function compareByStart(first: Interval, second: Interval): number {
  return first.start - second.start;
}

/** The parts of `range` that no interval in `removed` covers, ascending. */
export function subtractIntervals(range: Interval, removed: readonly Interval[]): Interval[] {
  const remaining: Interval[] = [];
  let start = range.start;
  for (const interval of removed.filter((item) => isOverlapping(item, range)).sort(compareByStart)) {
    if (interval.start > start) remaining.push({ start, end: interval.start });
    start = Math.max(start, interval.end);
  }
  if (start < range.end) remaining.push({ start, end: range.end });
  return remaining;
}
