import { nameSchema } from './field-schemas';

test('nameSchema replaces a lone surrogate and keeps a whole emoji', () => {
  expect(nameSchema.parse('Ana 💈 \ud83d')).toBe('Ana 💈 \ufffd');
});
