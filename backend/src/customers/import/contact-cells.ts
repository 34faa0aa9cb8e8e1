import { emailSchema, normalizePhone } from '@chairday/domain';

const MAX_PHONE_CELL_LENGTH = 200;
const PLACEHOLDER_PATTERN = /^([\p{P}\s0]*|#?n\/?a|none|null|nan|unknown|no (phone|e-?mail))$/iu;
const SCIENTIFIC_PATTERN = /^(\d)[.,](\d+)e\+?(\d+)$/i;

/** Whether a contact cell is blank, or says that there is no value. */
export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** "2.02556E+09" has lost its last digits; "2.025550143E+09" has not. */
export function isRoundedNumber(cell: string): boolean {
  const [, , fraction, exponent] = SCIENTIFIC_PATTERN.exec(cell) ?? [];
  return fraction !== undefined && fraction.length < Number(exponent);
}

/** Undoes what a spreadsheet does to a phone that it takes for a number, and what exporters add to prevent that. */
function removeSpreadsheetFormat(cell: string): string {
  const text = cell.replace(/^="(.*)"$/, '$1').replace(/^('|tel:)/i, '');
  if (SCIENTIFIC_PATTERN.test(text)) return isRoundedNumber(text) ? '' : String(Number(text.replace(',', '.')));
  const ungrouped = /^\d{1,3}(,\d{3}){2,}(\.0+)?$/.test(text) ? text.replaceAll(',', '') : text;
  return ungrouped.replace(/^(\d{6,})[.,]0{1,2}$/, '$1');
}

/** The first readable number in a cell, which can list several and label them: "0151 2345678 (mum) / 030 123456". */
export function parsePhoneCell(cell: string, country: string): string | null {
  if (cell.length > MAX_PHONE_CELL_LENGTH) return null;
  const listedTexts = removeSpreadsheetFormat(cell).split(/:::|[;,|\n]/);
  // A slash separates two numbers, or an area code from the rest.
  const candidates = listedTexts.flatMap((text) => {
    const parts = text.split('/');
    return parts.every((part) => part.replace(/\D/g, '').length >= 9) ? parts : [text, ...parts];
  });
  for (const candidate of candidates) {
    const phone = normalizePhone(candidate.replace(/^\s*\p{L}+ ?:|\(\p{L}+\)\s*$/gu, ''), country);
    if (phone !== null) return phone;
  }
  return null;
}

/** The first valid address in a cell. */
export function parseEmailCell(cell: string): string | null {
  const candidates = cell.split(/[\s:;,<>]+/).filter((text) => text.includes('@'));
  return candidates.map((text) => emailSchema.safeParse(text).data).find((email) => email !== undefined) ?? null;
}

const DATE_PATTERN = /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4})(\D|$)/;
const MIN_PHONE_DIGIT_COUNT = 8;

/** The kind of a value whose column has no known title. Short numbers and dates are possible phones in some countries. */
export function findCellKind(cell: string, country: string): 'email' | 'phone' | 'text' | null {
  if (parseEmailCell(cell) !== null) return 'email';
  const isLongNumber = cell.replace(/\P{Nd}/gu, '').length >= MIN_PHONE_DIGIT_COUNT && !DATE_PATTERN.test(cell);
  if (isLongNumber && parsePhoneCell(cell, country) !== null) return 'phone';
  return /\p{L}/u.test(cell) ? 'text' : null;
}
