import { appointmentStatusSchema, findTransitionRefusal, type AppointmentStatus } from './status';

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
