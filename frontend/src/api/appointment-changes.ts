import {
  changeAppointmentStatusOperation,
  moveAppointmentsOperation,
  saveAppointmentOperation,
  undoAppointmentChangeOperation,
  type Appointment,
  type AppointmentChangeResult,
} from '@chairday/domain';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { storeAppointments } from './appointments';
import type { HandledErrors } from './query-client';
import { useShopScope, type ShopResource, type ShopScope } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

export const APPOINTMENT_RESOURCES: ShopResource[] = [
  'appointments',
  'appointment_events',
  'customers',
  'daily_stats',
  'series',
];

const CHANGE_OPTIONS = {
  invalidates: APPOINTMENT_RESOURCES,
  updateCache: (result: AppointmentChangeResult, queryClient: QueryClient, scope: ShopScope): void =>
    storeAppointments(queryClient, scope, result.appointments),
};

export function useSaveAppointmentMutation(
  handledErrors?: HandledErrors,
): ShopMutation<typeof saveAppointmentOperation> {
  return useShopMutation(saveAppointmentOperation, { ...CHANGE_OPTIONS, handledErrors });
}

export function useMoveAppointmentsMutation(
  handledErrors?: HandledErrors,
): ShopMutation<typeof moveAppointmentsOperation> {
  return useShopMutation(moveAppointmentsOperation, { ...CHANGE_OPTIONS, handledErrors });
}

export function useChangeStatusMutation(): ShopMutation<typeof changeAppointmentStatusOperation> {
  return useShopMutation(changeAppointmentStatusOperation, CHANGE_OPTIONS);
}

export function useUndoChangeMutation(): ShopMutation<typeof undoAppointmentChangeOperation> {
  return useShopMutation(undoAppointmentChangeOperation, CHANGE_OPTIONS);
}

/** Returns a function that writes appointments into the cache, for an optimistic update or its rollback. */
export function useStoreAppointments(): (appointments: readonly Appointment[]) => void {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  return (appointments) => storeAppointments(queryClient, scope, appointments);
}
