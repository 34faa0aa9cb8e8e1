import { clampEarningsRange } from './earnings';
import { getPeriod, getPreviousPeriod } from './period';

test.each([
  ['day', '2027-06-09', 1, '2027-06-09', '2027-06-09'],
  ['week', '2027-06-13', 1, '2027-06-07', '2027-06-13'],
  ['week', '2027-06-13', 0, '2027-06-13', '2027-06-19'],
  ['month', '2027-01-31', 1, '2027-01-01', '2027-01-31'],
  ['month', '2028-02-10', 1, '2028-02-01', '2028-02-29'],
] as const)('the %s of %s with week start %i is %s to %s', (unit, date, weekStart, firstDate, lastDate) => {
  expect(getPeriod(unit, date, weekStart)).toEqual({ unit, firstDate, lastDate });
});

test.each([
  ['day', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['week', '2027-06-09', '2027-05-29', '2027-06-04'],
  ['month', '2027-03-31', '2027-02-01', '2027-02-28'],
] as const)('with weeks from Saturday, the %s before that of %s is %s to %s', (unit, date, firstDate, lastDate) => {
  expect(getPreviousPeriod(getPeriod(unit, date, 6))).toEqual({ unit, firstDate, lastDate });
});

test.each([
  ['2027-12-31', '2028-01-01'],
  ['2028-12-31', '2028-12-31'],
  ['2029-01-01', '2028-12-31'],
])('clampEarningsRange from 2028-01-01 to %s ends on %s', (lastDate, expected) => {
  expect(clampEarningsRange({ firstDate: '2028-01-01', lastDate }).lastDate).toBe(expected);
});
