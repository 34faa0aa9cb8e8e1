import { randomInt, randomUUID } from 'node:crypto';
import {
  addDays,
  listWeekdays,
  parseClockTime,
  toDate,
  toInstant,
  toMinuteOfDay,
  type Shop,
  type WorkingRange,
} from '@chairday/domain';

/** One zone for each whole-hour offset, none with daylight saving time. */
const TIME_ZONES = [
  'Pacific/Pago_Pago Pacific/Honolulu Pacific/Gambier Pacific/Pitcairn America/Phoenix America/Mexico_City',
  'America/Bogota America/La_Paz America/Sao_Paulo America/Noronha Atlantic/Cape_Verde Africa/Abidjan Africa/Lagos',
  'Africa/Johannesburg Europe/Istanbul Asia/Dubai Asia/Karachi Asia/Dhaka Asia/Bangkok Asia/Singapore Asia/Tokyo',
  'Australia/Brisbane Pacific/Guadalcanal Pacific/Fiji',
].flatMap((names) => names.split(' '));

/** A zone in which `now` is between 11:00 and 11:59, so that today has a past and a future at any hour. */
export function findMiddayTimeZone(now = Date.now()): string {
  const timeZone = TIME_ZONES.find((zone) => Math.floor(toMinuteOfDay(now, zone) / 60) === 11);
  if (timeZone === undefined) throw new Error(`No zone in TIME_ZONES is at hour 11 at ${now}`);
  return timeZone;
}

export function createTestId(): string {
  return randomUUID();
}

// The emulators and the inbox are shared between tests, so each test needs recipients of its own.
export function createTestEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function createTestPhone(): string {
  return `+49151${randomInt(10_000_000, 100_000_000)}`;
}

/** The same hours on all seven days. */
export function createDailyHours(start: string, end: string): WorkingRange[] {
  return listWeekdays(0).map((weekday) => ({ weekday, start, end }));
}

/** The shop's date, `dayOffset` days from today. */
export function getShopDate({ shop }: { shop: Shop }, dayOffset = 0): string {
  return addDays(toDate(Date.now(), shop.timezone), dayOffset);
}

/** The instant of `clockTime` in the shop's zone, on a `YYYY-MM-DD` date or a number of days from today. */
export function getShopInstant({ shop }: { shop: Shop }, clockTime: string, day: string | number = 0): number {
  const date = typeof day === 'string' ? day : getShopDate({ shop }, day);
  return toInstant(date, parseClockTime(clockTime), shop.timezone);
}
