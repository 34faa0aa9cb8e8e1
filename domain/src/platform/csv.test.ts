import { createCsv, unescapeCsvCell } from './csv';

test('createCsv starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    createCsv([
      ['Zoë', 3],
      ['ليلى', null],
    ]),
  ).toBe('\ufeffZoë,3\r\nليلى,\r\n');
});

test('createCsv quotes commas, quotation marks and line breaks', () => {
  expect(createCsv([['a,b', 'a"b', 'a\nb']])).toBe('\ufeff"a,b","a""b","a\nb"\r\n');
});

test.each(['=1+1', '+49151', '-2', '@name', '=first\nsecond', "'=1"])(
  'createCsv puts an apostrophe before %j',
  (cell) => {
    expect(createCsv([[cell]])).toBe(`\ufeff"'${cell}"\r\n`);
  },
);

test.each([
  ["'=1+1", '=1+1'],
  ["''=1", "'=1"],
  ["'t Hooft", "'t Hooft"],
  ['=1', '=1'],
])('unescapeCsvCell reads %j as %j', (cell, expected) => {
  expect(unescapeCsvCell(cell)).toBe(expected);
});
