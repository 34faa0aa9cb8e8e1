import { Refusal } from '@chairday/domain';
import Papa from 'papaparse';
import { appendRow, LEADING_ROW_COUNT, type Table } from './table';
import { countTitleFields } from './table-layout';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel reads this first line as an instruction, and shows no row for it. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\n/i;
const LEADING_TEXT_LENGTH = 100_000;

/** The delimiter that reveals the most column titles, or else splits the most rows. Title rows mislead Papa's own guess. */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, LEADING_TEXT_LENGTH), { delimiter, skipEmptyLines: 'greedy' });
    const rows = data.slice(0, LEADING_ROW_COUNT);
    const splitRows = rows.filter((cells) => cells.length > 1);
    return { delimiter, titleCount: Math.max(0, ...rows.map(countTitleFields)), splitRowCount: splitRows.length };
  });
  candidates.sort(
    (first, second) => second.titleCount - first.titleCount || second.splitRowCount - first.splitRowCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** `text` has line feeds as its only line breaks. */
export function readCsvTable(text: string): Table {
  const content = text.replace(SEPARATOR_LINE_PATTERN, '');
  const table: Table = [];
  let rowNumber = 0;
  Papa.parse<string[]>(content, {
    delimiter: SEPARATOR_LINE_PATTERN.exec(text)?.[1] ?? chooseDelimiter(content),
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      // An open quote takes the following rows into its cell, so none of them can be trusted.
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new Refusal('file_unmatched_quote', `Row ${rowNumber} has an unmatched quote`, { row_number: rowNumber });
      }
      appendRow(table, rowNumber, data);
    },
  });
  return table;
}
