import type { Absence, Appointment, TimeBlock, Worker } from '@chairday/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { combineQueries, type QueryState } from '../components/ui/QueryContent';
import { useAbsencesQuery } from './absences';
import { useAppointmentsQuery } from './appointments';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';
import { useTimeBlocksQuery } from './time-blocks';
import { invalidateResources } from './use-shop-mutation';
import { useWorkersQuery } from './workers';

/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_COUNT = 30;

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

/** The same for one worker on the ascending, non-empty `dates` of a series, without the appointments in between. */
export function useSeriesAvailabilityQuery(workerId: string, dates: readonly string[]): QueryState<ScheduleData> {
  const scope = useShopScope();
  const [firstDate = '', lastDate = ''] = [dates.at(0), dates.at(-1)];
  const appointments = useQuery({
    queryKey: getShopQueryKey(scope, 'series', 'availability', workerId, dates),
    staleTime: 0,
    queryFn: async () => {
      const reads = Array.from({ length: Math.ceil(dates.length / MAX_IN_COUNT) }, (_, index) =>
        readDocuments(scope, 'appointments', [
          where('worker_id', '==', workerId),
          where('date', 'in', dates.slice(index * MAX_IN_COUNT, (index + 1) * MAX_IN_COUNT)),
        ]),
      );
      return (await Promise.all(reads)).flat();
    },
  });
  return combineQueries({
    workers: useWorkersQuery(),
    appointments,
    timeBlocks: useTimeBlocksQuery(firstDate, lastDate),
    absences: useAbsencesQuery(firstDate, lastDate),
  });
}

/** Returns a function that reloads the rules behind the free slots, after the server has refused a booking. */
export function useReloadAvailability(): () => void {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, scope, ['workers', 'services', 'time_blocks', 'absences']);
}
