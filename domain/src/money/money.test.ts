import { applyPercent, createMoneyFormatter, currencySchema, parseAmount, toDecimalText } from './money';

test.each([
  ['12.50', 'EUR', 1250],
  ['12,5', 'EUR', 1250],
  [',5', 'EUR', 50],
  ['19.99', 'EUR', 1999],
  ['1 200', 'EUR', 120_000],
  ['١٢٫٥', 'EUR', 1250],
  ['3000', 'JPY', 3000],
  ['1,250', 'KWD', 1250],
])('parseAmount reads "%s" %s as %i', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ['', 'EUR'],
  ['.', 'EUR'],
  ['-5', 'EUR'],
  ['1e3', 'EUR'],
  ['1,200', 'EUR'],
  ['1.200,50', 'EUR'],
  ['100000000', 'EUR'],
  ['30.5', 'JPY'],
])('parseAmount rejects "%s" %s', (text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});

test.each([
  [2750, 'EUR', '27.50'],
  [7500, 'JPY', '7500'],
  [1005, 'KWD', '1.005'],
])('toDecimalText writes %i %s as %s', (amountMinor, currency, expected) => {
  expect(toDecimalText(amountMinor, currency)).toBe(expected);
});

test.each([
  [5500, 'EUR', '€55'],
  [2750, 'EUR', '€27.50'],
  [7500, 'JPY', '¥7,500'],
  [1250, 'KWD', 'KWD\u00a01.250'],
])('createMoneyFormatter shows %i %s as %s', (amountMinor, currency, expected) => {
  expect(createMoneyFormatter(currency, 'en')(amountMinor)).toBe(expected);
});

test('createMoneyFormatter uses ASCII digits and separators in a locale with Arabic digits', () => {
  expect(createMoneyFormatter('EGP', 'ar-EG')(123_450)).toContain('1,234.50');
});

test('applyPercent rounds half a minor unit up', () => {
  expect(applyPercent(1005, 50)).toBe(503);
});

test.each(['eur', 'ABC', ''])('currencySchema rejects "%s"', (code) => {
  expect(currencySchema.safeParse(code).success).toBe(false);
});
