import type {
  Appointment,
  AppointmentChangeResult,
  changeAppointmentStatusOperation,
  RequestOf,
} from '@chairday/domain';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeStatusMutation, useStoreAppointments } from '../api/appointment-changes';
import { createId } from '../api/create-id';
import { PaymentSheet } from '../components/sales/PaymentSheet';
import { openSheet, playHaptic } from '../components/ui';
import { useUndoToast } from './use-undo-toast';

type StatusRequest = RequestOf<typeof changeAppointmentStatusOperation>;

export interface AppointmentActions {
  /** Shows `status` at once, then confirms it with Undo or rolls it back. `scope` defaults to `single`. */
  changeStatus: (
    appointments: readonly Appointment[],
    status: StatusRequest['status'],
    scope?: StatusRequest['scope'],
  ) => void;
}

export function useAppointmentActions(): AppointmentActions {
  const { t } = useTranslation();
  const statusChange = useChangeStatusMutation();
  const storeAppointments = useStoreAppointments();
  const showUndoToast = useUndoToast();

  function confirmChange(result: AppointmentChangeResult, status: StatusRequest['status']): void {
    const [appointment, ...others] = result.appointments;
    // The result is empty when another device had already set `status`.
    if (appointment === undefined) return;
    playHaptic('success');
    if (others.length > 0) {
      showUndoToast(t(`booking.bulkStatusToast.${status}`, { count: result.appointments.length }), result);
      return;
    }
    const name = appointment.customer_name ?? t('common.walkIn');
    const paymentAction = {
      label: t('booking.addPayment'),
      onPress: () => openSheet(createElement(PaymentSheet, { appointment })),
    };
    showUndoToast(t(`booking.statusToast.${status}`, { name }), result, status === 'completed' ? [paymentAction] : []);
  }

  return {
    changeStatus(appointments, status, scope = 'single') {
      storeAppointments(appointments.map((appointment) => ({ ...appointment, status })));
      // The promise settles after the caller has unmounted too, which the callbacks of `mutate` do not.
      statusChange
        .mutateAsync({ change_id: createId(), appointment_ids: appointments.map(({ id }) => id), status, scope })
        .then(
          (result) => confirmChange(result, status),
          () => storeAppointments(appointments),
        );
    },
  };
}
