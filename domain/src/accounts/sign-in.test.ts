import { extractCodeDigits } from './sign-in';

test.each([
  ['482', '482'],
  ['482 193', '482193'],
  ['٤٨٢١٩٣', '482193'],
  ['For 10 minutes: 482193.', '482193'],
  ['4821937', '482193'],
])('extractCodeDigits reads "%s" as %s', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});
