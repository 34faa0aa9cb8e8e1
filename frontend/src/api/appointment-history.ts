import { UNDO_WINDOW_MS, type Appointment, type AppointmentEvent, type NotificationLog } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

const MAX_ROW_COUNT = 100;
const DELIVERY_POLL_INTERVAL_MS = 3000;
const DELIVERY_PERIOD_MS = 3 * UNDO_WINDOW_MS;

function createConstraints(appointmentId: string): QueryConstraint[] {
  return [where('appointment_id', '==', appointmentId), orderBy('created_at', 'desc'), limit(MAX_ROW_COUNT)];
}

/** Newest first. */
export function useAppointmentEventsQuery(appointmentId: string): UseQueryResult<AppointmentEvent[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'appointment_events', 'history', appointmentId),
    queryFn: () => readDocuments(scope, 'appointment_events', createConstraints(appointmentId)),
  });
}

/** Newest first. A successful delivery leaves the appointment unchanged, so the query polls for a while after a change. */
export function useMessageLogsQuery({ id, updated_at }: Appointment): UseQueryResult<NotificationLog[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'notification_logs', 'history', id),
    queryFn: () => readDocuments(scope, 'notification_logs', createConstraints(id)),
    staleTime: DELIVERY_POLL_INTERVAL_MS,
    refetchInterval: () => Math.abs(Date.now() - updated_at) < DELIVERY_PERIOD_MS && DELIVERY_POLL_INTERVAL_MS,
  });
}
