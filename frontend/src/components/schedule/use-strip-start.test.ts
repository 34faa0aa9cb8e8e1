import { getStripStart } from './use-strip-start';

test.each([
  ['stays for an inner day', '2027-06-10', '2027-06-07'],
  ['moves forward by one day for its last day', '2027-06-13', '2027-06-08'],
  ['moves back by one day for its first day', '2027-06-07', '2027-06-06'],
  ['starts on the day before a distant date', '2027-08-01', '2027-07-31'],
])('a strip from June 7 %s', (_title, date, expectedStart) => {
  expect(getStripStart('2027-06-07', date)).toBe(expectedStart);
});
