import { appointmentStatusSchema, findTransitionRefusal, isAwaitingPayment, type AppointmentStatus } from './status';

function listAllowedStatuses(status: AppointmentStatus, now: number): AppointmentStatus[] {
  return appointmentStatusSchema.options.filter(
    (next) => findTransitionRefusal({ status, start: 1000 }, next, now) === null,
  );
}

test.each<[AppointmentStatus, AppointmentStatus[]]>([
  ['pending', ['confirmed', 'cancelled']],
  ['confirmed', ['completed', 'no_show', 'cancelled']],
  ['completed', []],
  ['no_show', []],
  ['cancelled', []],
])('at its start, a %s appointment can become %j', (status, expectedStatuses) => {
  expect(listAllowedStatuses(status, 1000)).toEqual(expectedStatuses);
});

test('before its start, a confirmed appointment can only be cancelled', () => {
  expect(listAllowedStatuses('confirmed', 999)).toEqual(['cancelled']);
});

test.each([
  { status: 'completed', now: 2000, sale_id: null, expected: true },
  { status: 'confirmed', now: 2000, sale_id: null, expected: true },
  { status: 'confirmed', now: 500, sale_id: null, expected: false },
  { status: 'pending', now: 2000, sale_id: null, expected: false },
  { status: 'no_show', now: 2000, sale_id: null, expected: false },
  { status: 'completed', now: 2000, sale_id: 'sale-1', expected: false },
] as const)('isAwaitingPayment is $expected for $status at $now with sale $sale_id', ({ now, expected, ...fields }) => {
  expect(isAwaitingPayment({ ...fields, start: 1000 }, now)).toBe(expected);
});
