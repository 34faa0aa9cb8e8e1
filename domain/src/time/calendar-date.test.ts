import { describeInProcessTimeZones } from '../../test/process-time-zones';
import { addDays, countDaysBetween, dateSchema, getWeekday, getWeekStartDate, listWeekdays } from './calendar-date';

describeInProcessTimeZones('calendar arithmetic', () => {
  test('addDays reaches a leap day', () => {
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  });

  test('countDaysBetween is whole across a clock change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-29')).toBe(16);
  });

  test('getWeekday is 0 for a Sunday', () => {
    expect(getWeekday('2027-06-06')).toBe(0);
  });

  test.each([
    [1, '2027-05-31'],
    [0, '2027-06-06'],
  ])('getWeekStartDate of a Sunday with week start %i is %s', (weekStart, expected) => {
    expect(getWeekStartDate('2027-06-06', weekStart)).toBe(expected);
  });
});

test('listWeekdays reorders the weekdays without renumbering them', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test.each(['2027-02-29', '2027-6-7', '1999-12-31', '2027-06-07T00:00Z'])('dateSchema rejects %s', (text) => {
  expect(dateSchema.safeParse(text).success).toBe(false);
});
