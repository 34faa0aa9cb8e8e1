import { handleChangeAppointmentStatus } from '@chairday/backend/src/appointments/change-status';
import { commitAppointmentChange } from '@chairday/backend/src/appointments/commit-change';
import { planCreation, type CreationRequest } from '@chairday/backend/src/appointments/plan-creation';
import { handleSaveAppointment } from '@chairday/backend/src/appointments/save-appointment';
import type { MemberContext } from '@chairday/backend/src/platform/dependencies';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, parseClockTime, toDate, toInstant } from '@chairday/domain';
import { SERIES_CUSTOMER } from './demo-customers';
import { SERIES_CLOCK_TIME, type DemoBooking } from './plan-bookings';
import { isPaid } from './seed-payments';

type BookingDetails = Pick<DemoBooking, 'id' | 'customer' | 'serviceIds' | 'worker' | 'start'>;

function toCreationRequest({ id, customer, serviceIds, worker, start }: BookingDetails): CreationRequest {
  return {
    appointment_id: id,
    customer: customer ? { kind: 'existing', customer_id: customer.id } : { kind: 'none' },
    service_ids: serviceIds,
    worker_id: worker.id,
    start,
    notes: '',
    recurrence: null,
    overrides: [],
  };
}

/** Books all of `bookings` in one transaction of the real write path, which is far faster than one each. */
async function createAppointments(memberContext: MemberContext, bookings: DemoBooking[], now: number): Promise<void> {
  const [first] = bookings;
  if (!first) return;
  const context = {
    ...memberContext,
    now,
    shop: { ...memberContext.shop, confirm_mode: first.status === 'pending' ? ('manual' as const) : ('auto' as const) },
    member: first.source === 'admin' ? memberContext.member : undefined,
  };
  await commitAppointmentChange(context, {
    changeId: `book-${first.id}`,
    createPlan: async (transaction) => {
      const plans = await Promise.all(
        bookings.map((booking) => planCreation(transaction, context, toCreationRequest(booking), booking.source)),
      );
      return { changes: plans.flatMap((plan) => plan.changes) };
    },
  });
}

async function changeStatus(
  context: MemberContext,
  bookings: Pick<DemoBooking, 'id' | 'status'>[],
  now: number,
): Promise<void> {
  const [first] = bookings;
  if (!first || first.status === 'pending') return;
  const appointment_ids = bookings.map((booking) => booking.id);
  await handleChangeAppointmentStatus(
    { ...context, now },
    { change_id: `${first.status}-${first.id}`, appointment_ids, status: first.status, scope: 'single' },
  );
}

/** Replays one day: booked some days before, and closed when its last appointment ended. */
export async function seedDay(context: MemberContext, bookings: DemoBooking[]): Promise<void> {
  const firstStart = Math.min(...bookings.map((booking) => booking.start));
  const bookedAt =
    firstStart - (firstStart > context.now ? Math.ceil((firstStart - context.now) / DAY_MS) + 1 : 3) * DAY_MS;
  const closedAt = Math.min(context.now, Math.max(...bookings.map((booking) => booking.end)));
  const accepted = bookings.filter((booking) => booking.status !== 'pending');
  const selectByStatus = (status: DemoBooking['status']): DemoBooking[] =>
    bookings.filter((booking) => booking.status === status);

  await createAppointments(
    context,
    accepted.filter((booking) => booking.source === 'admin'),
    bookedAt,
  );
  await createAppointments(
    context,
    accepted.filter((booking) => booking.source !== 'admin'),
    bookedAt + 5 * HOUR_MS,
  );
  await createAppointments(context, selectByStatus('pending'), context.now - bookings.length * MINUTE_MS);
  await changeStatus(context, selectByStatus('cancelled'), bookedAt + 20 * HOUR_MS);
  await changeStatus(context, selectByStatus('no_show'), closedAt);
  await changeStatus(
    context,
    selectByStatus('completed').filter((booking) => !isPaid(booking, context.now)),
    closedAt,
  );
}

/** Its first occurrence is completed, and its second is today. */
export async function seedSeries(context: MemberContext): Promise<void> {
  const { worker, serviceIds, firstDayOffset, intervalDays } = SERIES_CUSTOMER;
  const { timezone } = context.shop;
  const start = toInstant(
    addDays(toDate(context.now, timezone), firstDayOffset),
    parseClockTime(SERIES_CLOCK_TIME),
    timezone,
  );
  const id = 'colour-series';
  await handleSaveAppointment(
    { ...context, now: start - 7 * DAY_MS },
    {
      ...toCreationRequest({ id, customer: SERIES_CUSTOMER, serviceIds, worker, start }),
      change_id: `book-${id}`,
      expected_version: null,
      scope: 'single',
      notes: 'Ash brown, 20 vol',
      recurrence: { interval_weeks: intervalDays / 7, until: null, count: 8 },
    },
  );
  await changeStatus(context, [{ id, status: 'completed' }], start + 2 * HOUR_MS);
}
