import { expandRecurrence, recurrenceSchema, type Recurrence } from './recurrence';

function expandToIso(timeZone: string, start: string, fields: Partial<Recurrence>): string[] {
  const recurrence = { interval_weeks: 1, until: null, count: null, ...fields };
  return expandRecurrence({ timeZone, start: Date.parse(start), recurrence }).map((instant) =>
    new Date(instant).toISOString().slice(0, 16),
  );
}

test('a series keeps its wall-clock time when daylight saving time ends', () => {
  expect(expandToIso('America/Los_Angeles', '2027-10-26T17:00Z', { count: 3 })).toEqual([
    '2027-10-26T17:00',
    '2027-11-02T17:00',
    '2027-11-09T18:00',
  ]);
});

test('a skipped wall-clock time moves forward for that occurrence only', () => {
  expect(expandToIso('Europe/Berlin', '2027-03-21T01:30Z', { count: 3 })).toEqual([
    '2027-03-21T01:30',
    '2027-03-28T01:30',
    '2027-04-04T00:30',
  ]);
});

test('until includes its date in the time zone of the shop', () => {
  expect(expandToIso('America/Los_Angeles', '2027-06-08T02:00Z', { interval_weeks: 2, until: '2027-06-21' })).toEqual([
    '2027-06-08T02:00',
    '2027-06-22T02:00',
  ]);
});

test('until gives 52 occurrences at most', () => {
  expect(expandToIso('Europe/Berlin', '2027-06-07T08:00Z', { until: '2099-01-01' })).toHaveLength(52);
});

test.each([
  { interval_weeks: 0, until: null, count: 4 },
  { interval_weeks: 9, until: null, count: 4 },
  { interval_weeks: 1, until: null, count: 53 },
  { interval_weeks: 1, until: null, count: null },
  { interval_weeks: 1, until: '2027-07-01', count: 4 },
])('recurrenceSchema rejects %j', (recurrence) => {
  expect(recurrenceSchema.safeParse(recurrence).success).toBe(false);
});
