import * as z from 'zod';
import {
  createAmountInputSchema,
  createNumberInputSchema,
  createOptionalInputSchema,
  createPhoneInputSchema,
} from './input-schemas';

test('the phone input outputs E.164', () => {
  expect(createPhoneInputSchema('DE').parse(' 0151 00000142 ')).toBe('+4915100000142');
});

test('the amount input outputs minor units for a decimal comma', () => {
  expect(createAmountInputSchema('EUR').parse('12,5')).toBe(1250);
});

test.each([
  ['7,5', 7.5],
  ['٤٥', 45],
])('the number input reads "%s" as %d', (text, expected) => {
  expect(createNumberInputSchema(z.number()).parse(text)).toBe(expected);
});

test.each([
  ['invalid_phone', createPhoneInputSchema('FR'), '06 39'],
  ['invalid_amount', createAmountInputSchema('EUR'), '1,200'],
  ['invalid_number', createNumberInputSchema(z.number()), '-3'],
])('unreadable text has the reason %s', (reason, schema, text) => {
  expect(schema.safeParse(text).error?.issues).toMatchObject([{ params: { reason } }]);
});

test('blank text in a required input has one issue, too_small', () => {
  expect(createPhoneInputSchema('DE').safeParse('  ').error?.issues).toMatchObject([{ code: 'too_small' }]);
});

test("the number input applies the request's own limits", () => {
  expect(createNumberInputSchema(z.int().max(480)).safeParse('500').error?.issues).toMatchObject([{ code: 'too_big' }]);
});

test('an optional input outputs null for blank text', () => {
  expect(createOptionalInputSchema(createPhoneInputSchema('DE')).parse('  ')).toBeNull();
});

test('an optional input validates other text', () => {
  expect(createOptionalInputSchema(createPhoneInputSchema('DE')).safeParse('x').success).toBe(false);
});
