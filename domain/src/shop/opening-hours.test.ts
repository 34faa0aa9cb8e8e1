import { getOpeningState, listOpenWeekdayRuns } from './opening-hours';

function getMondayInstant(clockTime: string): number {
  return Date.parse(`2026-03-02T${clockTime}+01:00`);
}

const shop = {
  timezone: 'Europe/Berlin',
  opening_hours: [
    { weekday: 1, start: '09:00', end: '12:00' },
    { weekday: 1, start: '14:00', end: '19:00' },
  ],
};

test.each([
  ['08:59', { kind: 'opens_later', at: getMondayInstant('09:00') }],
  ['09:00', { kind: 'open', until: getMondayInstant('12:00') }],
  ['12:00', { kind: 'opens_later', at: getMondayInstant('14:00') }],
  ['19:00', { kind: 'closed' }],
])('getOpeningState at %s', (clockTime, expected) => {
  expect(getOpeningState(shop, getMondayInstant(clockTime))).toEqual(expected);
});

test.each([
  [[1, 2, 3, 4, 5, 6], 1, [{ first: 1, last: 6 }]],
  [[0, 1, 2, 3, 6], 6, [{ first: 6, last: 3 }]],
  [
    [1, 3, 4],
    0,
    [
      { first: 1, last: 1 },
      { first: 3, last: 4 },
    ],
  ],
  [[], 1, []],
])('listOpenWeekdayRuns groups the weekdays %j from week start %d', (weekdays, weekStart, expected) => {
  const hours = weekdays.map((weekday) => ({ weekday, start: '09:00', end: '18:00' }));

  expect(listOpenWeekdayRuns(hours, weekStart)).toEqual(expected);
});
