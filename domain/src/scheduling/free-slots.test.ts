import { describeInProcessTimeZones } from '../../test/process-time-zones';
import { createQuery, createWorker } from '../../test/scheduling-fixtures';
import { findFreeSlots, type FreeSlotQuery } from './free-slots';

function parseStarts(date: string, utcOffset: string, clockTimes: string): number[] {
  return clockTimes.split(' ').map((clockTime) => Date.parse(`${date}T${clockTime}${utcOffset}`));
}

const CASES: { title: string; query: Partial<FreeSlotQuery>; expected: number[] }[] = [
  {
    title: 'Monday hours give no slot on Sunday',
    query: {
      firstDate: '2027-06-06',
      dayCount: 2,
      worker: createWorker({ working_hours: [{ weekday: 1, start: '09:00', end: '17:00' }] }),
    },
    expected: [
      ...parseStarts('2027-06-07', '+02:00', '09:00 09:15 09:30 09:45 10:00 10:15 10:30 10:45 11:00 11:15 11:30'),
      ...parseStarts('2027-06-07', '+02:00', '11:45 12:00 12:15 12:30 12:45 13:00 13:15 13:30 13:45 14:00 14:15'),
      ...parseStarts('2027-06-07', '+02:00', '14:30 14:45 15:00 15:15 15:30 15:45 16:00 16:15 16:30'),
    ],
  },
  {
    title: 'a block for the worker removes overlapping slots',
    query: {
      worker: createWorker({ working_hours: [{ weekday: 1, start: '11:00', end: '14:00' }] }),
      timeBlocks: [
        { worker_id: 'w1', start: Date.parse('2027-06-07T12:00+02:00'), end: Date.parse('2027-06-07T13:00+02:00') },
      ],
    },
    expected: parseStarts('2027-06-07', '+02:00', '11:00 11:15 11:30 13:00 13:15 13:30'),
  },
  {
    title: 'a block for all workers can start on an earlier date',
    query: {
      timeBlocks: [
        { worker_id: null, start: Date.parse('2027-06-05T18:00+02:00'), end: Date.parse('2027-06-07T10:30+02:00') },
      ],
    },
    expected: parseStarts('2027-06-07', '+02:00', '10:30 10:45 11:00 11:15 11:30'),
  },
  {
    title: 'the summed duration does not extend into a break',
    query: {
      worker: createWorker({
        working_hours: [
          { weekday: 1, start: '11:00', end: '13:00' },
          { weekday: 1, start: '14:00', end: '15:30' },
        ],
      }),
      services: [
        { id: 's1', duration_min: 45 },
        { id: 's2', duration_min: 15 },
      ],
    },
    expected: parseStarts('2027-06-07', '+02:00', '11:00 11:15 11:30 11:45 12:00 14:00 14:15 14:30'),
  },
  {
    title: '24:00 is a valid end',
    query: {
      worker: createWorker({ working_hours: [{ weekday: 1, start: '22:00', end: '24:00' }] }),
      services: [{ id: 's1', duration_min: 60 }],
    },
    expected: parseStarts('2027-06-07', '+02:00', '22:00 22:15 22:30 22:45 23:00'),
  },
  {
    title: 'only pending and confirmed appointments occupy time',
    query: {
      appointments: [
        {
          id: 'a1',
          worker_id: 'w1',
          start: Date.parse('2027-06-07T09:00+02:00'),
          end: Date.parse('2027-06-07T09:30+02:00'),
          status: 'cancelled',
        },
        {
          id: 'a2',
          worker_id: 'w1',
          start: Date.parse('2027-06-07T09:30+02:00'),
          end: Date.parse('2027-06-07T10:00+02:00'),
          status: 'no_show',
        },
        {
          id: 'a3',
          worker_id: 'w1',
          start: Date.parse('2027-06-07T10:30+02:00'),
          end: Date.parse('2027-06-07T11:00+02:00'),
          status: 'pending',
        },
        {
          id: 'a4',
          worker_id: 'w2',
          start: Date.parse('2027-06-07T11:00+02:00'),
          end: Date.parse('2027-06-07T12:00+02:00'),
          status: 'confirmed',
        },
      ],
    },
    expected: parseStarts('2027-06-07', '+02:00', '09:00 09:15 09:30 09:45 10:00 11:00 11:15 11:30'),
  },
  {
    title: 'a moved appointment does not conflict with itself',
    query: {
      worker: createWorker({ max_per_day: 1 }),
      services: [{ id: 's1', duration_min: 60 }],
      appointments: [
        {
          id: 'a1',
          worker_id: 'w1',
          start: Date.parse('2027-06-07T10:00+02:00'),
          end: Date.parse('2027-06-07T11:00+02:00'),
          status: 'confirmed',
        },
      ],
      excludedAppointmentId: 'a1',
    },
    expected: parseStarts('2027-06-07', '+02:00', '09:00 09:15 09:30 09:45 10:00 10:15 10:30 10:45 11:00'),
  },
  {
    title: 'max_per_day counts completed appointments',
    query: {
      worker: createWorker({ max_per_day: 1 }),
      appointments: [
        {
          id: 'a1',
          worker_id: 'w1',
          start: Date.parse('2027-06-07T09:00+02:00'),
          end: Date.parse('2027-06-07T09:30+02:00'),
          status: 'completed',
        },
      ],
    },
    expected: [],
  },
  {
    title: 'minimum notice at a negative UTC offset',
    query: {
      timeZone: 'America/Chicago',
      now: Date.parse('2027-06-07T10:00-05:00'),
      worker: createWorker({ min_notice_min: 30 }),
    },
    expected: parseStarts('2027-06-07', '-05:00', '10:30 10:45 11:00 11:15 11:30'),
  },
  {
    title: 'the worker lacks one chosen service',
    query: {
      worker: createWorker({ service_ids: ['s1'] }),
      services: [
        { id: 's1', duration_min: 30 },
        { id: 's2', duration_min: 15 },
      ],
    },
    expected: [],
  },
  {
    title: 'an inactive worker has no slots',
    query: { worker: createWorker({ active: false }) },
    expected: [],
  },
  {
    title: 'afternoon hours on the day daylight saving starts',
    query: {
      timeZone: 'America/New_York',
      firstDate: '2027-03-14',
      worker: createWorker({ working_hours: [{ weekday: 0, start: '14:00', end: '16:00' }] }),
    },
    expected: parseStarts('2027-03-14', '-04:00', '14:00 14:15 14:30 14:45 15:00 15:15 15:30'),
  },
  {
    title: 'a range that contains the transition',
    query: {
      firstDate: '2027-03-28',
      worker: createWorker({ working_hours: [{ weekday: 0, start: '01:00', end: '04:00' }] }),
    },
    expected: [
      ...parseStarts('2027-03-28', '+01:00', '01:00 01:15 01:30 01:45'),
      ...parseStarts('2027-03-28', '+02:00', '03:00 03:15 03:30'),
    ],
  },
  {
    title: 'a 45-minute UTC offset',
    query: {
      timeZone: 'Asia/Kathmandu',
      worker: createWorker({ working_hours: [{ weekday: 1, start: '09:00', end: '10:30' }] }),
    },
    expected: parseStarts('2027-06-07', '+05:45', '09:00 09:15 09:30 09:45 10:00'),
  },
  {
    title: 'an absence includes its end date',
    query: { absences: [{ worker_id: 'w1', start_date: '2027-06-01', end_date: '2027-06-07' }] },
    expected: [],
  },
  {
    title: 'a range in the repeated hour starts at its first occurrence',
    query: {
      firstDate: '2027-10-31',
      worker: createWorker({ working_hours: [{ weekday: 0, start: '02:30', end: '03:00' }] }),
      services: [{ id: 's1', duration_min: 60 }],
    },
    expected: [...parseStarts('2027-10-31', '+02:00', '02:30 02:45'), ...parseStarts('2027-10-31', '+01:00', '02:00')],
  },
];

describeInProcessTimeZones('findFreeSlots', () => {
  test.each(CASES)('$title', ({ query, expected }) => {
    expect(findFreeSlots(createQuery(query))).toEqual(expected);
  });
});
