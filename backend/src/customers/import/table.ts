import { IMPORT_LIMITS, Refusal, unescapeCsvCell } from '@chairday/domain';

export interface TableRow {
  /** As a spreadsheet shows it, so empty rows count. */
  rowNumber: number;
  cells: string[];
}

/** The rows that have content. */
export type Table = TableRow[];

/** Title rows and the header are among this many first rows. */
export const LEADING_ROW_COUNT = 50;

// Control characters other than tab and line feed, lone surrogates, the zero-width space, and the byte order mark.
const INVISIBLE_PATTERN = /[^\P{Cc}\t\n]|[\p{Cs}\u200b\ufeff]/gu;

const CONTENT_PATTERN = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;

export function cleanCell(text: string): string {
  return unescapeCsvCell(text.replace(INVISIBLE_PATTERN, '').trim()).normalize('NFC');
}

export function createRowLimitRefusal(): Refusal {
  return new Refusal('file_too_many_rows', `The file has more than ${IMPORT_LIMITS.rowCount} rows`);
}

/** Adds the row to `table` unless it is empty or only a rule such as "-----". Refuses as soon as a limit is passed. */
export function appendRow(table: Table, rowNumber: number, rawCells: readonly string[]): void {
  const cells = rawCells.map((cell) => (cell === '' ? cell : cleanCell(cell)));
  if (!cells.some((cell) => CONTENT_PATTERN.test(cell))) return;
  const columnCount = cells.findLastIndex((cell) => cell !== '') + 1;
  if (columnCount > IMPORT_LIMITS.columnCount) {
    throw new Refusal('file_too_many_columns', `Row ${rowNumber} has more than ${IMPORT_LIMITS.columnCount} columns`);
  }
  if (table.length === IMPORT_LIMITS.rowCount + LEADING_ROW_COUNT) throw createRowLimitRefusal();
  table.push({ rowNumber, cells: cells.slice(0, IMPORT_LIMITS.columnCount) });
}
