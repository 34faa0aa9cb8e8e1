import { listWeekdayRanges, listWorkingIntervals, type WorkingRange } from '../scheduling/working-hours';
import { listWeekdays } from '../time/calendar-date';
import { toDate } from '../time/time-zone';
import type { Shop } from './shop';

export type OpeningState = { kind: 'open'; until: number } | { kind: 'opens_later'; at: number } | { kind: 'closed' };

/** Whether the shop is open at `now`, or opens again on the same date, by its weekly hours. */
export function getOpeningState(shop: Pick<Shop, 'opening_hours' | 'timezone'>, now: number): OpeningState {
  const intervals = listWorkingIntervals(shop.opening_hours, toDate(now, shop.timezone), shop.timezone);
  const [current, next] = intervals.filter((interval) => interval.end > now);
  if (current === undefined) return { kind: 'closed' };
  if (current.start > now) return { kind: 'opens_later', at: current.start };
  return { kind: 'open', until: next?.start === current.end ? next.end : current.end };
}

/** The runs of consecutive weekdays that have hours, in display order. */
export function listOpenWeekdayRuns(
  hours: readonly WorkingRange[],
  weekStart: number,
): { first: number; last: number }[] {
  const runs: { first: number; last: number }[] = [];
  for (const weekday of listWeekdays(weekStart)) {
    if (listWeekdayRanges(hours, weekday).length === 0) continue;
    const run = runs[runs.length - 1];
    if (run && (run.last + 1) % 7 === weekday) run.last = weekday;
    else runs.push({ first: weekday, last: weekday });
  }
  return runs;
}

/** The hours that a new shop starts from: 09:00 to 18:00, Monday to Saturday. */
export const DEFAULT_OPENING_HOURS: WorkingRange[] = [1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '09:00',
  end: '18:00',
}));
