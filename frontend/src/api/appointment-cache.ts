import { compareByStart, type Appointment } from '@chairday/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getShopQueryKey, type ShopScope } from './shop-scope';

type CacheScope = Pick<ShopScope, 'shopId'>;

/** A complete list of a date range: a change adds, replaces and removes its entries. */
export function getDatesKey(scope: CacheScope, ...dates: string[]): QueryKey {
  return getShopQueryKey(scope, 'appointments', 'dates', ...dates);
}

/** A filtered or limited list: a change replaces its entries, and only a reload adds or removes one. */
export function getSelectionKey(scope: CacheScope, ...parameters: string[]): QueryKey {
  return getShopQueryKey(scope, 'appointments', 'selection', ...parameters);
}

export function getDetailKey(scope: CacheScope, ...appointmentId: string[]): QueryKey {
  return getShopQueryKey(scope, 'appointments', 'detail', ...appointmentId);
}

/** Whether `storeAppointments` keeps the query with this key complete, so that a change needs no reload. */
export function isMaintainedKey(queryKey: QueryKey): boolean {
  return queryKey[3] === 'dates' || queryKey[3] === 'detail';
}

/** Replies, snapshots and polls arrive in any order, so the later revision wins. A tie goes to `incoming`. */
export function selectLatest(stored: Appointment | undefined, incoming: Appointment): Appointment {
  if (stored === undefined) return incoming;
  const lead = stored.version - incoming.version || stored.updated_at - incoming.updated_at;
  return lead > 0 ? stored : incoming;
}

/** The latest revision of each appointment in `stored` and `incoming` that lies within the dates, by start. */
export function mergeAppointments(
  stored: readonly Appointment[],
  incoming: readonly Appointment[],
  firstDate: string,
  lastDate: string,
): Appointment[] {
  const appointmentsById = new Map(stored.map((appointment) => [appointment.id, appointment]));
  for (const appointment of incoming) {
    appointmentsById.set(appointment.id, selectLatest(appointmentsById.get(appointment.id), appointment));
  }
  return [...appointmentsById.values()]
    .filter((appointment) => firstDate <= appointment.date && appointment.date <= lastDate)
    .sort((first, second) => compareByStart(first, second) || (first.id < second.id ? -1 : 1));
}

/** The appointments that `storeAppointments` has received at or after `instant`. */
export function listStoredSince(queryClient: QueryClient, scope: CacheScope, instant: number): Appointment[] {
  return queryClient
    .getQueriesData<Appointment>({
      queryKey: getDetailKey(scope),
      predicate: (query) => query.state.dataUpdatedAt >= instant,
    })
    .flatMap(([, appointment]) => appointment ?? []);
}

/** The copy of an appointment in any loaded list. */
export function findListedAppointment(
  queryClient: QueryClient,
  scope: CacheScope,
  appointmentId: string,
): Appointment | undefined {
  return [getDatesKey(scope), getSelectionKey(scope)]
    .flatMap((queryKey) => queryClient.getQueriesData<Appointment[]>({ queryKey }))
    .flatMap(([, appointments]) => appointments ?? [])
    .find((appointment) => appointment.id === appointmentId);
}

function updateLists(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateList: (cached: Appointment[], queryKey: QueryKey) => Appointment[],
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    // One changed entry does not make a stale list fresh.
    const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
    queryClient.setQueryData<Appointment[]>(queryKey, (cached) => cached && updateList(cached, queryKey), {
      updatedAt,
    });
  }
}

/** Writes `changed` into every cached list and detail. */
export function storeAppointments(queryClient: QueryClient, scope: CacheScope, changed: readonly Appointment[]): void {
  const latest = changed.map((appointment) => {
    const detailKey = getDetailKey(scope, appointment.id);
    const revision = selectLatest(queryClient.getQueryData<Appointment>(detailKey), appointment);
    queryClient.setQueryData(detailKey, revision);
    return revision;
  });
  updateLists(queryClient, getDatesKey(scope), (cached, queryKey) => {
    const [firstDate = '', lastDate = ''] = queryKey.slice(-2).map(String);
    return mergeAppointments(cached, latest, firstDate, lastDate);
  });
  updateLists(queryClient, getSelectionKey(scope), (cached) =>
    cached.map((stored) => selectLatest(stored, latest.find(({ id }) => id === stored.id) ?? stored)),
  );
}
