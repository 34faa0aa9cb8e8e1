import { applyOpeningHoursChange, replaceWeekdayRanges, splitRange } from './weekly-hours';
import { workingHoursSchema, type WorkingRange } from './working-hours';

function createHours(weekday: number, ...ranges: string[]): WorkingRange[] {
  return ranges.map((range) => ({ weekday, start: range.slice(0, 5), end: range.slice(6) }));
}

const MONDAY = createHours(1, '09:00-17:00');
const TUESDAY = createHours(2, '09:00-17:00');

describe('workingHoursSchema', () => {
  test('accepts two ranges and 24:00 as an end', () => {
    expect(workingHoursSchema.safeParse(createHours(1, '09:00-12:00', '18:00-24:00')).success).toBe(true);
  });

  test.each([
    ['an end before the start', createHours(1, '17:00-09:00')],
    ['overlapping ranges', createHours(1, '09:00-13:00', '12:00-17:00')],
    ['three ranges on a day', createHours(1, '08:00-09:00', '10:00-11:00', '12:00-13:00')],
    ['a time between two steps', createHours(1, '09:10-17:00')],
    ['weekday 7', createHours(7, '09:00-17:00')],
  ])('rejects %s', (_title, hours) => {
    expect(workingHoursSchema.safeParse(hours).success).toBe(false);
  });
});

describe('replaceWeekdayRanges', () => {
  test('changes only the given weekday', () => {
    expect(replaceWeekdayRanges([...MONDAY, ...TUESDAY], [2], [{ start: '10:00', end: '14:00' }])).toEqual([
      { weekday: 1, start: '09:00', end: '17:00' },
      { weekday: 2, start: '10:00', end: '14:00' },
    ]);
  });

  test('copies ranges to several weekdays, with Sunday as weekday 0', () => {
    expect(replaceWeekdayRanges([], [6, 0], [{ start: '10:00', end: '14:00' }])).toEqual([
      { weekday: 0, start: '10:00', end: '14:00' },
      { weekday: 6, start: '10:00', end: '14:00' },
    ]);
  });
});

test.each([
  ['09:00', '18:00', ['09:00-13:00', '14:00-18:00']],
  ['09:15', '12:15', ['09:15-10:00', '11:00-12:15']],
  ['09:00', '10:00', ['09:00-10:00', '11:00-12:00']],
  ['22:00', '24:00', ['20:00-21:00', '22:00-24:00']],
])('splitRange of %s-%s', (start, end, expected) => {
  expect(splitRange({ start, end }).map((range) => `${range.start}-${range.end}`)).toEqual(expected);
});

describe('applyOpeningHoursChange', () => {
  test('gives the new hours to a worker who had the opening hours', () => {
    const after = createHours(1, '08:00-20:00');

    expect(applyOpeningHoursChange(MONDAY, MONDAY, after)).toEqual([{ weekday: 1, start: '08:00', end: '20:00' }]);
  });

  test('clips the hours of any other worker to the new opening hours', () => {
    const workerHours = createHours(1, '11:00-17:00');

    expect(applyOpeningHoursChange(workerHours, MONDAY, createHours(1, '08:00-15:00'))).toEqual([
      { weekday: 1, start: '11:00', end: '15:00' },
    ]);
  });

  test('keeps a day off', () => {
    expect(applyOpeningHoursChange([], MONDAY, createHours(1, '08:00-20:00'))).toEqual([]);
  });

  test('keeps the hours of a weekday that did not change, even outside the opening hours', () => {
    const workerHours = [...MONDAY, ...createHours(2, '07:00-21:00')];

    expect(applyOpeningHoursChange(workerHours, [...MONDAY, ...TUESDAY], TUESDAY)).toEqual([
      { weekday: 2, start: '07:00', end: '21:00' },
    ]);
  });
});
