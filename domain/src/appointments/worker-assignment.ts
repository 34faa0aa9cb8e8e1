import { isStrictViolation, type SlotViolation } from '../scheduling/slot-violations';
import type { ScheduledWorker } from '../scheduling/worker-days';
import { MINUTE_MS } from '../time/calendar-date';
import { toDate } from '../time/time-zone';
import { getAppointmentTimes, type BookedService } from './appointment';
import { listChangeViolations, omitOverridden, type PlacementChange } from './change-violations';
import { createWorkloadLookup, type TeamAvailability, type TeamSlot } from './team-slots';

export interface AssignmentQuery extends TeamAvailability {
  now: number;
  services: readonly Pick<BookedService, 'service_id' | 'duration_min'>[];
  /** The stored appointment that is being changed, or null. */
  before: PlacementChange['before'];
}

/** A worker and a start, with the parts of the free slot rule that booking them would break. */
export interface Assignment extends TeamSlot {
  violations: SlotViolation[];
}

function createAssignment(query: AssignmentQuery, worker: ScheduledWorker, start: number): Assignment {
  const { services, before, timeZone } = query;
  // Without a service yet, the shortest interval shows whether the worker is free at all.
  const end = Math.max(getAppointmentTimes(start, services, timeZone).end, start + MINUTE_MS);
  const after = { start, end, worker_id: worker.id, services, status: 'confirmed' as const };
  return { workerId: worker.id, start, violations: listChangeViolations({ ...query, worker }, { before, after }) };
}

/** 0 without a violation, 1 when a member can override them all, and 2 otherwise. */
function getSeverity({ violations }: Assignment): number {
  return violations.some(isStrictViolation) ? 2 : Math.min(violations.length, 1);
}

/** The worker who best takes `start`, on or off the slot grid. Among free workers it agrees with `findTeamSlots`. */
export function assignWorker(query: AssignmentQuery, start: number): Assignment | undefined {
  const getWorkload = createWorkloadLookup(query);
  return query.workers
    .map((worker) => createAssignment(query, worker, start))
    .sort(
      (first, second) =>
        getSeverity(first) - getSeverity(second) ||
        getWorkload(first.workerId, start) - getWorkload(second.workerId, start),
    )[0];
}

function findWalkInOption(query: AssignmentQuery, worker: ScheduledWorker): Assignment | undefined {
  const { now, timeZone } = query;
  const laterStarts = [...query.appointments, ...query.timeBlocks]
    .filter((item) => item.worker_id === worker.id || item.worker_id === null)
    .map((item) => item.end)
    .filter((end) => end > now && toDate(end, timeZone) === toDate(now, timeZone))
    .sort((first, second) => first - second);
  const options = [now, ...laterStarts]
    .map((start) => createAssignment(query, worker, start))
    .map((option) => ({ ...option, violations: omitOverridden(option.violations, ['min_notice']) }))
    .filter((option) => !option.violations.some(isStrictViolation));
  return options.find((option) => option.start === now || option.violations.length === 0) ?? options[0];
}

/**
 * When each worker can take a customer who is in the shop: at `now`, or after their current work. Minimum notice
 * does not apply. Options without a violation come first, then earlier ones, then the order of `workers`.
 */
export function listWalkInOptions(query: AssignmentQuery): Assignment[] {
  return query.workers
    .flatMap((worker) => findWalkInOption(query, worker) ?? [])
    .sort((first, second) => getSeverity(first) - getSeverity(second) || first.start - second.start);
}
