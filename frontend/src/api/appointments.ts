import { compareByStart, type Appointment } from '@chairday/domain';
import { useQuery, useQueryClient, type QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { readDocument, readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';

function getDatesKey(scope: ShopScope, ...dates: string[]): QueryKey {
  return getShopQueryKey(scope, 'appointments', 'dates', ...dates);
}

function getDetailKey(scope: ShopScope, appointmentId: string): QueryKey {
  return getShopQueryKey(scope, 'appointments', 'detail', appointmentId);
}

/** The appointments from `firstDate` to `lastDate` in every status, by start. */
export function useAppointmentsQuery(firstDate: string, lastDate = firstDate): UseQueryResult<Appointment[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getDatesKey(scope, firstDate, lastDate),
    queryFn: async () => {
      const constraints = [where('date', '>=', firstDate), where('date', '<=', lastDate)];
      return (await readDocuments(scope, 'appointments', constraints)).sort(compareByStart);
    },
  });
}

/** Starts from a loaded day's copy when there is one, so it is available at once and offline. */
export function useAppointmentQuery(appointmentId: string): UseQueryResult<Appointment> {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(scope, appointmentId),
    queryFn: () => readDocument(scope, 'appointments', appointmentId),
    initialDataUpdatedAt: 0,
    initialData: () =>
      queryClient
        .getQueriesData<Appointment[]>({ queryKey: getDatesKey(scope) })
        .flatMap(([, appointments]) => appointments ?? [])
        .find((appointment) => appointment.id === appointmentId),
  });
}

/** Writes `changed` into every cached date range and detail. */
export function storeAppointments(queryClient: QueryClient, scope: ShopScope, changed: readonly Appointment[]): void {
  for (const appointment of changed) queryClient.setQueryData(getDetailKey(scope, appointment.id), appointment);
  for (const [queryKey, cached] of queryClient.getQueriesData<Appointment[]>({ queryKey: getDatesKey(scope) })) {
    if (cached === undefined) continue;
    const [firstDate = '', lastDate = ''] = queryKey.slice(-2).map(String);
    const unchanged = cached.filter((appointment) => !changed.some((item) => item.id === appointment.id));
    const inRange = changed.filter((appointment) => firstDate <= appointment.date && appointment.date <= lastDate);
    queryClient.setQueryData(queryKey, [...unchanged, ...inRange].sort(compareByStart));
  }
}
