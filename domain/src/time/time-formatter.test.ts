import { describeInProcessTimeZones } from '../../test/process-time-zones';
import { createTimeFormatter } from './time-formatter';

describeInProcessTimeZones('createTimeFormatter', () => {
  const createFormatter = () => createTimeFormatter({ locale: 'en-GB', timeZone: 'America/New_York' });

  test('formats an instant in the given zone', () => {
    expect(createFormatter().formatTime(Date.parse('2027-06-07T13:30Z'))).toBe('09:30');
  });

  test.each([
    ['en-US', 'h23', 15, '00:15'],
    ['en-GB', 'h12', 13 * 60 + 5, '1:05 pm'],
  ] as const)('formats a time for %s on the %s clock', (locale, hourCycle, minuteOfDay, expected) => {
    const { formatMinuteOfDay } = createTimeFormatter({ locale, hourCycle, timeZone: 'UTC' });
    expect(formatMinuteOfDay(minuteOfDay).replace(/\s/g, ' ')).toBe(expected);
  });

  test('formats a date without shifting it', () => {
    expect(createFormatter().formatDate('2027-06-07', 'short')).toBe('7 Jun');
  });

  test('names weekday 0 Sunday', () => {
    expect(createFormatter().formatWeekday(0, 'weekday')).toBe('Sunday');
  });
});
