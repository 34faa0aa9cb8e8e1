import {
  ACTIVE_STATUSES,
  findAffectedStarts,
  findChangedWorkerId,
  getDatesInterval,
  isAffectedByChange,
  LIMITS,
  type Appointment,
  type AvailabilityChange,
} from '@chairday/domain';
import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { orderBy, where } from 'firebase/firestore/lite';
import { useShop } from '../hooks/use-shop';
import { readAbsences } from './absences';
import type { ScheduleData } from './availability';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';
import { readTimeBlocks } from './time-blocks';
import { readWorkers } from './workers';

/** The number of values that Firestore accepts in an `in` filter. */
const MAX_IN_FILTER_SIZE = 30;

export interface ReassignmentData extends ScheduleData {
  /** The earliest affected appointments, as many as one change can move. */
  affected: Appointment[];
  affectedCount: number;
}

async function readAffectedAppointments(
  scope: ShopScope,
  change: AvailabilityChange,
  timeZone: string,
): Promise<Appointment[]> {
  const workerId = findChangedWorkerId(change);
  const starts = findAffectedStarts(change, timeZone);
  const candidates = await readDocuments(scope, 'appointments', [
    ...(workerId === null ? [] : [where('worker_id', '==', workerId)]),
    where('status', 'in', ACTIVE_STATUSES),
    where('start', '>=', new Date(Math.max(Date.now(), starts?.start ?? 0))),
    ...(starts === null ? [] : [where('start', '<', new Date(starts.end))]),
    orderBy('start'),
  ]);
  return candidates.filter((appointment) => isAffectedByChange(appointment, change, timeZone));
}

async function readAppointmentsOnDates(scope: ShopScope, dates: readonly string[]): Promise<Appointment[]> {
  const batches = Array.from({ length: Math.ceil(dates.length / MAX_IN_FILTER_SIZE) }, (_, index) =>
    dates.slice(index * MAX_IN_FILTER_SIZE, (index + 1) * MAX_IN_FILTER_SIZE),
  );
  const reads = batches.map((batch) => readDocuments(scope, 'appointments', [where('date', 'in', batch)]));
  return (await Promise.all(reads)).flat();
}

async function readReassignmentData(
  scope: ShopScope,
  change: AvailabilityChange,
  timeZone: string,
): Promise<ReassignmentData> {
  const allAffected = await readAffectedAppointments(scope, change, timeZone);
  const affected = allAffected.slice(0, LIMITS.appointmentsPerChange);
  const dates = [...new Set(affected.map((appointment) => appointment.date))];
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) {
    return { affected, affectedCount: 0, workers: [], appointments: [], absences: [], timeBlocks: [] };
  }

  const [workers, appointments, absences, timeBlocks] = await Promise.all([
    readWorkers(scope),
    readAppointmentsOnDates(scope, dates),
    readAbsences(scope, firstDate, lastDate),
    readTimeBlocks(scope, getDatesInterval(firstDate, lastDate, timeZone)),
  ]);
  return { affected, affectedCount: allAffected.length, workers, appointments, absences, timeBlocks };
}

function getReassignmentKey(scope: ShopScope, change: AvailabilityChange): QueryKey {
  return getShopQueryKey(scope, 'appointments', 'reassignment', change);
}

/** The appointments that `change` affects, with the schedule of their dates. Any appointment change reloads it. */
export function useReassignmentQuery(change: AvailabilityChange): UseQueryResult<ReassignmentData> {
  const scope = useShopScope();
  const { timezone } = useShop();
  return useQuery({
    queryKey: getReassignmentKey(scope, change),
    queryFn: () => readReassignmentData(scope, change, timezone),
  });
}

/** Returns a function that reads the data of `useReassignmentQuery` from the server and caches it. */
export function useReassignmentLoader(): (change: AvailabilityChange) => Promise<ReassignmentData> {
  const scope = useShopScope();
  const { timezone } = useShop();
  const queryClient = useQueryClient();
  return (change) =>
    queryClient.query({
      queryKey: getReassignmentKey(scope, change),
      queryFn: () => readReassignmentData(scope, change, timezone),
      staleTime: 0,
    });
}
