import type { FreeSlotQuery, ScheduledWorker } from '../src';

/** Works on Mondays from 09:00 to 12:00, and offers the services s1 and s2. */
export function createWorker(fields: Partial<ScheduledWorker> = {}): ScheduledWorker {
  return {
    id: 'w1',
    active: true,
    max_per_day: null,
    min_notice_min: 0,
    service_ids: ['s1', 's2'],
    working_hours: [{ weekday: 1, start: '09:00', end: '12:00' }],
    ...fields,
  };
}

/** A 30-minute service on Monday 2027-06-07 in Berlin, with nothing booked. */
export function createQuery(fields: Partial<FreeSlotQuery> = {}): FreeSlotQuery {
  return {
    timeZone: 'Europe/Berlin',
    firstDate: '2027-06-07',
    dayCount: 1,
    now: Date.parse('2021-01-01T00:00Z'),
    worker: createWorker(),
    services: [{ id: 's1', duration_min: 30 }],
    absences: [],
    timeBlocks: [],
    appointments: [],
    excludedAppointmentId: null,
    ...fields,
  };
}

/** The instant of `clockTime` on Monday 2027-06-07 in Berlin. */
export function parseMondayTime(clockTime: string): number {
  return Date.parse(`2027-06-07T${clockTime}+02:00`);
}
