import { findReminderTime } from './reminder-time';

function findTime(
  reminder_hours: number | null,
  start: string,
  { now = '2027-06-01T12:00+02:00', isMoved = false } = {},
) {
  const shop = { reminder_hours, timezone: 'Europe/Berlin' };
  return findReminderTime(shop, { start: Date.parse(start), isMoved }, Date.parse(now));
}

test.each([
  ['a daytime lead time', 24, '2027-06-07T10:00+02:00', '2027-06-06T10:00+02:00'],
  ['the first minute of the day', 24, '2027-06-07T08:00+02:00', '2027-06-06T08:00+02:00'],
  ['an early time, moved to 08:00', 24, '2027-06-07T06:30+02:00', '2027-06-06T08:00+02:00'],
  ['a late time, moved to the next morning', 24, '2027-06-07T21:00+02:00', '2027-06-07T08:00+02:00'],
  ['a morning one hour before the start', 2, '2027-06-07T09:00+02:00', '2027-06-07T08:00+02:00'],
  ['a morning too close to the start', 2, '2027-06-07T08:45+02:00', '2027-06-06T20:00+02:00'],
  ['a start at night', 1, '2027-06-07T23:00+02:00', '2027-06-07T20:00+02:00'],
  ['a night with a daylight saving change', 12, '2027-10-31T14:00+01:00', '2027-10-31T08:00+01:00'],
])('findReminderTime handles %s', (_title, hours, start, expected) => {
  expect(findTime(hours, start)).toBe(Date.parse(expected));
});

test('findReminderTime returns null when reminder_hours is null', () => {
  expect(findTime(null, '2027-06-07T10:00+02:00')).toBeNull();
});

test('findReminderTime returns null for a booking made within the lead time', () => {
  expect(findTime(24, '2027-06-07T14:00+02:00', { now: '2027-06-06T16:00+02:00' })).toBeNull();
});

test('findReminderTime returns 2 hours before the start for a move within the lead time', () => {
  const time = findTime(24, '2027-06-07T14:00+02:00', { now: '2027-06-06T16:00+02:00', isMoved: true });

  expect(time).toBe(Date.parse('2027-06-07T12:00+02:00'));
});
