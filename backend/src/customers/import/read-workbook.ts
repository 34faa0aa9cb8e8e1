import { IMPORT_LIMITS, Refusal, sumBy, toUtcDate } from '@chairday/domain';
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { appendRow, type Table } from './table';

const EXCEL_ROW_COUNT = 1_048_576;
const ROW_TAG_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"'<>]*)/g;
const VALUE_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;

export interface NamedTable {
  name: string;
  table: Table;
}

function assertContentSize(byteCount: number): void {
  if (byteCount <= IMPORT_LIMITS.byteCount) return;
  throw new Refusal('file_content_too_large', `The decompressed workbook exceeds ${IMPORT_LIMITS.byteCount} bytes`);
}

/** fflate inflates an entry into a buffer of its declared size, so an entry that understates it is cut off. */
function extractXmlFiles(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      assertContentSize(byteCount);
      return true;
    },
  });
}

/** The reader allocates every cell up to the last row and column in use, however few of them hold a value. */
function countAllocatedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', rowNumber] of xml.matchAll(VALUE_CELL_PATTERN)) {
    const columnNumber = Array.from(letters).reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    columnCount = Math.max(columnCount, columnNumber);
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  let lastRowNumber = rowCount;
  for (const [, rowNumber] of xml.matchAll(ROW_TAG_PATTERN)) lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
  return lastRowNumber <= EXCEL_ROW_COUNT ? rowCount * columnCount + lastRowNumber : Infinity;
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const files = extractXmlFiles(bytes);
    assertContentSize(sumBy(Object.values(files), (content) => countAllocatedCells(strFromU8(content))));
    // The reader takes an archive. Stored without compression, it holds exactly the bytes that were measured.
    return await readXlsxFile(zipSync(files, { level: 0 }).buffer);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('file_unreadable', 'The archive is not a readable XLSX workbook');
  }
}

function toCellText(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : toUtcDate(value.getTime());
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** The sheets that have content. */
export async function readWorkbookTables(bytes: Uint8Array): Promise<NamedTable[]> {
  // Cells can share one stored string, so their text can be far longer than the XML.
  let textLength = 0;
  const tables = (await readSheets(bytes)).map(({ sheet, data }) => {
    const table: Table = [];
    data.forEach((values, index) => {
      const cells = values.map(toCellText);
      textLength += sumBy(cells, (cell) => cell.length);
      assertContentSize(textLength);
      appendRow(table, index + 1, cells);
    });
    return { name: sheet, table };
  });
  return tables.filter(({ table }) => table.length > 0);
}
