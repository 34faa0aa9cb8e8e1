import { describeInProcessTimeZones } from '../../test/process-time-zones';
import {
  expandToWholeDays,
  getDatesInterval,
  isTimeZone,
  isWholeDays,
  toDate,
  toInstant,
  toMinuteOfDay,
} from './time-zone';

describeInProcessTimeZones('time zone conversion', () => {
  test('a date in New York runs from 04:00Z to 04:00Z in June', () => {
    expect(getDatesInterval('2027-06-07', '2027-06-07', 'America/New_York')).toEqual({
      start: Date.parse('2027-06-07T04:00Z'),
      end: Date.parse('2027-06-08T04:00Z'),
    });
  });

  test('a date whose midnight is skipped starts at 01:00', () => {
    expect(toInstant('2024-09-08', 0, 'America/Santiago')).toBe(Date.parse('2024-09-08T01:00-03:00'));
  });

  test('toInstant moves a skipped time forward', () => {
    expect(toInstant('2027-03-28', 150, 'Europe/Berlin')).toBe(Date.parse('2027-03-28T03:30+02:00'));
  });

  test('toInstant takes the first occurrence of a repeated time', () => {
    expect(toInstant('2027-10-31', 150, 'Europe/Berlin')).toBe(Date.parse('2027-10-31T02:30+02:00'));
  });

  test('toDate uses the given zone', () => {
    expect(toDate(Date.parse('2027-06-07T22:30Z'), 'Europe/Berlin')).toBe('2027-06-08');
  });

  test('toMinuteOfDay handles a 45-minute offset', () => {
    expect(toMinuteOfDay(Date.parse('2027-06-07T03:15Z'), 'Asia/Kathmandu')).toBe(540);
  });
});

test('expandToWholeDays does not include a date that starts at the end of the interval', () => {
  const interval = { start: Date.parse('2027-06-07T23:00+02:00'), end: Date.parse('2027-06-08T00:00+02:00') };

  expect(expandToWholeDays(interval, 'Europe/Berlin')).toEqual({
    start: Date.parse('2027-06-07T00:00+02:00'),
    end: Date.parse('2027-06-08T00:00+02:00'),
  });
});

test('isWholeDays is true for a date of 23 hours', () => {
  const interval = { start: Date.parse('2027-03-28T00:00+01:00'), end: Date.parse('2027-03-29T00:00+02:00') };

  expect(isWholeDays(interval, 'Europe/Berlin')).toBe(true);
});

test.each([
  ['Europe/Berlin', true],
  ['europe/berlin', false],
  ['Mars/Olympus', false],
  ['constructor', false],
])('isTimeZone(%s) is %s', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});
