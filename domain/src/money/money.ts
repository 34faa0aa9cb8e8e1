import currencyCodes from 'currency-codes';
import * as z from 'zod';
import { createIssue } from '../platform/field-schemas';
import { LIMITS } from '../platform/limits';

/** An integer amount in the currency's minor unit. */
export const amountSchema = z.int().min(0).max(LIMITS.amountMinor);
export const percentSchema = z.number().min(0).max(100);

export const currencySchema = z
  .string()
  .refine((code) => currencyCodes.code(code)?.code === code, createIssue('invalid_choice'));

/** The ISO 4217 exponent: 0 for JPY, 2 for EUR, 3 for KWD. */
export function getCurrencyDecimals(currency: string): number {
  return currencyCodes.code(currency)?.digits ?? 2;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function applyPercent(amountMinor: number, percent: number): number {
  return Math.round((amountMinor * percent) / 100);
}

/** Replaces the digits and decimal separator that Arabic and Persian keypads type with their ASCII forms. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace(/٫/g, '.');
}

/** Reads "12.50" or "12,5". Returns null for more decimals than `currency` has, so "1,200" EUR is never 1.20. */
export function parseAmount(text: string, currency: string): number | null {
  const decimals = getCurrencyDecimals(currency);
  const [, whole = '', fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(toAsciiDigits(text).replace(/\s/g, '')) ?? [];
  if (whole + fraction === '' || fraction.length > decimals) return null;
  const amountMinor = Number(whole + fraction.padEnd(decimals, '0'));
  return amountMinor <= LIMITS.amountMinor ? amountMinor : null;
}

/** The amount with a decimal point and no grouping, for a price field or a CSV cell. */
export function toDecimalText(amountMinor: number, currency: string): string {
  const decimals = getCurrencyDecimals(currency);
  return (amountMinor / 10 ** decimals).toFixed(decimals);
}

/** Returns a formatter of minor-unit amounts that omits the decimals of whole amounts. */
export function createMoneyFormatter(currency: string, locale: string): (amountMinor: number) => string {
  const decimals = getCurrencyDecimals(currency);
  const createFormat = (digits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const wholeFormat = createFormat(0);
  const fractionFormat = createFormat(decimals);
  return (amountMinor) => {
    const amount = amountMinor / 10 ** decimals;
    const text = (Number.isInteger(amount) ? wholeFormat : fractionFormat).format(amount);
    // Hermes on iOS ignores the numbering system of `locale`, and uses Arabic digits and separators in many regions.
    const asciiText = toAsciiDigits(text).replace(/٬/g, ',');
    // French groups digits with a narrow no-break space, which is too thin to see in the app's typeface.
    return asciiText.replace(/\u202f/g, '\u00a0');
  };
}
