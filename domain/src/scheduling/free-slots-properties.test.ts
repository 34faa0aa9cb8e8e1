import fc from 'fast-check';
import { listSlotsByBruteForce } from '../../test/free-slot-oracle';
import { appointmentStatusSchema } from '../appointments/status';
import { sumBy } from '../money/money';
import { addDays, getDatesInterval, MINUTE_MS, toClockTime } from '../time';
import { findFreeSlots, type FreeSlotQuery } from './free-slots';
import { listSlotViolations } from './slot-violations';

const RUN_OPTIONS = { seed: 20270607, numRuns: 150 };
const DAY_COUNT = 3;
const STEP_MS = 15 * MINUTE_MS;

/** Past clock changes, on which the time zone data of Node and of moment-timezone agree, and fixed unusual offsets. */
const PERIODS = [
  { timeZone: 'Europe/Berlin', firstDate: '2024-03-30' },
  { timeZone: 'Europe/Berlin', firstDate: '2024-10-26' },
  { timeZone: 'America/New_York', firstDate: '2024-03-09' },
  { timeZone: 'America/New_York', firstDate: '2024-11-02' },
  { timeZone: 'America/Santiago', firstDate: '2024-04-05' },
  { timeZone: 'America/Santiago', firstDate: '2024-09-07' },
  { timeZone: 'Australia/Lord_Howe', firstDate: '2024-10-05' },
  { timeZone: 'Asia/Kathmandu', firstDate: '2024-06-07' },
  { timeZone: 'Pacific/Kiritimati', firstDate: '2024-12-30' },
];

const dayRangesArbitrary = fc
  .uniqueArray(fc.integer({ min: 0, max: 96 }), { minLength: 2, maxLength: 4 })
  .map((steps) => steps.sort((first, second) => first - second).map((step) => toClockTime(step * 15)))
  .map(([start, end, secondStart, secondEnd]) =>
    secondEnd === undefined
      ? [{ start, end }]
      : [
          { start: secondStart, end: secondEnd },
          { start, end },
        ],
  );

const workerArbitrary = fc.record({
  id: fc.constant('w1'),
  active: fc.constant(true),
  max_per_day: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
  min_notice_min: fc.constantFrom(0, 20, 120),
  service_ids: fc.constant(['s1', 's2']),
  working_hours: fc
    .array(dayRangesArbitrary, { minLength: 7, maxLength: 7 })
    .map((days) => days.flatMap((ranges, weekday) => ranges.map((range) => ({ weekday, ...range })))),
});

function createQueryArbitrary({ timeZone, firstDate }: (typeof PERIODS)[number]): fc.Arbitrary<FreeSlotQuery> {
  const { start: periodStart } = getDatesInterval(firstDate, firstDate, timeZone);
  const instant = fc.integer({ min: -60, max: DAY_COUNT * 288 }).map((step) => periodStart + step * 5 * MINUTE_MS);
  const interval = fc
    .tuple(instant, fc.integer({ min: 5, max: 240 }))
    .map(([start, durationMin]) => ({ start, end: start + durationMin * MINUTE_MS }));
  const workerId = fc.constantFrom('w1', 'w1', 'w2');
  const absence = fc
    .tuple(workerId, fc.integer({ min: -2, max: 4 }), fc.integer({ min: 0, max: 1 }))
    .map(([worker_id, offset, length]) => ({
      worker_id,
      start_date: addDays(firstDate, offset),
      end_date: addDays(firstDate, offset + length),
    }));
  const appointment = fc.tuple(workerId, fc.constantFrom(...appointmentStatusSchema.options), interval);

  return fc.record({
    timeZone: fc.constant(timeZone),
    firstDate: fc.constant(firstDate),
    dayCount: fc.constant(DAY_COUNT),
    now: fc.oneof(fc.constant(0), instant),
    worker: workerArbitrary,
    services: fc.uniqueArray(
      fc.record({ id: fc.constantFrom('s1', 's2'), duration_min: fc.integer({ min: 5, max: 90 }) }),
      { minLength: 1, maxLength: 2, selector: (service) => service.id },
    ),
    absences: fc.array(absence, { maxLength: 2 }),
    timeBlocks: fc.array(
      fc.tuple(fc.option(workerId), interval).map(([worker_id, period]) => ({ worker_id, ...period })),
      { maxLength: 4 },
    ),
    appointments: fc
      .array(appointment, { maxLength: 20, size: 'max' })
      .map((rows) =>
        rows.map(([worker_id, status, period], index) => ({ id: `a${index}`, worker_id, status, ...period })),
      ),
    excludedAppointmentId: fc.constantFrom(null, 'a0'),
  });
}

const queryArbitrary = fc.constantFrom(...PERIODS).chain(createQueryArbitrary);

test('findFreeSlots equals a brute-force search', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      expect(findFreeSlots(query)).toEqual(listSlotsByBruteForce(query));
    }),
    RUN_OPTIONS,
  );
});

test('findFreeSlots lists exactly the 15-minute starts for which listSlotViolations is empty', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const period = getDatesInterval(query.firstDate, addDays(query.firstDate, DAY_COUNT - 1), query.timeZone);
      const durationMs = sumBy(query.services, (service) => service.duration_min) * MINUTE_MS;
      const serviceIds = query.services.map((service) => service.id);
      const validStarts = Array.from(
        { length: (period.end - period.start) / STEP_MS },
        (_, index) => period.start + index * STEP_MS,
      ).filter(
        (start) => listSlotViolations({ ...query, serviceIds, slot: { start, end: start + durationMs } }).length === 0,
      );

      expect(findFreeSlots(query)).toEqual(validStarts);
    }),
    RUN_OPTIONS,
  );
});

test('findFreeSlots for several dates equals the concatenation of single dates', () => {
  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const slotsByDate = [0, 1, 2].map((offset) =>
        findFreeSlots({ ...query, firstDate: addDays(query.firstDate, offset), dayCount: 1 }),
      );

      expect(findFreeSlots(query)).toEqual(slotsByDate.flat());
    }),
    RUN_OPTIONS,
  );
});
