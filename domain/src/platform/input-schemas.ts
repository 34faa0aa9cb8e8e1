// Schemas for text fields: each reads what a user types and outputs the value that a request carries.
import * as z from 'zod';
import { normalizePhone } from '../customers/phone';
import { parseAmount, toAsciiDigits } from '../money/money';
import { createIssue, type ValidationReason } from './field-schemas';

function createInputSchema<Value>(
  parseText: (text: string) => Value | null,
  reason: ValidationReason,
): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text): unknown => parseText(text))
    .pipe(z.custom<Value>((value) => value !== null, createIssue(reason)));
}

function parseNumber(text: string): number | null {
  const decimalText = toAsciiDigits(text).replace(',', '.');
  return /^\d+(\.\d{1,2})?$/.test(decimalText) ? Number(decimalText) : null;
}

export function createPhoneInputSchema(country: string): z.ZodType<string, string> {
  return createInputSchema((text) => normalizePhone(text, country), 'invalid_phone');
}

export function createAmountInputSchema(currency: string): z.ZodType<number, string> {
  return createInputSchema((text) => parseAmount(text, currency), 'invalid_amount');
}

/** Reads a number, then applies the request's own `numberSchema` to it. */
export function createNumberInputSchema(numberSchema: z.ZodType<number, number>): z.ZodType<number, string> {
  return createInputSchema(parseNumber, 'invalid_number').pipe(numberSchema);
}

/** Outputs null for blank text, and applies `inputSchema` to any other. */
export function createOptionalInputSchema<Value>(
  inputSchema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(inputSchema.nullable());
}
