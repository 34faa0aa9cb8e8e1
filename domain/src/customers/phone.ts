import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { parsePhoneNumberFromString as parseWithMetadata } from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/min/metadata';
import * as z from 'zod';
import { createIssue } from '../platform/field-schemas';

// Contact apps wrap copied numbers in bidirectional formatting characters.
const BIDI_CONTROL_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

// Telling apart the countries that share a calling code (+1, +44) takes most of a parse, and E.164 does not need it.
const MAIN_COUNTRY_METADATA = {
  ...metadata,
  country_calling_codes: Object.fromEntries(
    Object.entries(metadata.country_calling_codes).map(([code, countries]) => [code, countries.slice(0, 1)]),
  ),
};

export const countrySchema = z
  .string()
  .refine((code): boolean => isSupportedCountry(code), createIssue('invalid_choice'));

/** An E.164 number of a possible length. */
export const phoneSchema = z
  .string()
  .refine((text) => /^\+\d{4,15}$/.test(text) && parsePossibleNumber(text, '') !== null, createIssue('invalid_phone'));

function parsePossibleNumber(text: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phone = parseWithMetadata(text, { defaultCountry, extract: false }, MAIN_COUNTRY_METADATA);
  return phone?.isPossible() ? phone.number : null;
}

/** Germany allows national numbers this long, so libphonenumber reads "4915100000142" as +49 4915100000142. */
function hasBareCallingCode(text: string, country: string): boolean {
  const digits = text.replace(/[\s.-]/g, '');
  return /^\d{12,}$/.test(digits) && isSupportedCountry(country) && digits.startsWith(getCountryCallingCode(country));
}

/** Converts a number in any local or international form to E.164. Checks the length, not allocated prefixes. */
export function normalizePhone(text: string, country: string): string | null {
  const cleanText = text.replace(BIDI_CONTROL_PATTERN, '').trim().replace(/^\(\+/, '+(');
  if (hasBareCallingCode(cleanText, country)) return parsePossibleNumber(`+${cleanText}`, country);
  return parsePossibleNumber(cleanText, country) ?? parsePossibleNumber(cleanText.replace(/^00/, '+'), country);
}

/** Groups the digits of an E.164 number: "+49 151 00000142". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
