import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX_PATTERN = /^'*[=+\-@\t\r]/;

/**
 * CSV that Excel opens as UTF-8. A text cell that would be read as a formula gets a leading apostrophe.
 * Apostrophes before such a character get one too, which makes `unescapeCsvCell` an exact inverse.
 */
export function createCsv(rows: readonly (readonly (string | number | null)[])[]): string {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      rows.map((row) => [...row]),
      { escapeFormulae: FORMULA_PREFIX_PATTERN },
    ) +
    '\r\n'
  );
}

export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX_PATTERN.test(cell) ? cell.slice(1) : cell;
}
