import { findNextVisitSlot, getNextVisitDate, suggestTips } from './suggestions';

test.each([
  [3200, 'EUR', [300, 500]],
  [0, 'EUR', [100, 200]],
  [1000, 'EUR', [100, 200]],
  [12_000, 'EUR', [1000, 2000]],
  [3000, 'JPY', [300, 450]],
  [25_000_000, 'IDR', [2_500_000, 4_000_000]],
])('suggestTips for %i %s gives %j', (billMinor, currency, expected) => {
  expect(suggestTips(billMinor, currency)).toEqual(expected);
});

test('getNextVisitDate adds the usual interval', () => {
  expect(getNextVisitDate('2027-01-12', 21, '2027-01-12')).toBe('2027-02-02');
});

test('getNextVisitDate adds four weeks without a usual interval', () => {
  expect(getNextVisitDate('2027-01-12', null, '2027-01-12')).toBe('2027-02-09');
});

test('getNextVisitDate is tomorrow when the interval has passed', () => {
  expect(getNextVisitDate('2027-01-12', 7, '2027-03-01')).toBe('2027-03-02');
});

describe('findNextVisitSlot', () => {
  const visitStart = Date.parse('2027-03-16T11:30+01:00');

  test('keeps the wall-clock time across a clock change', () => {
    const slots = ['2027-04-06T11:30+02:00', '2027-04-06T12:30+02:00'].map(Date.parse);

    expect(findNextVisitSlot(slots, visitStart, 'Europe/Berlin')).toBe(Date.parse('2027-04-06T11:30+02:00'));
  });

  test('prefers the nearest time on the first date to the same time on a later one', () => {
    const slots = ['2027-04-06T09:00+02:00', '2027-04-06T12:15+02:00', '2027-04-07T11:30+02:00'].map(Date.parse);

    expect(findNextVisitSlot(slots, visitStart, 'Europe/Berlin')).toBe(Date.parse('2027-04-06T12:15+02:00'));
  });

  test('is null without a slot', () => {
    expect(findNextVisitSlot([], visitStart, 'Europe/Berlin')).toBeNull();
  });
});
