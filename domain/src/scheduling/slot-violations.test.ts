import { createQuery, createWorker, parseMondayTime } from '../../test/scheduling-fixtures';
import { listSlotViolations, type SlotCheck, type SlotViolation } from './slot-violations';

function createSlot(start: string, end: string) {
  return { start: parseMondayTime(start), end: parseMondayTime(end) };
}

const OVERLAPPING = createSlot('10:15', '10:45');

test.each<[string, Partial<SlotCheck>, SlotViolation[]]>([
  ['a free slot', {}, []],
  ['a start between two slot steps', { slot: createSlot('10:07', '10:37') }, []],
  ['an end after the hours', { slot: createSlot('11:45', '12:15') }, ['outside_hours']],
  [
    'an end after midnight',
    { slot: { start: parseMondayTime('23:45'), end: Date.parse('2027-06-08T00:15+02:00') } },
    ['past_midnight', 'outside_hours'],
  ],
  ['an absence', { absences: [{ worker_id: 'w1', start_date: '2027-06-07', end_date: '2027-06-07' }] }, ['absence']],
  ['a block for all workers', { timeBlocks: [{ worker_id: null, ...OVERLAPPING }] }, ['time_block']],
  ['an overlap', { appointments: [{ id: 'a1', worker_id: 'w1', status: 'pending', ...OVERLAPPING }] }, ['slot_taken']],
  [
    'too little notice',
    { now: parseMondayTime('09:31'), worker: createWorker({ min_notice_min: 30 }) },
    ['min_notice'],
  ],
  [
    'a full day',
    {
      worker: createWorker({ max_per_day: 1 }),
      appointments: [{ id: 'a1', worker_id: 'w1', status: 'no_show', ...OVERLAPPING }],
    },
    ['max_per_day'],
  ],
  ['an inactive worker', { worker: createWorker({ active: false }) }, ['worker_inactive']],
  ['a service that the worker lacks', { serviceIds: ['s1', 's3'] }, ['service_not_assigned']],
])('listSlotViolations for %s', (_title, fields, expected) => {
  const check = { ...createQuery(), slot: createSlot('10:00', '10:30'), serviceIds: ['s1'], ...fields };

  expect(listSlotViolations(check)).toEqual(expected);
});
