import {
  createSampleAppointment,
  createSampleWorker,
  getSampleInstant,
  SAMPLE_DATE,
} from '../../../test/support/sample-documents';
import type { ScheduleData } from '../../api/availability';
import {
  assignLanes,
  createDayLayout,
  findFirstMatch,
  getOpeningMinute,
  type DayLayout,
  type DayView,
} from './day-layout';

function createLayout(data: Partial<ScheduleData> = {}, view: Partial<DayView> = {}): DayLayout {
  return createDayLayout(
    { workers: [createSampleWorker()], appointments: [], timeBlocks: [], absences: [], ...data },
    { date: SAMPLE_DATE, timeZone: 'UTC', workerId: null, statusFilter: 'standard', ...view },
  );
}

describe('assignLanes', () => {
  test('gives adjacent items the whole width', () => {
    const items = assignLanes([
      { start: 600, end: 630 },
      { start: 630, end: 660 },
    ]);

    expect(items.map(({ laneCount }) => laneCount)).toEqual([1, 1]);
  });

  test('puts overlapping items side by side and reuses a lane that has ended', () => {
    const items = assignLanes([
      { start: 640, end: 700 },
      { start: 600, end: 630 },
      { start: 615, end: 660 },
    ]);

    expect(items).toEqual([
      { start: 600, end: 630, laneIndex: 0, laneCount: 2 },
      { start: 615, end: 660, laneIndex: 1, laneCount: 2 },
      { start: 640, end: 700, laneIndex: 0, laneCount: 2 },
    ]);
  });
});

describe('createDayLayout', () => {
  test('spans 06:00 to 23:00 by default', () => {
    expect(createLayout().range).toEqual({ start: 360, end: 1380 });
  });

  test('extends to the whole hours that contain an early appointment and late working hours', () => {
    const workers = [createSampleWorker({ working_hours: [{ weekday: 1, start: '18:00', end: '24:00' }] })];
    const appointments = [createSampleAppointment({ start: getSampleInstant('05:30') })];

    expect(createLayout({ workers, appointments }).range).toEqual({ start: 300, end: 1440 });
  });

  test('places a card by the wall clock on the day of a daylight saving change', () => {
    const appointments = [createSampleAppointment({ date: '2027-03-28', start: Date.parse('2027-03-28T08:00:00Z') })];

    const layout = createLayout({ appointments }, { date: '2027-03-28', timeZone: 'Europe/Berlin' });

    expect(layout.columns[0]?.cards).toMatchObject([{ start: 600, end: 630 }]);
  });

  test('draws a 5-minute appointment one row high', () => {
    const appointments = [createSampleAppointment({ end: getSampleInstant('10:05') })];

    expect(createLayout({ appointments }).columns[0]?.cards).toMatchObject([{ start: 600, end: 615 }]);
  });

  test.each([
    ['standard', ['confirmed']],
    ['cancelled', ['cancelled']],
    ['all', ['confirmed', 'cancelled']],
  ] as const)('the status filter %s shows %j', (statusFilter, expectedStatuses) => {
    const appointments = [createSampleAppointment(), createSampleAppointment({ id: 'other', status: 'cancelled' })];

    const cards = createLayout({ appointments }, { statusFilter }).columns[0]?.cards;

    expect(cards?.map((card) => card.appointment.status)).toEqual(expectedStatuses);
  });

  test('cuts a block of several days to the day', () => {
    const block = { id: 'closure', worker_id: null, reason: '', start: 0, end: Date.parse('2027-06-09') };

    expect(createLayout({ timeBlocks: [block] }).columns[0]?.blocks).toMatchObject([{ start: 0, end: 1440 }]);
  });

  test('computes the booked share from the hours that are not blocked', () => {
    const block = {
      id: 'lunch',
      worker_id: 'marco',
      reason: '',
      start: getSampleInstant('12:00'),
      end: getSampleInstant('15:00'),
    };

    const layout = createLayout({ timeBlocks: [block], appointments: [createSampleAppointment()] });

    expect(layout.columns[0]?.bookedPercent).toBe(10);
  });

  test('gives an absent worker no working time', () => {
    const absence = { id: 'sick', worker_id: 'marco', start_date: '2027-06-05', end_date: SAMPLE_DATE, note: '' };

    expect(createLayout({ absences: [absence] }).columns).toMatchObject([
      { isAbsent: true, workingRanges: [], bookedPercent: null },
    ]);
  });

  test('shows an inactive worker only with an appointment on the day', () => {
    const workers = [createSampleWorker({ active: false }), createSampleWorker({ id: 'lena', active: false })];

    const layout = createLayout({ workers, appointments: [createSampleAppointment({ status: 'completed' })] });

    expect(layout.columns.map((column) => column.worker.id)).toEqual(['marco']);
  });
});

test.each([
  [null, 540],
  [120, 540],
  [420, 420],
  [570, 540],
  [920, 780],
])('getOpeningMinute with the focus at minute %s returns %s for a day that starts at 540', (focusMinute, expected) => {
  expect(getOpeningMinute(createLayout(), focusMinute)).toBe(expected);
});

describe('findFirstMatch', () => {
  const data = {
    workers: [createSampleWorker(), createSampleWorker({ id: 'lena' })],
    appointments: [
      createSampleAppointment({ id: 'confirmed' }),
      createSampleAppointment({ id: 'later', status: 'pending', start: getSampleInstant('16:00') }),
      createSampleAppointment({ id: 'first', status: 'pending', start: getSampleInstant('15:00'), worker_id: 'lena' }),
    ],
  };

  test('returns the minute and column of the earliest card with the status', () => {
    const layout = createLayout(data, { statusFilter: 'pending' });

    expect(findFirstMatch(layout, 'pending')).toEqual({ minute: 900, columnIndex: 1 });
  });

  test('returns undefined under the standard filter', () => {
    expect(findFirstMatch(createLayout(data), 'standard')).toBeUndefined();
  });
});
