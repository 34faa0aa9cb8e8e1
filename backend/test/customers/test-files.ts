import { strToU8, zipSync } from 'fflate';
import { parseCustomerFile, type CustomerFile, type ParsedCustomerFile } from '../../src/customers/parse-customer-file';

export type TestSheet = (string | number | null)[][];

/** Parses text as UTF-8, or bytes as they are, for a shop in Great Britain. */
export function parseContent(
  content: string | Uint8Array,
  options: Partial<CustomerFile> = {},
): Promise<ParsedCustomerFile> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return parseCustomerFile({ fileName: 'customers', bytes, country: 'GB', ...options });
}

export function createRowsXml(rows: TestSheet): string {
  const createCell = (value: string | number, reference: string): string =>
    typeof value === 'number'
      ? `<c r="${reference}"><v>${value}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return rows
    .map((values, rowIndex) => {
      const cells = values.map((value, index) =>
        value === null ? '' : createCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');
}

/** An XLSX file. Each sheet is given as rows, or as the XML of its rows. */
export function createWorkbook(sheets: Record<string, TestSheet | string>): Uint8Array {
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(sheets);
  const sheetTags = names.map((name, index) => `<sheet name="${name}" r:id="rId${index}"/>`);
  const relationTags = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${namespace}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const sheetFiles = Object.values(sheets).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    strToU8(`<worksheet><sheetData>${typeof rows === 'string' ? rows : createRowsXml(rows)}</sheetData></worksheet>`),
  ]);
  return zipSync({
    'xl/workbook.xml': strToU8(`<workbook xmlns:r="${namespace}"><sheets>${sheetTags.join('')}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationTags.join('')}</Relationships>`),
    ...Object.fromEntries(sheetFiles),
  });
}
