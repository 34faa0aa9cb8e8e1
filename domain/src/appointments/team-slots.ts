import { findFreeSlots, type FreeSlotQuery } from '../scheduling/free-slots';
import type { Availability, ScheduledWorker } from '../scheduling/worker-days';
import { toDate } from '../time/time-zone';
import { getWorkerDayId } from './worker-day-slots';

export interface TeamSlot {
  start: number;
  workerId: string;
}

export interface TeamAvailability extends Omit<Availability, 'worker'> {
  workers: readonly ScheduledWorker[];
}

export type TeamSlotQuery = TeamAvailability & Omit<FreeSlotQuery, keyof Availability>;

/** Returns a function that gives a worker's booked milliseconds on the date of an instant. */
export function createWorkloadLookup(availability: TeamAvailability): (workerId: string, instant: number) => number {
  const getDayId = (worker_id: string, instant: number): string =>
    getWorkerDayId({ worker_id, date: toDate(instant, availability.timeZone) });
  const bookedMsByDayId = new Map<string, number>();
  for (const { id, worker_id, start, end, status } of availability.appointments) {
    if (status === 'cancelled' || id === availability.excludedAppointmentId) continue;
    const dayId = getDayId(worker_id, start);
    bookedMsByDayId.set(dayId, (bookedMsByDayId.get(dayId) ?? 0) + end - start);
  }
  return (workerId, instant) => bookedMsByDayId.get(getDayId(workerId, instant)) ?? 0;
}

/**
 * The ascending starts at which any of `workers` is free. Each goes to the free worker with the least booked time
 * on that date, and on a tie to the first in `workers`.
 */
export function findTeamSlots(query: TeamSlotQuery): TeamSlot[] {
  const getWorkload = createWorkloadLookup(query);
  const workerIdsByStart = new Map<number, string>();
  for (const worker of query.workers) {
    for (const start of findFreeSlots({ ...query, worker })) {
      const assignedId = workerIdsByStart.get(start);
      if (assignedId === undefined || getWorkload(worker.id, start) < getWorkload(assignedId, start)) {
        workerIdsByStart.set(start, worker.id);
      }
    }
  }
  return Array.from(workerIdsByStart, ([start, workerId]) => ({ start, workerId })).sort(
    (first, second) => first.start - second.start,
  );
}
