import type { SlotRow } from '../appointments/worker-day-slots';
import { parseClockTime } from '../time/clock-time';
import { toInstant } from '../time/time-zone';
import { getHourlyBookings, getTrend } from './chart-data';
import { compareWithPreviousPeriod } from './comparison';
import { dailyStatsSchema, summarizeWorkerDay, type DailyStats } from './daily-stats';
import { listWorkerEarnings } from './earnings';
import { getPeriod, type PeriodUnit } from './period';
import { rankServices, rankWorkers } from './rankings';
import type { StatsQuery } from './stats-query';
import { getAverageTicket, getNoShowPercent, sumDailyStats } from './totals';
import { sumWorkingMinutes } from './working-time';

const TIME_ZONE = 'Europe/Berlin';
const MONDAY = '2027-06-07';
const WEEKDAY_HOURS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '12:00' }));

/** A completed 30-minute appointment at 20.00, unless `fields` says otherwise. */
type TestRow = [clockTime: string, fields?: Partial<SlotRow>];

function getInstant(date: string, clockTime: string): number {
  return toInstant(date, parseClockTime(clockTime), TIME_ZONE);
}

function createDay(date: string, rowsByWorkerId: Record<string, TestRow[]>): DailyStats {
  const defaults = { status: 'completed', source: 'admin', price_minor: 2000, commission_percent: 0 } as const;
  const toRow = ([clockTime, fields]: TestRow): SlotRow => {
    const start = getInstant(date, clockTime);
    return { ...defaults, id: clockTime, start, end: start + 1_800_000, service_ids: ['cut'], ...fields };
  };
  const entries = Object.entries(rowsByWorkerId).map(([id, rows]) => [
    id,
    summarizeWorkerDay(rows.map(toRow), TIME_ZONE),
  ]);
  return dailyStatsSchema.parse({ id: date, date, workers: Object.fromEntries(entries) });
}

function createQuery(unit: PeriodUnit, date: string, fields: Partial<StatsQuery> = {}, weekStart = 1): StatsQuery {
  return {
    shop: { timezone: TIME_ZONE, week_start: weekStart, opening_hours: WEEKDAY_HOURS, created_at: 0 },
    now: getInstant('2028-01-01', '12:00'),
    period: getPeriod(unit, date, weekStart),
    workerId: null,
    days: [],
    previousDays: [],
    ...fields,
  };
}

describe('totals', () => {
  const day = createDay(MONDAY, {
    marco: [['09:00'], ['10:00', { price_minor: 3500 }], ['11:00', { price_minor: 5000, status: 'cancelled' }]],
    lena: [
      ['09:00', { status: 'no_show' }],
      ['10:00', { status: 'confirmed', source: 'guest' }],
    ],
  });

  test('revenue counts only completed appointments', () => {
    expect(sumDailyStats([day], null).revenue_minor).toBe(5500);
  });

  test('the average ticket divides revenue by the completed count', () => {
    expect(getAverageTicket(sumDailyStats([day], null))).toBe(2750);
  });

  test('the average ticket is 0 without a completed appointment', () => {
    expect(getAverageTicket(sumDailyStats([day], 'lena'))).toBe(0);
  });

  test('the no-show rate leaves out upcoming and cancelled appointments', () => {
    expect(getNoShowPercent(sumDailyStats([day], null))).toBe(33);
  });

  test("a worker filter keeps only that worker's figures", () => {
    expect(sumDailyStats([day], 'lena')).toMatchObject({
      booking_count: 2,
      online_booking_count: 1,
      no_show_minor: 2000,
    });
  });
});

describe('compareWithPreviousPeriod', () => {
  test('a finished week is compared with the whole week before', () => {
    const days = [createDay(MONDAY, { marco: [['09:00', { price_minor: 3000 }]] })];
    const previousDays = [
      createDay('2027-05-31', { marco: [['09:00']] }),
      createDay('2027-06-04', { marco: [['09:00']] }),
    ];

    const { revenue } = compareWithPreviousPeriod(createQuery('week', MONDAY, { days, previousDays }));

    expect(revenue).toEqual({ current: 3000, previous: 4000, percent: -25 });
  });

  test('a week in progress is compared up to the same weekday and time', () => {
    const previousDays = ['2027-05-31', '2027-06-01', '2027-06-02'].map((date) =>
      createDay(date, { marco: [['09:00'], ['11:00']] }),
    );
    const now = getInstant('2027-06-08', '10:00');

    expect(compareWithPreviousPeriod(createQuery('week', MONDAY, { now, previousDays })).revenue.previous).toBe(6000);
  });

  test('a day in progress is compared with the appointments that had ended by this time', () => {
    const previousDays = [createDay('2027-06-06', { marco: [['09:45'], ['10:00'], ['23:30']] })];
    const now = getInstant(MONDAY, '10:15');

    expect(compareWithPreviousPeriod(createQuery('day', MONDAY, { now, previousDays })).revenue.previous).toBe(2000);
  });

  test('upcoming bookings count on neither side', () => {
    const days = [createDay(MONDAY, { marco: [['09:00'], ['10:00'], ['11:00', { status: 'confirmed' }]] })];
    const previousDays = [createDay('2027-06-06', { marco: [['09:00'], ['11:00']] })];
    const now = getInstant(MONDAY, '10:45');

    const { bookings } = compareWithPreviousPeriod(createQuery('day', MONDAY, { now, days, previousDays }));

    expect(bookings).toEqual({ current: 2, previous: 1, percent: 100 });
  });

  test('30 March is compared with the whole of February', () => {
    const previousDays = [createDay('2027-02-28', { marco: [['11:00']] })];
    const now = getInstant('2027-03-30', '09:00');

    expect(compareWithPreviousPeriod(createQuery('month', '2027-03-30', { now, previousDays })).revenue.previous).toBe(
      2000,
    );
  });

  test('there is no percentage against an empty period', () => {
    const days = [createDay(MONDAY, { marco: [['09:00']] })];

    expect(compareWithPreviousPeriod(createQuery('day', MONDAY, { days })).revenue.percent).toBeNull();
  });
});

describe('chart data', () => {
  test('the hours extend from the opening hours to the latest booking that is not cancelled', () => {
    const days = [createDay(MONDAY, { marco: [['09:45'], ['13:00'], ['16:00', { status: 'cancelled' }]] })];

    expect(getHourlyBookings(createQuery('week', MONDAY, { days }))).toMatchObject({
      hours: [9, 10, 11, 12, 13],
      counts: [1, 0, 0, 0, 1],
    });
  });

  test.each([
    [1, [1, 2, 3, 4, 5, 0]],
    [0, [0, 1, 2, 3, 4, 5]],
  ])('with week start %i, the heatmap rows are the open or booked weekdays %j', (weekStart, expected) => {
    const days = [createDay('2027-06-13', { marco: [['09:00']] })];

    const { rows } = getHourlyBookings(createQuery('month', MONDAY, { days }, weekStart));

    expect(rows.map((row) => row.weekday)).toEqual(expected);
  });

  test.each([0, 1])('with week start %i, heatmap cells stay on their weekday', (weekStart) => {
    const days = ['2027-06-08', '2027-06-15'].map((date) => createDay(date, { marco: [['10:00']] }));

    const { rows } = getHourlyBookings(createQuery('month', MONDAY, { days }, weekStart));

    expect(rows.find((row) => row.weekday === 2)?.counts).toEqual([0, 2, 0]);
  });

  test('the trend of a week has a point for each open day', () => {
    const days = [createDay('2027-06-08', { marco: [['09:00']] })];

    const { points } = getTrend(createQuery('week', MONDAY, { days }));

    expect(points.map((point) => point.revenueMinor)).toEqual([0, 2000, 0, 0, 0]);
  });

  test('the trend of today marks the hours that have not begun', () => {
    const { points } = getTrend(createQuery('day', MONDAY, { now: getInstant(MONDAY, '10:15') }));

    expect(points).toMatchObject([
      { hour: 9, isUpcoming: false },
      { hour: 10, isUpcoming: false },
      { hour: 11, isUpcoming: true },
    ]);
  });
});

describe('rankings', () => {
  test('workers rank by completed count, with revenue breaking ties', () => {
    const day = createDay(MONDAY, {
      low: [['09:00']],
      high: [['09:00', { price_minor: 9000 }]],
      busy: [['09:00'], ['10:00']],
    });

    const ranking = rankWorkers(
      [day],
      ['idle', 'low', 'high', 'busy'].map((id) => ({ id })),
    );

    expect(ranking.map(({ worker }) => worker.id)).toEqual(['busy', 'high', 'low']);
  });

  test('services rank by appointments that are not cancelled', () => {
    const rows: TestRow[] = [
      ['09:00', { service_ids: ['cut', 'beard'] }],
      ['10:00', { service_ids: ['beard'], status: 'pending' }],
      ['11:00', { service_ids: ['colour'], status: 'cancelled' }],
    ];

    const ranking = rankServices(
      sumDailyStats([createDay(MONDAY, { marco: rows })], null),
      ['colour', 'cut', 'beard'].map((id) => ({ id })),
    );

    expect(ranking.map(({ service }) => service.id)).toEqual(['beard', 'cut']);
  });

  test('earnings list an inactive worker only with earnings in the range', () => {
    const workers = [
      { id: 'new', active: true },
      { id: 'left', active: false },
      { id: 'leaving', active: false },
    ];

    const earnings = listWorkerEarnings([createDay(MONDAY, { leaving: [['09:00']] })], workers);

    expect(earnings.map(({ worker }) => worker.id)).toEqual(['new', 'leaving']);
  });
});

describe('sumWorkingMinutes', () => {
  const worker = {
    id: 'marco',
    active: true,
    max_per_day: null,
    min_notice_min: 0,
    service_ids: [],
    working_hours: WEEKDAY_HOURS,
  };
  const schedule = { workers: [worker], absences: [], timeBlocks: [] };
  const query = createQuery('week', MONDAY);

  test('subtracts the days of an absence', () => {
    const absences = [{ worker_id: 'marco', start_date: MONDAY, end_date: '2027-06-08' }];

    expect(sumWorkingMinutes(query, { ...schedule, absences })).toBe(540);
  });

  test('subtracts overlapping blocks once, and only within working hours', () => {
    const block = { start: getInstant(MONDAY, '11:00'), end: getInstant(MONDAY, '15:00') };
    const timeBlocks = [
      { ...block, worker_id: null },
      { ...block, worker_id: 'marco' },
    ];

    expect(sumWorkingMinutes(query, { ...schedule, timeBlocks })).toBe(840);
  });

  test('counts an inactive worker only on dates with a booking', () => {
    const days = [createDay(MONDAY, { marco: [['09:00']] })];

    expect(sumWorkingMinutes({ ...query, days }, { ...schedule, workers: [{ ...worker, active: false }] })).toBe(180);
  });

  test('leaves out the dates before the shop was created', () => {
    const shop = { ...query.shop, created_at: getInstant('2027-06-10', '08:00') };

    expect(sumWorkingMinutes({ ...query, shop }, schedule)).toBe(360);
  });
});
