import {
  addDays,
  getWeekday,
  MINUTE_MS,
  parseClockTime,
  SLOT_STEP_MIN,
  sumBy,
  toDate,
  toInstant,
  type AppointmentSource,
  type AppointmentStatus,
  type Interval,
  type Shop,
} from '@chairday/domain';
import { DEMO_SERVICES, type DemoServiceId } from './demo-catalog';
import { HISTORY_DAY_COUNT, SERIES_CUSTOMER, type DemoCustomer } from './demo-customers';
import { DEMO_ABSENCE, DEMO_WORKERS, LUNCH_DURATION_MIN, type DemoWorker } from './demo-team';
import type { RandomSource } from './RandomSource';

export const SERIES_CLOCK_TIME = '10:15';
const FUTURE_DAY_COUNT = 12;
const TODAY_BOOKING_COUNT = 26;

/** Bookings on a past day, from Sunday to Saturday. */
const WEEKDAY_BOOKING_COUNTS = [9, 10, 12, 12, 15, 18, 20];

export interface DemoBooking extends Interval {
  id: string;
  worker: DemoWorker;
  /** Null for a walk-in. */
  customer: DemoCustomer | null;
  serviceIds: DemoServiceId[];
  source: AppointmentSource;
  status: AppointmentStatus;
}

interface PlanContext {
  shop: Shop;
  now: number;
  random: RandomSource;
}

function getDurationMin(serviceIds: DemoServiceId[]): number {
  const services = DEMO_SERVICES.filter((service) => serviceIds.includes(service.id));
  return sumBy(services, (service) => service.duration_min);
}

function createInterval(shop: Shop, date: string, minuteOfDay: number, durationMin: number): Interval {
  const start = toInstant(date, minuteOfDay, shop.timezone);
  return { start, end: start + durationMin * MINUTE_MS };
}

export function getLunchInterval(shop: Shop, worker: DemoWorker, date: string): Interval {
  return createInterval(shop, date, parseClockTime(worker.lunchTime), LUNCH_DURATION_MIN);
}

export function isWorkingDay(
  { shop, now }: Omit<PlanContext, 'random'>,
  worker: DemoWorker,
  dayOffset: number,
): boolean {
  const weekday = getWeekday(addDays(toDate(now, shop.timezone), dayOffset));
  const isAbsent =
    worker === DEMO_ABSENCE.worker &&
    dayOffset >= DEMO_ABSENCE.firstDayOffset &&
    dayOffset <= DEMO_ABSENCE.lastDayOffset;
  return !isAbsent && shop.opening_hours.some((range) => range.weekday === weekday);
}

function listOpenIntervals(
  shop: Shop,
  date: string,
  booking: Pick<DemoBooking, 'worker' | 'serviceIds'>,
  taken: Interval[],
): Interval[] {
  const durationMin = getDurationMin(booking.serviceIds);
  const lastMinute = parseClockTime(booking.worker.hours.end) - durationMin;
  const blocked = [...taken, getLunchInterval(shop, booking.worker, date)];
  const intervals: Interval[] = [];
  for (let minute = parseClockTime(booking.worker.hours.start); minute <= lastMinute; minute += SLOT_STEP_MIN) {
    intervals.push(createInterval(shop, date, minute, durationMin));
  }
  return intervals.filter(({ start, end }) => blocked.every((other) => other.end <= start || end <= other.start));
}

function drawStatus({ now, random }: PlanContext, interval: Interval, isWalkIn: boolean): AppointmentStatus {
  if (!isWalkIn && random.drawBoolean(6)) return 'cancelled';
  if (interval.end > now) return 'confirmed';
  return !isWalkIn && random.drawBoolean(5) ? 'no_show' : 'completed';
}

function countBookings(random: RandomSource, date: string, dayOffset: number): number {
  if (dayOffset === 0) return TODAY_BOOKING_COUNT;
  if (dayOffset > 0) return dayOffset <= 7 ? 21 - dayOffset : 3;
  // The shop grows by one booking a day every three weeks.
  const growth = Math.floor((HISTORY_DAY_COUNT + dayOffset) / 21);
  return (WEEKDAY_BOOKING_COUNTS[getWeekday(date)] ?? 0) + growth + random.drawInteger(4) - 1;
}

/** Fills one day: first with the customers who are due, then with walk-ins. Updates `dueDayOffsets`. */
function planDay(context: PlanContext, dayOffset: number, dueDayOffsets: Map<DemoCustomer, number>): DemoBooking[] {
  const { shop, now, random } = context;
  const date = addDays(toDate(now, shop.timezone), dayOffset);
  const earlyDayCount = dayOffset < 0 ? 1 : 12;
  const dueCustomers = [...dueDayOffsets]
    .filter(([customer, dueOffset]) => dueOffset <= dayOffset + earlyDayCount && dayOffset <= customer.lastDayOffset)
    .sort((first, second) => first[1] - second[1])
    .map(([customer]) => customer);
  const walkIns = Array.from({ length: dayOffset < 0 ? 10 : 0 }, () => null);
  const seriesSlot = createInterval(
    shop,
    date,
    parseClockTime(SERIES_CLOCK_TIME),
    getDurationMin(SERIES_CUSTOMER.serviceIds),
  );
  const bookingCount = countBookings(random, date, dayOffset);

  const bookings: DemoBooking[] = [];
  for (const customer of [...dueCustomers, ...walkIns]) {
    const worker = customer?.worker ?? random.drawItem(DEMO_WORKERS);
    const serviceIds = customer?.serviceIds ?? random.drawItem(worker.usualBookings);
    const taken: Interval[] = bookings.filter((booking) => booking.worker === worker);
    if (worker === SERIES_CUSTOMER.worker && dayOffset % SERIES_CUSTOMER.intervalDays === 0) taken.push(seriesSlot);
    const openIntervals = listOpenIntervals(shop, date, { worker, serviceIds }, taken);
    if (bookings.length === bookingCount || openIntervals.length === 0 || !isWorkingDay(context, worker, dayOffset))
      continue;

    const interval = random.drawItem(openIntervals);
    const source = customer ? random.drawItem(['admin', 'admin', 'admin', 'guest', 'portal'] as const) : 'admin';
    const status = drawStatus(context, interval, customer === null);
    bookings.push({
      id: `visit-${date}-${bookings.length}`,
      ...interval,
      worker,
      customer,
      serviceIds,
      source,
      status,
    });
    if (customer) dueDayOffsets.set(customer, dayOffset + customer.intervalDays);
  }
  return bookings;
}

/** The bookings of each day, oldest first. The next online booking of each of three days is left pending. */
export function planBookings(context: PlanContext, customers: DemoCustomer[]): DemoBooking[][] {
  const dueDayOffsets = new Map(customers.map((customer) => [customer, customer.firstDayOffset]));
  const days = Array.from({ length: HISTORY_DAY_COUNT + 1 + FUTURE_DAY_COUNT }, (_, index) =>
    planDay(context, index - HISTORY_DAY_COUNT, dueDayOffsets).sort((first, second) => first.start - second.start),
  );
  const requests = days.flatMap(
    (bookings) =>
      bookings.find(({ start, source }) => start > context.now + 90 * MINUTE_MS && source !== 'admin') ?? [],
  );
  for (const request of requests.slice(0, 3)) request.status = 'pending';
  return days.filter((bookings) => bookings.length > 0);
}
