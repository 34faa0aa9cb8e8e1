import type { Shop } from '../shop/shop';
import { addDays, HOUR_MS } from '../time/calendar-date';
import { toDate, toInstant, toMinuteOfDay } from '../time/time-zone';

const NIGHT_START_MIN = 21 * 60;
const NIGHT_END_MIN = 8 * 60;
const EVENING_REMINDER_MIN = 20 * 60;
const MIN_MORNING_LEAD_MS = HOUR_MS;
const SHORT_NOTICE_REMINDER_HOURS = 2;

/** The next 08:00 when `instant` is between 21:00 and 08:00 in `timeZone`; otherwise null. */
export function findNightEnd(instant: number, timeZone: string): number | null {
  const minuteOfDay = toMinuteOfDay(instant, timeZone);
  if (minuteOfDay >= NIGHT_END_MIN && minuteOfDay < NIGHT_START_MIN) return null;
  const date = addDays(toDate(instant, timeZone), minuteOfDay < NIGHT_END_MIN ? 0 : 1);
  return toInstant(date, NIGHT_END_MIN, timeZone);
}

/** A time at night moves to the morning, or to the evening before when the morning is too close to `start`. */
function getDaytimeBefore(start: number, leadHours: number, timeZone: string): number {
  const instant = start - leadHours * HOUR_MS;
  const nightEnd = findNightEnd(instant, timeZone);
  if (nightEnd === null) return instant;
  if (start - nightEnd >= MIN_MORNING_LEAD_MS) return nightEnd;
  return toInstant(addDays(toDate(nightEnd, timeZone), -1), EVENING_REMINDER_MIN, timeZone);
}

/**
 * When to send the reminder for `start`, or null when reminders are off or that time has passed.
 * An appointment moved too late for the shop's lead time is reminded `SHORT_NOTICE_REMINDER_HOURS` ahead instead.
 */
export function findReminderTime(
  { reminder_hours, timezone }: Pick<Shop, 'reminder_hours' | 'timezone'>,
  { start, isMoved }: { start: number; isMoved: boolean },
  now: number,
): number | null {
  if (reminder_hours === null) return null;
  const leadHours = isMoved ? [reminder_hours, SHORT_NOTICE_REMINDER_HOURS] : [reminder_hours];
  return leadHours.map((hours) => getDaytimeBefore(start, hours, timezone)).find((instant) => instant > now) ?? null;
}
