import type { Appointment } from '../appointments/appointment';
import { MINUTE_MS } from '../time/calendar-date';
import { findFreeSlots } from './free-slots';
import { listSlotViolations } from './slot-violations';
import type { Availability, ScheduledWorker } from './worker-days';

/** A customer needs this long to learn of a new time. */
const NEW_TIME_NOTICE_MS = 30 * MINUTE_MS;

export type MovableAppointment = Pick<
  Appointment,
  'id' | 'worker_id' | 'date' | 'start' | 'end' | 'status' | 'services'
>;

/** The schedule after the change, on every date of an affected appointment. */
export interface ReassignmentSchedule extends Pick<Availability, 'timeZone' | 'absences' | 'timeBlocks'> {
  now: number;
  workers: readonly ScheduledWorker[];
  appointments: readonly MovableAppointment[];
}

export interface MoveTarget {
  worker_id: string;
  start: number;
}

/** The member's own choices by appointment id. Null leaves the appointment as it is. */
export type ReassignmentChoices = Readonly<Record<string, MoveTarget | null>>;

export interface ReassignmentRow<Item extends MovableAppointment = Appointment> {
  appointment: Item;
  outcome: 'same_time' | 'new_time' | 'no_slot' | 'kept';
  target: MoveTarget | null;
}

type PlannedMove = Pick<ReassignmentRow<MovableAppointment>, 'appointment' | 'target'>;

/**
 * The appointments on the date of `appointment`, and the targets of the other `moves`. A former slot stays occupied,
 * so any subset of a plan's moves is valid.
 */
function listOccupants(
  schedule: ReassignmentSchedule,
  { id, date }: MovableAppointment,
  moves: readonly PlannedMove[],
): MovableAppointment[] {
  const moved = moves.flatMap(({ appointment, target }) =>
    target === null ? [] : [{ ...appointment, ...target, end: target.start + appointment.end - appointment.start }],
  );
  return [...schedule.appointments, ...moved].filter((other) => other.date === date && other.id !== id);
}

function listFreeStarts(availability: Availability, appointment: MovableAppointment, now: number): number[] {
  const services = appointment.services.map(({ service_id, duration_min }) => ({ id: service_id, duration_min }));
  const serviceIds = services.map((service) => service.id);
  // The booked start can lie between two slot steps, so it is checked by itself.
  const isSameTimeFree = listSlotViolations({ ...availability, now, slot: appointment, serviceIds }).length === 0;
  const otherStarts = findFreeSlots({
    ...availability,
    now,
    services,
    firstDate: appointment.date,
    dayCount: 1,
  }).filter((start) => start !== appointment.start && start >= now + NEW_TIME_NOTICE_MS);
  return isSameTimeFree ? [appointment.start, ...otherStarts] : otherStarts;
}

/**
 * Every free target on the date of `appointment`, the best first: the nearest start, then the later of two equally
 * near ones, then the booked worker, then the worker with the fewest appointments.
 */
export function listMoveTargets(
  schedule: ReassignmentSchedule,
  appointment: MovableAppointment,
  moves: readonly PlannedMove[],
): MoveTarget[] {
  const appointments = listOccupants(schedule, appointment, moves);
  const getRank = ({ id }: ScheduledWorker): number =>
    id === appointment.worker_id
      ? -1
      : appointments.filter((other) => other.worker_id === id && other.status !== 'cancelled').length;
  const getDistance = ({ start }: MoveTarget): number => Math.abs(start - appointment.start);

  return [...schedule.workers]
    .sort((first, second) => getRank(first) - getRank(second))
    .flatMap((worker) => {
      const availability = { ...schedule, worker, appointments, excludedAppointmentId: null };
      return listFreeStarts(availability, appointment, schedule.now).map((start) => ({ worker_id: worker.id, start }));
    })
    .filter((target) => target.worker_id !== appointment.worker_id || target.start !== appointment.start)
    .sort((first, second) => getDistance(first) - getDistance(second) || second.start - first.start);
}

/**
 * One row for each of `affected`, in that order. Valid `choices` are placed first, then every appointment that can
 * keep its time, then the others at the nearest free time of their date.
 */
export function planReassignment<Item extends MovableAppointment>(
  schedule: ReassignmentSchedule,
  affected: readonly Item[],
  choices: ReassignmentChoices = {},
): ReassignmentRow<Item>[] {
  const rows = affected.map((appointment): ReassignmentRow<Item> => ({
    appointment,
    outcome: choices[appointment.id] === null ? 'kept' : 'no_slot',
    target: null,
  }));

  function assignTargets(isAcceptable: (target: MoveTarget, appointment: Item) => boolean): void {
    for (const row of rows.filter(({ outcome }) => outcome === 'no_slot')) {
      const target = listMoveTargets(schedule, row.appointment, rows).find((item) =>
        isAcceptable(item, row.appointment),
      );
      if (target === undefined) continue;
      row.target = target;
      row.outcome = target.start === row.appointment.start ? 'same_time' : 'new_time';
    }
  }

  assignTargets((target, { id }) => isSameTarget(target, choices[id]));
  assignTargets((target, { start }) => target.start === start);
  assignTargets(() => true);
  return rows;
}

export function isSameTarget(target: MoveTarget, other: MoveTarget | null | undefined): boolean {
  return target.worker_id === other?.worker_id && target.start === other.start;
}
