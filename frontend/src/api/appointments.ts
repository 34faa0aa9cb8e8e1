import { ACTIVE_STATUSES, addDays, LIMITS, type Appointment } from '@chairday/domain';
import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore/lite';
import {
  findListedAppointment,
  getDatesKey,
  getDetailKey,
  getSelectionKey,
  listStoredSince,
  mergeAppointments,
  selectLatest,
} from './appointment-cache';
import { readDocument, readDocuments } from './read-documents';
import { useShopScope } from './shop-scope';

export { storeAppointments } from './appointment-cache';

export const UP_NEXT_COUNT = 3;
const PENDING_LIMIT = 50;
const UNMARKED_DAY_COUNT = 30;
const SEARCH_CUSTOMER_LIMIT = 10;
const SEARCH_UPCOMING_LIMIT = 20;
const SEARCH_PAST_LIMIT = 10;

/** The appointments from `firstDate` to `lastDate` in every status, by start. */
export function useAppointmentsQuery(firstDate: string, lastDate = firstDate): UseQueryResult<Appointment[]> {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDatesKey(scope, firstDate, lastDate),
    queryFn: async () => {
      const requestedAt = Date.now();
      const constraints = [where('date', '>=', firstDate), where('date', '<=', lastDate)];
      const appointments = await readDocuments(scope, 'appointments', constraints);
      // A change that arrived while the read was in flight can be later than its result.
      return mergeAppointments(listStoredSince(queryClient, scope, requestedAt), appointments, firstDate, lastDate);
    },
  });
}

/** Starts from a loaded list's copy when there is one, so it is available at once and offline. */
export function useAppointmentQuery(appointmentId: string): UseQueryResult<Appointment> {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  const queryKey = getDetailKey(scope, appointmentId);
  return useQuery({
    queryKey,
    queryFn: async () => {
      const appointment = await readDocument(scope, 'appointments', appointmentId);
      return selectLatest(queryClient.getQueryData<Appointment>(queryKey), appointment);
    },
    initialDataUpdatedAt: 0,
    initialData: () => findListedAppointment(queryClient, scope, appointmentId),
  });
}

/** An entry of the result may have changed since it was read: callers check its status and time again. */
function useSelectionQuery(name: string, today: string, constraints: QueryConstraint[]): UseQueryResult<Appointment[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getSelectionKey(scope, name, today),
    queryFn: () => readDocuments(scope, 'appointments', constraints),
  });
}

/** The bookings from today on that wait for a confirmation. */
export function usePendingAppointmentsQuery(today: string): UseQueryResult<Appointment[]> {
  return useSelectionQuery('pending', today, [
    where('status', '==', 'pending'),
    where('date', '>=', today),
    orderBy('date'),
    orderBy('start'),
    limit(PENDING_LIMIT),
  ]);
}

/** The appointments of recent days, today excluded, that are still confirmed. */
export function useUnmarkedAppointmentsQuery(today: string): UseQueryResult<Appointment[]> {
  return useSelectionQuery('unmarked', today, [
    where('status', '==', 'confirmed'),
    where('date', '>=', addDays(today, -UNMARKED_DAY_COUNT)),
    where('date', '<', today),
    orderBy('date'),
    orderBy('start'),
    limit(LIMITS.appointmentsPerChange),
  ]);
}

/** The first pending or confirmed appointments after today. */
export function useLaterAppointmentsQuery(today: string): UseQueryResult<Appointment[]> {
  return useSelectionQuery('later', today, [
    where('status', 'in', ACTIVE_STATUSES),
    where('date', '>', today),
    orderBy('date'),
    orderBy('start'),
    limit(UP_NEXT_COUNT),
  ]);
}

/** The next appointments of the first `customerIds` from the instant `from` on, then their latest earlier ones. */
export function useAppointmentSearchQuery(customerIds: readonly string[], from: number): UseQueryResult<Appointment[]> {
  const scope = useShopScope();
  const searchedIds = customerIds.slice(0, SEARCH_CUSTOMER_LIMIT);
  const readMatches = (...constraints: QueryConstraint[]): Promise<Appointment[]> =>
    readDocuments(scope, 'appointments', [where('customer_id', 'in', searchedIds), ...constraints]);
  return useQuery({
    queryKey: getSelectionKey(scope, 'search', String(from), ...searchedIds),
    placeholderData: keepPreviousData,
    queryFn: async () => {
      if (searchedIds.length === 0) return [];
      const matches = await Promise.all([
        readMatches(where('start', '>=', new Date(from)), orderBy('start'), limit(SEARCH_UPCOMING_LIMIT)),
        readMatches(where('start', '<', new Date(from)), orderBy('start', 'desc'), limit(SEARCH_PAST_LIMIT)),
      ]);
      return matches.flat();
    },
  });
}

/** Whether the shop has ever had an appointment. It reads one document at most. */
export function useHasAppointmentsQuery(): UseQueryResult<boolean> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getSelectionKey(scope, 'any'),
    queryFn: () => readDocuments(scope, 'appointments', [limit(1)]),
    select: (appointments) => appointments.length > 0,
  });
}
