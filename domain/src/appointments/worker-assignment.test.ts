import type { ScheduledWorker } from '../scheduling/worker-days';
import { previewSeries } from './series-preview';
import type { AppointmentStatus } from './status';
import { findTeamSlots } from './team-slots';
import { assignWorker, listWalkInOptions, type AssignmentQuery } from './worker-assignment';

const MONDAY = '2027-06-07';
const CUT = { id: 'cut', service_id: 'cut', duration_min: 30 };

function getInstant(clockTime: string, date = MONDAY): number {
  return Date.parse(`${date}T${clockTime}Z`);
}

function createWorker(id: string, fields: Partial<ScheduledWorker> = {}): ScheduledWorker {
  const working_hours = [{ weekday: 1, start: '09:00', end: '17:00' }];
  return { id, active: true, max_per_day: null, min_notice_min: 0, service_ids: ['cut'], working_hours, ...fields };
}

function createBooking(worker_id: string, start: string, end: string, status: AppointmentStatus = 'confirmed') {
  return {
    id: `${worker_id}-${start}`,
    worker_id,
    start: getInstant(start),
    end: getInstant(end),
    status,
    services: [CUT],
  };
}

function createQuery(fields: Partial<AssignmentQuery> = {}): AssignmentQuery {
  return {
    timeZone: 'UTC',
    now: getInstant('08:00'),
    workers: [createWorker('marco'), createWorker('lena')],
    services: [CUT],
    appointments: [],
    timeBlocks: [],
    absences: [],
    before: null,
    excludedAppointmentId: null,
    ...fields,
  };
}

describe('findTeamSlots', () => {
  const findSlots = (fields: Partial<AssignmentQuery>) =>
    findTeamSlots({ ...createQuery(fields), services: [CUT], firstDate: MONDAY, dayCount: 1 });

  test('merges the slots of all workers into ascending, distinct starts', () => {
    const workers = [
      createWorker('marco', { working_hours: [{ weekday: 1, start: '09:15', end: '10:00' }] }),
      createWorker('lena', { working_hours: [{ weekday: 1, start: '09:00', end: '09:45' }] }),
    ];

    expect(findSlots({ workers })).toEqual([
      { start: getInstant('09:00'), workerId: 'lena' },
      { start: getInstant('09:15'), workerId: 'marco' },
      { start: getInstant('09:30'), workerId: 'marco' },
    ]);
  });

  test('gives a start to the worker with the least booked time that day', () => {
    const appointments = [createBooking('marco', '14:00', '15:00'), createBooking('lena', '14:00', '14:30')];

    expect(findSlots({ appointments })[0].workerId).toBe('lena');
  });

  test('does not count a cancelled appointment as booked time', () => {
    expect(findSlots({ appointments: [createBooking('marco', '14:00', '15:00', 'cancelled')] })[0].workerId).toBe(
      'marco',
    );
  });
});

describe('assignWorker', () => {
  test('prefers a worker who needs an override to one with an overlap', () => {
    const query = createQuery({
      appointments: [createBooking('marco', '10:00', '10:30')],
      absences: [{ worker_id: 'lena', start_date: MONDAY, end_date: MONDAY }],
    });

    expect(assignWorker(query, getInstant('10:00'))).toMatchObject({ workerId: 'lena', violations: ['absence'] });
  });

  test('reports outside_hours when an added service ends after closing', () => {
    const before = createBooking('marco', '16:30', '17:00');
    const services = [CUT, { service_id: 'colour', duration_min: 45 }];
    const workers = [createWorker('marco', { service_ids: ['cut', 'colour'] })];

    expect(assignWorker(createQuery({ workers, services, before }), before.start)?.violations).toEqual([
      'outside_hours',
    ]);
  });

  test('checks nothing for an appointment that keeps its worker, start and services', () => {
    const before = createBooking('marco', '18:00', '18:30');

    expect(assignWorker(createQuery({ before }), before.start)).toMatchObject({ workerId: 'marco', violations: [] });
  });
});

describe('listWalkInOptions', () => {
  const now = getInstant('11:18');

  test('puts a free worker first, and a busy one at the end of their appointment', () => {
    expect(listWalkInOptions(createQuery({ now, appointments: [createBooking('marco', '11:00', '11:45')] }))).toEqual([
      { workerId: 'lena', start: now, violations: [] },
      { workerId: 'marco', start: getInstant('11:45'), violations: [] },
    ]);
  });

  test('skips a gap that is shorter than the services', () => {
    const appointments = [createBooking('marco', '11:30', '12:00'), createBooking('marco', '12:15', '13:00')];

    expect(listWalkInOptions(createQuery({ now, appointments }))[1].start).toBe(getInstant('13:00'));
  });

  test('ignores the minimum notice', () => {
    const workers = [createWorker('marco', { min_notice_min: 120 })];

    expect(listWalkInOptions(createQuery({ now, workers }))).toEqual([
      { workerId: 'marco', start: now, violations: [] },
    ]);
  });

  test('lists a blocked worker last, with the rule to override', () => {
    const timeBlocks = [{ worker_id: 'marco', start: getInstant('11:00'), end: getInstant('12:00') }];

    expect(listWalkInOptions(createQuery({ now, timeBlocks }))[1]).toEqual({
      workerId: 'marco',
      start: now,
      violations: ['time_block'],
    });
  });

  test('leaves out a worker who is not assigned the services', () => {
    expect(listWalkInOptions(createQuery({ now, workers: [createWorker('marco', { service_ids: [] })] }))).toEqual([]);
  });
});

test('previewSeries applies an absence override to the first occurrence only', () => {
  const absences = [{ worker_id: 'marco', start_date: MONDAY, end_date: '2027-06-14' }];
  const starts = [MONDAY, '2027-06-14', '2027-06-21'].map((date) => getInstant('10:00', date));

  const preview = previewSeries(createQuery({ workers: [createWorker('marco')], absences }), starts, ['absence']);

  expect(preview.map(({ violation }) => violation)).toEqual([null, 'absence', null]);
});
