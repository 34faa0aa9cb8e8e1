import { formatPhone, normalizePhone, phoneSchema } from './phone';

test.each([
  ['0151 00000142', 'DE', '+4915100000142'],
  ['+49 (0)151 000-00142', 'DE', '+4915100000142'],
  ['0049 151 00000142', 'DE', '+4915100000142'],
  ['4915100000142', 'DE', '+4915100000142'],
  ['0049 151 00000142', 'US', '+4915100000142'],
  ['(+33) 6 39 98 01 02', 'DE', '+33639980102'],
  ['06.39.98.01.02', 'FR', '+33639980102'],
  ['(202) 555-0143', 'US', '+12025550143'],
  ['7700900101', 'GB', '+447700900101'],
  ['(506) 555-0143', 'CA', '+15065550143'],
  ['01534 456789', 'JE', '+441534456789'],
  ['٢٢ ١٢ ٣٤ ٥٦', 'MR', '+22222123456'],
  ['\u202a+44 7700\u00a0900101\u202c', 'FR', '+447700900101'],
])('normalizePhone reads %s in %s as %s', (text, country, expected) => {
  expect(normalizePhone(text, country)).toBe(expected);
});

test.each(['', '12', 'call me', '202 555 01', '202 555 0143 999'])('normalizePhone returns null for "%s"', (text) => {
  expect(normalizePhone(text, 'US')).toBeNull();
});

test('normalizePhone returns null for a national number of an unknown country', () => {
  expect(normalizePhone('0151 00000142', 'ZZ')).toBeNull();
});

test('phoneSchema rejects a number that is not in E.164 form', () => {
  expect(phoneSchema.safeParse('+49 151 00000142').success).toBe(false);
});

test('formatPhone groups the digits', () => {
  expect(formatPhone('+33639980102')).toBe('+33 6 39 98 01 02');
});
