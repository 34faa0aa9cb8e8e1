// A brute-force statement of the free slot rule. It takes wall-clock times from Intl and shares no code with src.
import type { FreeSlotQuery } from '../src';

const STEP_MS = 15 * 60_000;
const DAY_MS = 86_400_000;

const formatsByZone = new Map<string, Intl.DateTimeFormat>();
const wallClocks = new Map<string, string>();

/** `YYYY-MM-DD HH:MM`. */
function formatWallClock(instant: number, timeZone: string): string {
  const format =
    formatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  formatsByZone.set(timeZone, format);
  const key = `${timeZone} ${instant}`;
  const wallClock = wallClocks.get(key) ?? format.format(instant);
  wallClocks.set(key, wallClock);
  return wallClock;
}

/** Every 15-minute instant from two days before `date` to three days after it. */
function listNearbyInstants(date: string): number[] {
  return Array.from({ length: (5 * DAY_MS) / STEP_MS }, (_, index) => Date.parse(date) - 2 * DAY_MS + index * STEP_MS);
}

function searchInstant(date: string, clockTime: string, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${clockTime}Z`);
  const getWallClock = (instant: number) => Date.parse(`${formatWallClock(instant, timeZone).replace(' ', 'T')}Z`);
  const previous = (listNearbyInstants(date).find((instant) => getWallClock(instant) >= wallClock) ?? NaN) - STEP_MS;
  // Counting on from the last earlier reading moves a skipped time forward.
  return previous + wallClock - getWallClock(previous);
}

function listDateSlots(query: FreeSlotQuery, date: string): number[] {
  const { worker, timeZone } = query;
  const durationMs = query.services.reduce((total, service) => total + service.duration_min * 60_000, 0);
  const ranges = worker.working_hours
    .filter((range) => range.weekday === new Date(date).getUTCDay())
    .map((range) => [range.start, range.end].map((clockTime) => searchInstant(date, clockTime, timeZone)));
  const appointments = query.appointments.filter(
    (item) => item.worker_id === worker.id && item.id !== query.excludedAppointmentId && item.status !== 'cancelled',
  );
  const busy = [
    ...appointments.filter((item) => item.status === 'pending' || item.status === 'confirmed'),
    ...query.timeBlocks.filter((block) => block.worker_id === null || block.worker_id === worker.id),
  ];
  const bookedCount = appointments.filter((item) => formatWallClock(item.start, timeZone).startsWith(date)).length;

  return listNearbyInstants(date).filter(
    (start) =>
      ranges.some(([first, last]) => first <= start && start + durationMs <= last) &&
      !query.absences.some(
        (item) => item.worker_id === worker.id && item.start_date <= date && date <= item.end_date,
      ) &&
      !busy.some((item) => item.start < start + durationMs && start < item.end) &&
      start - query.now >= worker.min_notice_min * 60_000 &&
      bookedCount < (worker.max_per_day ?? Infinity) &&
      worker.active &&
      query.services.every((service) => worker.service_ids.includes(service.id)),
  );
}

export function listSlotsByBruteForce(query: FreeSlotQuery): number[] {
  return Array.from({ length: query.dayCount }, (_, index) => Date.parse(query.firstDate) + index * DAY_MS).flatMap(
    (midnight) => listDateSlots(query, new Date(midnight).toISOString().slice(0, 10)),
  );
}
