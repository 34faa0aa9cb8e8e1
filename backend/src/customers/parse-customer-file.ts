// No Firebase import here or under import/. Load this module with a dynamic import: its libraries slow a cold start.
import {
  IMPORT_LIMITS,
  Refusal,
  type ColumnMapping,
  type CustomerDetails,
  type RejectedRow,
  type TableLayout,
} from '@chairday/domain';
import chardet from 'chardet';
import type { ParsedRow } from './import/parse-row';
import { parseTable } from './import/parse-table';
import { CARD_START_PATTERN, parseVCards } from './import/parse-vcards';
import { readCsvTable } from './import/read-csv';
import { readWorkbookTables } from './import/read-workbook';
import { createRowLimitRefusal } from './import/table';
import { findKnownHeader } from './import/table-layout';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const SIGNATURE_LENGTH = 1000;
const REJECTED_TEXT_LENGTH = 100;

export interface CustomerFile {
  fileName: string;
  bytes: Uint8Array;
  /** The country of phones that have no calling code. */
  country: string;
  /** The user's correction of the recognised columns. */
  mapping?: ColumnMapping | null;
}

export interface ParsedCustomerFile {
  customers: CustomerDetails[];
  rejectedRows: RejectedRow[];
  /** Null for a vCard file. */
  layout: TableLayout | null;
}

function decodeText(bytes: Uint8Array): string {
  try {
    // Without `stream`, Node.js 20 and 22 decode windows-1252 as ISO-8859-1, which lacks €, œ and curly quotes.
    return new TextDecoder(chardet.detect(bytes) ?? undefined).decode(bytes, { stream: true });
  } catch {
    throw new Refusal('file_unreadable', 'The text encoding of the file is not supported');
  }
}

/** PDF, HTML, XML and JSON by their first characters, and binary files such as XLS by their null bytes. */
function isOtherFormat(text: string): boolean {
  const start = text.slice(0, SIGNATURE_LENGTH);
  return /^\s*(%PDF|<[!?a-z]|\[?\s*\{)/i.test(start) || (start.match(/\0[^\0]/g) ?? []).length > 2;
}

/** Phones often give a picked file no extension, so the content decides the format. */
async function parseRows(file: CustomerFile): Promise<{ rows: ParsedRow[]; layout: TableLayout | null }> {
  const { fileName, bytes, country, mapping = null } = file;
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    const sheets = await readWorkbookTables(bytes);
    const titledSheets = sheets.filter(({ table }) => findKnownHeader(table, country) !== null);
    const sheet = titledSheets.sort((first, second) => second.table.length - first.table.length)[0] ?? sheets[0];
    const sheetName = sheet && sheets.length > 1 ? sheet.name : null;
    return parseTable(sheet?.table ?? [], { country, mapping, sheetName });
  }

  const text = decodeText(bytes).replace(/\r+\n?/g, '\n');
  if (isOtherFormat(text)) throw new Refusal('file_unreadable', `${fileName} is not CSV, XLSX or vCard`);
  if (CARD_START_PATTERN.test(text)) return { rows: parseVCards(text, country), layout: null };
  return parseTable(readCsvTable(text), { country, mapping, sheetName: null });
}

/** Reads a CSV, XLSX or vCard file. Throws a `Refusal` that names the cause when the file as a whole cannot be read. */
export async function parseCustomerFile(file: CustomerFile): Promise<ParsedCustomerFile> {
  if (file.bytes.length > IMPORT_LIMITS.byteCount) {
    throw new Refusal('file_too_large', `${file.fileName} exceeds ${IMPORT_LIMITS.byteCount} bytes`);
  }
  const { rows, layout } = await parseRows(file);
  if (rows.length === 0) throw new Refusal('file_empty', `${file.fileName} has no customer rows`);
  if (rows.length > IMPORT_LIMITS.rowCount) throw createRowLimitRefusal();

  const customers: CustomerDetails[] = [];
  const rejectedRows: RejectedRow[] = [];
  for (const { rowNumber, cells, result } of rows) {
    if (typeof result === 'string') {
      const text = cells.filter((cell) => cell !== '').join(' · ');
      rejectedRows.push({ rowNumber, reason: result, text: text.slice(0, REJECTED_TEXT_LENGTH) });
    } else {
      customers.push(result);
    }
  }
  return { customers, rejectedRows, layout };
}
