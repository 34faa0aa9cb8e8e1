import { hasNameField, Refusal, type ColumnMapping, type TableLayout } from '@chairday/domain';
import { parseRow, type ParsedRow } from './parse-row';
import type { Table } from './table';
import { describeColumns, recognizeColumns, splitTable } from './table-layout';

interface TableOptions {
  country: string;
  mapping: ColumnMapping | null;
  sheetName: string | null;
}

/** Refuses with the layout in `details.layout` when no column holds names, so that the user can choose one. */
export function parseTable(table: Table, options: TableOptions): { rows: ParsedRow[]; layout: TableLayout } {
  const { country, sheetName } = options;
  const sections = splitTable(table, country, options.mapping?.has_header);
  const mapping = options.mapping ?? recognizeColumns(sections, country);
  const layout = { mapping, columns: describeColumns(sections), sheet_name: sheetName };
  if (sections.body.length > 0 && !hasNameField(mapping.fields)) {
    throw new Refusal('file_name_column_missing', 'No column is recognised as holding names', { layout });
  }

  const headerLength = sections.header?.cells.length ?? Infinity;
  const rows = sections.body.map(({ rowNumber, cells }): ParsedRow => {
    // An unquoted delimiter in a value has shifted the cells after it.
    if (cells.slice(headerLength).some((cell) => cell !== '')) return { rowNumber, cells, result: 'extra_cells' };
    const result = parseRow(
      (field) => cells.filter((cell, index) => mapping.fields[index] === field && cell !== ''),
      country,
    );
    return { rowNumber, cells, result };
  });
  return { rows, layout };
}
