import * as z from 'zod';
import { padTwoDigits } from './calendar-date';

export const SLOT_STEP_MIN = 15;

/** `HH:MM` in 15-minute steps, from 00:00 to 24:00. */
export const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/);

export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

export function toClockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map(padTwoDigits).join(':');
}
