import { LIMITS, normalizeName, type CustomerDetails, type ImportField, type RejectedRow } from '@chairday/domain';
import { isPlaceholder, isRoundedNumber, parseEmailCell, parsePhoneCell } from './contact-cells';

/** The values of one row or card for a field, in column order, without empty ones. */
export type GetFieldValues = (field: ImportField) => string[];

/** A customer, or the reason for rejecting the row. */
export type RowResult = CustomerDetails | RejectedRow['reason'];

/** One row or card of a file. */
export interface ParsedRow {
  rowNumber: number;
  cells: string[];
  result: RowResult;
}

function containsWords(name: string, part: string): boolean {
  return ` ${normalizeName(name)} `.includes(` ${normalizeName(part)} `);
}

/** "Nom" beside "Prénom" is a last name, and "Nombre" beside "Apellidos" a first name, so `name` can be either half. */
function composeName(getValues: GetFieldValues): string {
  const [name] = getValues('name');
  const firstName = getValues('first_name').join(' ');
  const lastName = getValues('last_name').join(' ');
  if (name === undefined) return `${firstName} ${lastName}`.trim();
  if (firstName !== '' && lastName === '' && !containsWords(name, firstName)) return `${firstName} ${name}`;
  if (lastName !== '' && firstName === '' && !containsWords(name, lastName)) return `${name} ${lastName}`;
  return name;
}

export function parseRow(getValues: GetFieldValues, country: string): RowResult {
  const name = composeName(getValues).replace(/[^\S ]+/g, ' ');
  if (name === '') return 'missing_name';
  if (name.length > LIMITS.nameLength) return 'name_too_long';

  const phoneCells = [...getValues('mobile'), ...getValues('phone')].filter((cell) => !isPlaceholder(cell));
  const phone = phoneCells.reduce<string | null>((found, cell) => found ?? parsePhoneCell(cell, country), null);
  if (phone === null && phoneCells.length > 0)
    return phoneCells.some(isRoundedNumber) ? 'rounded_phone' : 'invalid_phone';

  const emailCells = getValues('email').filter((cell) => !isPlaceholder(cell));
  const email = emailCells.map(parseEmailCell).find((address) => address !== null) ?? null;
  // A mistyped address is no reason to lose a customer. It moves into the notes, where it can be corrected.
  const notes = [...getValues('notes'), ...(email === null ? emailCells : [])].join('\n');
  return notes.length > LIMITS.notesLength ? 'notes_too_long' : { name, phone, email, notes };
}
