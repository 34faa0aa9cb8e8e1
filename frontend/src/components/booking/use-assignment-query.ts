import {
  findTeamSlots,
  MINUTE_MS,
  type Appointment,
  type AssignmentQuery,
  type BookedService,
  type TeamSlot,
} from '@chairday/domain';
import type { ScheduleData } from '../../api/availability';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import type { QueryState } from '../ui';

export interface SlotCriteria {
  /** A new appointment has its id already, so a save whose reply was lost does not take its own slot. */
  appointmentId: string;
  /** Null is "Anyone". */
  workerId: string | null;
  services: BookedService[];
  edited: Appointment | null;
  /** Whether the later occurrences of `edited` move with it, and so occupy no time. */
  movesFollowing: boolean;
}

/** Turns `scheduleQuery` into the input of the free slot rule for `criteria`. */
export function useAssignmentQuery(
  { appointmentId, workerId, services, edited, movesFollowing }: SlotCriteria,
  scheduleQuery: QueryState<ScheduleData>,
): QueryState<AssignmentQuery> {
  const { timezone } = useShop();
  // Rounded up: the server compares a start with the exact time.
  const now = useCurrentMinute() + MINUTE_MS;
  const isMovedAlong = ({ series_id, start }: Appointment): boolean =>
    movesFollowing && series_id === edited?.series_id && start > edited.start;
  const schedule = scheduleQuery.data;
  const data = schedule && {
    ...schedule,
    workers: schedule.workers.filter((worker) => (workerId === null ? worker.active : worker.id === workerId)),
    appointments: schedule.appointments.filter((appointment) => !isMovedAlong(appointment)),
    timeZone: timezone,
    now,
    services,
    before: edited,
    excludedAppointmentId: appointmentId,
  };
  return { ...scheduleQuery, data };
}

export function listSlots(query: AssignmentQuery, firstDate: string, dayCount = 1): TeamSlot[] {
  const services = query.services.map(({ service_id, duration_min }) => ({ id: service_id, duration_min }));
  return findTeamSlots({ ...query, services, firstDate, dayCount });
}
