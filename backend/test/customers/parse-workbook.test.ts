import { strToU8, zipSync } from 'fflate';
import { createRowsXml, createWorkbook, parseContent } from './test-files';

const ROWS = [
  ['Name', 'Mobile'],
  ['Nora Hale', 7700900201],
];

test('reads numeric phone cells', async () => {
  const { customers } = await parseContent(createWorkbook({ Clients: ROWS }));

  expect(customers).toEqual([{ name: 'Nora Hale', phone: '+447700900201', email: null, notes: '' }]);
});

test('counts title rows and empty rows in the row number', async () => {
  const workbook = createWorkbook({ Clients: [['Client report'], [], ...ROWS, [], [null, 7700900202]] });

  expect((await parseContent(workbook)).rejectedRows).toMatchObject([{ rowNumber: 6, reason: 'missing_name' }]);
});

test('reads the sheet that has column titles, and names it', async () => {
  const workbook = createWorkbook({ Cover: [['Exported on Monday']], Clients: ROWS });

  expect(await parseContent(workbook)).toMatchObject({
    customers: [{ name: 'Nora Hale' }],
    layout: { sheet_name: 'Clients' },
  });
});

test.each([
  ['more than 10 MB after decompression', ' '.repeat(11 * 1024 * 1024)],
  ['a value in the last cell of the grid', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ["a row number beyond Excel's", '<row r="999999999"></row>'],
])('refuses a workbook with %s', async (_, xml) => {
  const workbook = createWorkbook({ Clients: createRowsXml(ROWS) + xml });

  await expect(parseContent(workbook)).rejects.toMatchObject({ reason: 'file_content_too_large' });
});

test('refuses a workbook whose directory understates its size', async () => {
  const workbook = Buffer.from(createWorkbook({ Clients: createRowsXml(ROWS) + ' '.repeat(11 * 1024 * 1024) }));
  const originalSizeOffset = workbook.lastIndexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(20_000, originalSizeOffset);

  await expect(parseContent(workbook)).rejects.toMatchObject({ reason: 'file_unreadable' });
});

test.each([
  ['an archive that is not a workbook', zipSync({ 'notes.txt': strToU8('Nora') })],
  ['a truncated workbook', createWorkbook({ Clients: ROWS }).slice(0, 200)],
])('refuses %s', async (_, bytes) => {
  await expect(parseContent(bytes)).rejects.toMatchObject({ reason: 'file_unreadable' });
});
