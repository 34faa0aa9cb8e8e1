import * as z from 'zod';
import { toAsciiDigits } from '../money/money';
import { MINUTE_MS } from '../time/calendar-date';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_FAILURE_COUNT = 5;
export const CODE_LOCK_MS = 15 * MINUTE_MS;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const signInCodeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);
export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** The code's digits in typed or pasted `text`. A whole code wins over digits around it, as in a pasted sentence. */
export function extractCodeDigits(text: string): string {
  const asciiText = toAsciiDigits(text);
  const wholeCode = asciiText.match(/\d+/g)?.find((digits) => digits.length === CODE_LENGTH);
  return wholeCode ?? asciiText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
