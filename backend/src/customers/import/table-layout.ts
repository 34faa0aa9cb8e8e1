import { hasNameField, normalizeName, type ColumnMapping, type ImportField, type TableLayout } from '@chairday/domain';
import { findTitleField } from './column-titles';
import { findCellKind } from './contact-cells';
import { LEADING_ROW_COUNT, type Table, type TableRow } from './table';

const SAMPLE_LENGTH = 60;
const TOTAL_ROW_PATTERN = /^(grand total|total|totals|totaux|totale|totaal|summe|gesamt|المجموع|الاجمالي)( |$)/;

type Fields = (ImportField | null)[];

export interface TableSections {
  header: TableRow | null;
  body: Table;
}

/** How many different fields `cells` name as column titles. */
export function countTitleFields(cells: readonly string[]): number {
  return new Set(cells.map(findTitleField).filter((field) => field !== null)).size;
}

function hasContact({ cells }: TableRow, country: string): boolean {
  return cells.some((cell) => ['phone', 'email'].includes(findCellKind(cell, country) ?? ''));
}

function countValues({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== '').length;
}

function isTotalRow(row: TableRow | undefined, country: string): boolean {
  return row !== undefined && TOTAL_ROW_PATTERN.test(normalizeName(row.cells.join(' '))) && !hasContact(row, country);
}

/** The leading row that names the most fields. One known title among contact details is a coincidence. */
export function findKnownHeader(table: Table, country: string): TableRow | null {
  const candidates = table
    .slice(0, LEADING_ROW_COUNT)
    .map((row) => ({ row, fieldCount: countTitleFields(row.cells) }))
    .filter(({ row, fieldCount }) => fieldCount > 1 || (fieldCount === 1 && !hasContact(row, country)))
    .sort((first, second) => second.fieldCount - first.fieldCount || countValues(second.row) - countValues(first.row));
  return candidates[0]?.row ?? null;
}

/** Separates the header from the customers, and drops title and total rows. `hasHeader` overrides the detection. */
export function splitTable(table: Table, country: string, hasHeader?: boolean): TableSections {
  const knownHeader = findKnownHeader(table, country);
  const firstFullRow = table.slice(0, LEADING_ROW_COUNT).find((row) => countValues(row) > 1);
  const isHeaderLikely = knownHeader !== null || (firstFullRow !== undefined && !hasContact(firstFullRow, country));
  const header = (hasHeader ?? isHeaderLikely) ? (knownHeader ?? firstFullRow ?? table[0]) : undefined;
  if (header === undefined) return { header: null, body: table };
  // Files that were joined, or printed in pages, repeat their header.
  const headerText = header.cells.join();
  const body = table.filter((row) => row.rowNumber > header.rowNumber && row.cells.join() !== headerText);
  return { header, body: isTotalRow(body.at(-1), country) ? body.slice(0, -1) : body };
}

function countColumns(rows: Table): number {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
}

/** The kind of most of a column's first values. */
function findColumnKind(body: Table, index: number, country: string): ReturnType<typeof findCellKind> {
  const values = body.slice(0, LEADING_ROW_COUNT).flatMap((row) => row.cells[index] || []);
  const kinds = values.map((value) => findCellKind(value, country));
  return kinds.find((kind) => kinds.filter((other) => other === kind).length > kinds.length / 2) ?? null;
}

const NOT_CONTACT_TITLE_PATTERN = /id\b|fax|ref|code|card|date|emergency|staff|kundenn|(client|customer) ?(n|#)/i;

/** Maps columns by title. A missing phone or e-mail column is found by its values, and so is a sole text column. */
export function recognizeColumns({ header, body }: TableSections, country: string): ColumnMapping {
  const titles = Array.from(
    { length: countColumns(header ? [header] : body) },
    (_, index) => header?.cells[index] ?? '',
  );
  const fields: Fields = titles.map(findTitleField);
  const kinds = titles.map((title, index) =>
    fields[index] === null && !NOT_CONTACT_TITLE_PATTERN.test(title) ? findColumnKind(body, index, country) : null,
  );
  const isSoleText = kinds.filter((kind) => kind === 'text').length === 1;

  const missingFields = [
    { kind: 'phone', field: 'phone', isMissing: !fields.includes('phone') && !fields.includes('mobile') },
    { kind: 'email', field: 'email', isMissing: !fields.includes('email') },
    { kind: 'text', field: 'name', isMissing: header === null && isSoleText && !hasNameField(fields) },
  ] as const;
  for (const { kind, field, isMissing } of missingFields) {
    if (isMissing && kinds.includes(kind)) fields[kinds.indexOf(kind)] = field;
  }
  return { has_header: header !== null, fields };
}

export function describeColumns({ header, body }: TableSections): TableLayout['columns'] {
  return Array.from({ length: countColumns(body) }, (_, index) => ({
    index,
    title: header?.cells[index]?.slice(0, SAMPLE_LENGTH) ?? '',
    sample: body.find((row) => row.cells[index])?.cells[index]?.slice(0, SAMPLE_LENGTH) ?? '',
  })).filter((column) => column.sample !== '');
}
