import { parseMondayTime } from '../../test/scheduling-fixtures';
import { findAffectedStarts, isAffectedByChange, type AvailabilityChange } from './availability-change';

const TIME_ZONE = 'Europe/Berlin';
const APPOINTMENT = {
  worker_id: 'w1',
  date: '2027-06-07',
  start: parseMondayTime('16:00'),
  end: parseMondayTime('16:30'),
};

function createAbsence(worker_id: string, end_date: string): AvailabilityChange {
  return { kind: 'absence', absence: { id: 'b1', worker_id, start_date: '2027-06-01', end_date, note: '' } };
}

function createBlock(worker_id: string | null, startTime: string): AvailabilityChange {
  const period = { start: parseMondayTime(startTime), end: parseMondayTime('18:00') };
  return { kind: 'time_block', block: { id: 'b1', worker_id, reason: '', ...period } };
}

function createHoursChange(endBefore: string, endAfter: string): AvailabilityChange {
  const [before, after] = [endBefore, endAfter].map((end) => [{ weekday: 1, start: '09:00', end }]);
  return { kind: 'hours', changes: [{ workerId: 'w1', before, after }] };
}

test.each<[string, boolean, AvailabilityChange]>([
  ['an absence that ends on its date', true, createAbsence('w1', '2027-06-07')],
  ['an absence that ends the day before', false, createAbsence('w1', '2027-06-06')],
  ['an absence of another worker', false, createAbsence('w2', '2027-06-07')],
  ['an overlapping block for all workers', true, createBlock(null, '16:15')],
  ['a block that starts at its end', false, createBlock('w1', '16:30')],
  ['hours that now end during it', true, createHoursChange('17:00', '16:15')],
  ['hours that now end with it', false, createHoursChange('17:00', '16:30')],
  ['hours that it was already outside of', false, createHoursChange('15:00', '14:00')],
  ['the deactivation of its worker', true, { kind: 'deactivation', workerId: 'w1' }],
])('isAffectedByChange for %s is %s', (_title, expected, change) => {
  expect(isAffectedByChange(APPOINTMENT, change, TIME_ZONE)).toBe(expected);
});

test('findAffectedStarts includes starts before a block on its first date', () => {
  expect(findAffectedStarts(createBlock('w1', '16:15'), TIME_ZONE)).toEqual({
    start: Date.parse('2027-06-07T00:00+02:00'),
    end: Date.parse('2027-06-07T18:00+02:00'),
  });
});
