import type { Absence, Appointment, TimeBlock, Worker } from '@chairday/domain';
import { combineQueries, type QueryState } from '../components/ui/QueryContent';
import { useAbsencesQuery } from './absences';
import { useAppointmentsQuery } from './appointments';
import { useTimeBlocksQuery } from './time-blocks';
import { useWorkersQuery } from './workers';

export interface ScheduleData {
  workers: Worker[];
  appointments: Appointment[];
  timeBlocks: TimeBlock[];
  absences: Absence[];
}

/** Everything that the free slot rule needs for the dates from `firstDate` to `lastDate`. */
export function useAvailabilityQuery(firstDate: string, lastDate = firstDate): QueryState<ScheduleData> {
  return combineQueries({
    workers: useWorkersQuery(),
    appointments: useAppointmentsQuery(firstDate, lastDate),
    timeBlocks: useTimeBlocksQuery(firstDate, lastDate),
    absences: useAbsencesQuery(firstDate, lastDate),
  });
}
