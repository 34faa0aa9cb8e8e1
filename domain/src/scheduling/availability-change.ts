import type { Appointment } from '../appointments/appointment';
import type { Absence } from '../team/worker';
import { isOverlapping, isWithin, type Interval } from '../time/interval';
import { expandToWholeDays, getDatesInterval } from '../time/time-zone';
import { isBlockForWorker, type TimeBlock } from './time-block';
import { listWorkingIntervals, type WorkingRange } from './working-hours';

export interface HoursChange {
  workerId: string;
  before: WorkingRange[];
  after: WorkingRange[];
}

/** A change that can take working time away from booked appointments. */
export type AvailabilityChange =
  | { kind: 'absence'; absence: Absence }
  | { kind: 'time_block'; block: TimeBlock }
  | { kind: 'hours'; changes: HoursChange[] }
  | { kind: 'deactivation'; workerId: string };

/** The only worker whom `change` concerns, or null when it concerns several. */
export function findChangedWorkerId(change: AvailabilityChange): string | null {
  switch (change.kind) {
    case 'absence':
      return change.absence.worker_id;
    case 'time_block':
      return change.block.worker_id;
    case 'hours':
      return change.changes.length === 1 ? (change.changes[0]?.workerId ?? null) : null;
    case 'deactivation':
      return change.workerId;
  }
}

/** The range in which an affected appointment can start, or null when `change` has no end. */
export function findAffectedStarts(change: AvailabilityChange, timeZone: string): Interval | null {
  if (change.kind === 'absence') return getDatesInterval(change.absence.start_date, change.absence.end_date, timeZone);
  if (change.kind !== 'time_block') return null;
  return { start: expandToWholeDays(change.block, timeZone).start, end: change.block.end };
}

/** An appointment that a member booked outside the hours on purpose is not affected by a change of hours. */
export function isAffectedByChange(
  appointment: Pick<Appointment, 'worker_id' | 'date' | 'start' | 'end'>,
  change: AvailabilityChange,
  timeZone: string,
): boolean {
  const { worker_id, date } = appointment;
  const isWithinHours = (hours: WorkingRange[]): boolean =>
    listWorkingIntervals(hours, date, timeZone).some((range) => isWithin(appointment, range));

  switch (change.kind) {
    case 'absence':
      return (
        change.absence.worker_id === worker_id && change.absence.start_date <= date && date <= change.absence.end_date
      );
    case 'time_block':
      return isBlockForWorker(change.block, worker_id) && isOverlapping(change.block, appointment);
    case 'hours':
      return change.changes.some(
        ({ workerId, before, after }) => workerId === worker_id && isWithinHours(before) && !isWithinHours(after),
      );
    case 'deactivation':
      return change.workerId === worker_id;
  }
}
