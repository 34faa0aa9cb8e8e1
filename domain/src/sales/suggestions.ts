import { applyPercent, getCurrencyDecimals } from '../money/money';
import { addDays } from '../time/calendar-date';
import { toDate, toMinuteOfDay } from '../time/time-zone';

const LOW_TIP_PERCENT = 10;
const HIGH_TIP_PERCENT = 15;
const DEFAULT_VISIT_INTERVAL_DAYS = 28;

/** Two different round amounts near 10% and 15% of `billMinor`, each at least one whole unit of `currency`. */
export function suggestTips(billMinor: number, currency: string): [number, number] {
  const lowMinor = applyPercent(billMinor, LOW_TIP_PERCENT);
  const stepMinor = Math.max(10 ** getCurrencyDecimals(currency), 10 ** Math.floor(Math.log10(lowMinor)) / 2);
  const lowStepCount = Math.max(1, Math.round(lowMinor / stepMinor));
  const highStepCount = Math.max(lowStepCount + 1, Math.round(applyPercent(billMinor, HIGH_TIP_PERCENT) / stepMinor));
  return [lowStepCount * stepMinor, highStepCount * stepMinor];
}

/** `visitDate` plus the customer's usual interval, or four weeks when they have none. Never before tomorrow. */
export function getNextVisitDate(visitDate: string, usualIntervalDays: number | null, today: string): string {
  const dueDate = addDays(visitDate, usualIntervalDays ?? DEFAULT_VISIT_INTERVAL_DAYS);
  return dueDate > today ? dueDate : addDays(today, 1);
}

/** On the first date in the ascending `slots`, the slot nearest to the time of day of `visitStart`. */
export function findNextVisitSlot(slots: readonly number[], visitStart: number, timeZone: string): number | null {
  const [firstSlot] = slots;
  if (firstSlot === undefined) return null;
  const getDistanceMin = (slot: number): number =>
    Math.abs(toMinuteOfDay(slot, timeZone) - toMinuteOfDay(visitStart, timeZone));
  return slots
    .filter((slot) => toDate(slot, timeZone) === toDate(firstSlot, timeZone))
    .reduce((nearest, slot) => (getDistanceMin(slot) < getDistanceMin(nearest) ? slot : nearest));
}
