// Offsets come from bundled data, because Hermes's Intl reports wrong offsets for some zones.
import moment from 'moment-timezone/moment-timezone';
import * as z from 'zod';
import { createIssue } from '../platform/field-schemas';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, toUtcDate, toUtcMidnight } from './calendar-date';
import type { Interval } from './interval';
import zoneData from './zone-data.json';

moment.tz.load(zoneData);

/** A range in which `timeZone` has one offset from UTC. */
interface OffsetPeriod extends Interval {
  timeZone: string;
  offsetMs: number;
}

function findOffsetPeriod(instant: number, timeZone: string): OffsetPeriod {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) throw new RangeError(`timeZone must be an IANA zone name, received ${timeZone}`);
  const index = zone.untils.findIndex((until) => instant < until);
  return {
    timeZone,
    start: zone.untils[index - 1] ?? -Infinity,
    end: zone.untils[index] ?? Infinity,
    offsetMs: -zone.utcOffset(instant) * MINUTE_MS,
  };
}

// Consecutive conversions nearly always fall in the same period, so the last one is kept.
let lastPeriod: OffsetPeriod | undefined;

/** Milliseconds that the wall clock is ahead of UTC at `instant`. */
export function getUtcOffsetMs(instant: number, timeZone: string): number {
  if (lastPeriod?.timeZone !== timeZone || !(lastPeriod.start <= instant && instant < lastPeriod.end)) {
    lastPeriod = findOffsetPeriod(instant, timeZone);
  }
  return lastPeriod.offsetMs;
}

/** `instant` shifted so that its UTC fields read as the wall clock in `timeZone`. */
export function toWallClock(instant: number, timeZone: string): number {
  return instant + getUtcOffsetMs(instant, timeZone);
}

/** The inverse of `toWallClock`. A skipped time moves forward; a repeated time is its first occurrence. */
export function fromWallClock(wallClock: number, timeZone: string): number {
  const withEarlierOffset = wallClock - getUtcOffsetMs(wallClock - DAY_MS, timeZone);
  if (toWallClock(withEarlierOffset, timeZone) === wallClock) return withEarlierOffset;
  const withLaterOffset = wallClock - getUtcOffsetMs(wallClock + DAY_MS, timeZone);
  return toWallClock(withLaterOffset, timeZone) === wallClock ? withLaterOffset : withEarlierOffset;
}

export function toInstant(date: string, minuteOfDay: number, timeZone: string): number {
  return fromWallClock(toUtcMidnight(date) + minuteOfDay * MINUTE_MS, timeZone);
}

export function toDate(instant: number, timeZone: string): string {
  return toUtcDate(toWallClock(instant, timeZone));
}

export function toMinuteOfDay(instant: number, timeZone: string): number {
  return Math.floor((toWallClock(instant, timeZone) % DAY_MS) / MINUTE_MS);
}

/** From the first instant of `firstDate` to the end of `lastDate`. */
export function getDatesInterval(firstDate: string, lastDate: string, timeZone: string): Interval {
  return { start: toInstant(firstDate, 0, timeZone), end: toInstant(lastDate, MINUTES_PER_DAY, timeZone) };
}

export function isTimeZone(name: string): boolean {
  return /^[A-Z][\w+/-]*$/.test(name) && moment.tz.zone(name)?.name === name;
}

export function listCountryTimeZones(country: string): string[] {
  return moment.tz.countries().includes(country) ? moment.tz.zonesForCountry(country) : [];
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, createIssue('invalid_choice'));

/** From the start of the first date that `interval` touches to the end of the last one. */
export function expandToWholeDays({ start, end }: Interval, timeZone: string): Interval {
  return getDatesInterval(toDate(start, timeZone), toDate(end - 1, timeZone), timeZone);
}

export function isWholeDays(interval: Interval, timeZone: string): boolean {
  const { start, end } = expandToWholeDays(interval, timeZone);
  return start === interval.start && end === interval.end;
}
