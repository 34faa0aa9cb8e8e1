import {
  useAppointmentsQuery,
  useLaterAppointmentsQuery,
  usePendingAppointmentsQuery,
  useUnmarkedAppointmentsQuery,
} from '../../api/appointments';
import { useCurrentMinute, useToday } from '../../hooks/use-clock';
import { createAgenda, type Agenda } from './day-overview';

/** Today's agenda, joined by the appointments of other days as they load: none of those reads delays the Dashboard. */
export function useAgenda(): Agenda & { isComplete: boolean } {
  const today = useToday();
  const queries = [
    useUnmarkedAppointmentsQuery(today),
    useLaterAppointmentsQuery(today),
    usePendingAppointmentsQuery(today),
    useAppointmentsQuery(today),
  ];
  const appointments = queries.flatMap((query) => query.data ?? []);
  return {
    ...createAgenda(appointments, useCurrentMinute()),
    isComplete: queries.every((query) => query.data !== undefined),
  };
}
