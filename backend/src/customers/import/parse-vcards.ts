import { IMPORT_LIMITS, type ImportField } from '@chairday/domain';
import libqp from 'libqp';
import VCard from 'vcf';
import * as z from 'zod';
import { parseRow, type ParsedRow } from './parse-row';
import { cleanCell, createRowLimitRefusal } from './table';

export const CARD_START_PATTERN = /^(?=\ufeff?BEGIN:VCARD)/im;
// vcf unfolds indented lines, but not the soft line breaks of version 2.1.
const SOFT_BREAK_LINES_PATTERN = /^[^:\n]{0,200}QUOTED-PRINTABLE[^:\n]{0,200}:(?:.*= *\n)+/gim;

const valueSchema = z.string().default('');
const parametersSchema = z.object({
  type: z.union([z.string(), z.array(z.string())]).default([]),
  encoding: z.string().default(''),
  charset: z.string().default('utf-8'),
});

interface CardValue {
  text: string;
  types: string[];
}

function listValues(card: VCard, propertyName: string): CardValue[] {
  return [card.data[propertyName] ?? []].flat().map((property) => {
    const { type, encoding, charset } = parametersSchema.parse(property);
    const types = [type].flat();
    const text = valueSchema.parse(property.valueOf());
    const isQuotedPrintable = [...types, encoding.toLowerCase()].includes('quoted-printable');
    return { types, text: isQuotedPrintable ? new TextDecoder(charset).decode(libqp.decode(text)) : text };
  });
}

function unescapeTexts(texts: string[]): string[] {
  return texts
    .map((text) =>
      cleanCell(text.replace(/\\([n,;:\\])/gi, (_, letter: string) => (/n/i.test(letter) ? '\n' : letter))),
    )
    .filter((text) => text !== '');
}

/** Preferred values come first. */
function listTexts(values: CardValue[]): string[] {
  const sorted = values.toSorted(
    (first, second) => Number(second.types.includes('pref')) - Number(first.types.includes('pref')),
  );
  return unescapeTexts(sorted.map((value) => value.text));
}

function readCardFields(cardText: string): Record<ImportField, string[]> {
  const card = new VCard().parse(cardText.replace(/^\ufeff/, '').replaceAll('\n', '\r\n'));
  const name = listTexts(listValues(card, 'fn'));
  const structuredName = name.length > 0 ? undefined : listValues(card, 'n')[0]?.text;
  const [lastName = '', firstName = '', middleName = ''] = structuredName?.split(/(?<!\\);/) ?? [];
  const phones = listValues(card, 'tel').filter(({ types }) => !types.includes('fax') && !types.includes('pager'));
  return {
    name,
    first_name: unescapeTexts([firstName, middleName]),
    last_name: unescapeTexts([lastName]),
    mobile: listTexts(phones.filter(({ types }) => types.includes('cell'))),
    phone: listTexts(phones.filter(({ types }) => !types.includes('cell'))),
    email: listTexts(listValues(card, 'email')),
    notes: listTexts(listValues(card, 'note')),
  };
}

function parseCard(cardText: string, rowNumber: number, country: string): ParsedRow {
  try {
    const fields = readCardFields(cardText);
    return { rowNumber, cells: Object.values(fields).flat(), result: parseRow((field) => fields[field], country) };
  } catch {
    return { rowNumber, cells: [], result: 'unreadable_card' };
  }
}

/** `text` has line feeds as its only line breaks. A damaged card is rejected, and the others are read. */
export function parseVCards(text: string, country: string): ParsedRow[] {
  const cardTexts = text
    .replace(SOFT_BREAK_LINES_PATTERN, (lines) => lines.replace(/= *\n/g, ''))
    .split(CARD_START_PATTERN)
    .filter((part) => CARD_START_PATTERN.test(part));
  if (cardTexts.length > IMPORT_LIMITS.rowCount) throw createRowLimitRefusal();
  return cardTexts.map((cardText, index) => parseCard(cardText, index + 1, country));
}
