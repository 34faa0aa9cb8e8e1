import fc from 'fast-check';
import { createWorker, parseMondayTime } from '../../test/scheduling-fixtures';
import { MINUTE_MS, toClockTime, toMinuteOfDay } from '../time';
import {
  planReassignment,
  type MovableAppointment,
  type ReassignmentChoices,
  type ReassignmentSchedule,
} from './reassignment';
import { listSlotViolations } from './slot-violations';

const TIME_ZONE = 'Europe/Berlin';
const [LENA, MARCO, YUSUF] = ['lena', 'marco', 'yusuf'].map((id) => createWorker({ id }));

function createAppointment(worker_id: string, clockTime: string, duration_min = 30): MovableAppointment {
  const start = parseMondayTime(clockTime);
  return {
    id: `${worker_id} ${clockTime}`,
    worker_id,
    date: '2027-06-07',
    start,
    end: start + duration_min * MINUTE_MS,
    status: 'confirmed',
    services: [{ service_id: 's1', name: 'Cut', price_minor: 2000, duration_min }],
  };
}

/** Lena is absent, and Marco works from 09:00 to 12:00. */
function createSchedule(fields: Partial<ReassignmentSchedule>): ReassignmentSchedule {
  return {
    timeZone: TIME_ZONE,
    now: parseMondayTime('07:00'),
    workers: [LENA, MARCO],
    absences: [{ worker_id: 'lena', start_date: '2027-06-07', end_date: '2027-06-07' }],
    timeBlocks: [],
    appointments: [],
    ...fields,
  };
}

/** The plan for Lena's appointments, each row as "outcome worker time". */
function describePlan(fields: Partial<ReassignmentSchedule>, choices?: ReassignmentChoices): string[] {
  const schedule = createSchedule(fields);
  const affected = schedule.appointments.filter((appointment) => appointment.worker_id === 'lena');
  return planReassignment(schedule, affected, choices).map(({ outcome, target }) =>
    target ? `${outcome} ${target.worker_id} ${toClockTime(toMinuteOfDay(target.start, TIME_ZONE))}` : outcome,
  );
}

test('keeps the time with another worker, between two slot steps too', () => {
  expect(describePlan({ appointments: [createAppointment('lena', '10:10')] })).toEqual(['same_time marco 10:10']);
});

test('prefers the worker with the fewest appointments', () => {
  const appointments = [createAppointment('lena', '10:00'), createAppointment('marco', '09:00')];

  expect(describePlan({ workers: [LENA, MARCO, YUSUF], appointments })).toEqual(['same_time yusuf 10:00']);
});

test('takes the later of two equally near free times', () => {
  const appointments = [createAppointment('lena', '10:00'), createAppointment('marco', '10:00')];

  expect(describePlan({ appointments })).toEqual(['new_time marco 10:30']);
});

test('gives no new time that another appointment needs to keep its own', () => {
  const appointments = ['10:00', '10:30'].map((time) => createAppointment('lena', time));

  expect(describePlan({ appointments: [...appointments, createAppointment('marco', '10:00')] })).toEqual([
    'new_time marco 09:30',
    'same_time marco 10:30',
  ]);
});

test('proposes no new time within the next 30 minutes', () => {
  const appointments = [createAppointment('lena', '10:00'), createAppointment('marco', '10:00', 90)];

  expect(describePlan({ appointments, now: parseMondayTime('09:10') })).toEqual(['new_time marco 11:30']);
});

test('moves an appointment out of a block within the day of its own worker', () => {
  const timeBlocks = [{ worker_id: null, start: parseMondayTime('10:00'), end: parseMondayTime('11:00') }];

  expect(describePlan({ absences: [], timeBlocks, appointments: [createAppointment('lena', '10:00')] })).toEqual([
    'new_time lena 09:30',
  ]);
});

test('finds no slot when no other worker offers the service', () => {
  const workers = [LENA, { ...MARCO, service_ids: ['s2'] }];

  expect(describePlan({ workers, appointments: [createAppointment('lena', '10:00')] })).toEqual(['no_slot']);
});

test('counts planned moves toward max_per_day', () => {
  const appointments = ['09:00', '10:00'].map((time) => createAppointment('lena', time));

  expect(describePlan({ workers: [LENA, { ...MARCO, max_per_day: 1 }], appointments })).toEqual([
    'same_time marco 09:00',
    'no_slot',
  ]);
});

describe('with a choice of the member', () => {
  const appointments = [createAppointment('lena', '10:00')];

  test('uses a free target', () => {
    const choices = { 'lena 10:00': { worker_id: 'marco', start: parseMondayTime('11:15') } };

    expect(describePlan({ appointments }, choices)).toEqual(['new_time marco 11:15']);
  });

  test('replaces a target that is no longer free', () => {
    const choices = { 'lena 10:00': { worker_id: 'marco', start: parseMondayTime('11:15') } };

    expect(describePlan({ appointments: [...appointments, createAppointment('marco', '11:00')] }, choices)).toEqual([
      'same_time marco 10:00',
    ]);
  });

  test('leaves the appointment as it is for null', () => {
    expect(describePlan({ appointments }, { 'lena 10:00': null })).toEqual(['kept']);
  });
});

test('every move of a plan satisfies the free slot rule once all are applied', () => {
  const startTimes = fc.subarray(['09:00', '09:30', '10:00', '10:30', '11:00', '11:30']);
  const maxPerDay = fc.option(fc.integer({ min: 1, max: 5 }));

  fc.assert(
    fc.property(fc.tuple(startTimes, startTimes, startTimes), maxPerDay, (timesByWorker, max_per_day) => {
      const workers = [LENA, { ...MARCO, max_per_day }, YUSUF];
      const appointments = workers.flatMap(({ id }, index) =>
        timesByWorker[index].map((time) => createAppointment(id, time)),
      );
      const schedule = createSchedule({ workers, appointments });
      const moved = planReassignment(schedule, appointments.slice(0, timesByWorker[0].length)).flatMap(
        ({ appointment, target }) =>
          target ? [{ ...appointment, ...target, end: target.start + 30 * MINUTE_MS }] : [],
      );

      const violations = workers.flatMap((worker) =>
        moved
          .filter((slot) => slot.worker_id === worker.id)
          .flatMap((slot) =>
            listSlotViolations({
              ...schedule,
              worker,
              slot,
              appointments: [...appointments, ...moved],
              serviceIds: ['s1'],
              excludedAppointmentId: slot.id,
            }),
          ),
      );
      expect(violations).toEqual([]);
    }),
    { seed: 20270607 },
  );
});
