import {
  findTransitionRefusal,
  isActiveStatus,
  Refusal,
  type Appointment,
  type AppointmentChangeResult,
  type AppointmentStatus,
  type changeAppointmentStatusOperation,
  type RequestOf,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getRequiredData, getShopCollection, readRequiredDocuments } from '../platform/firestore';
import type { AppointmentChange, ChangeContext } from './appointment-change';
import { commitAppointmentChange } from './commit-change';
import { readOccurrences } from './read-appointments';

/** Completing an appointment stores the worker's current rate, so a later rate does not rewrite past earnings. */
export async function planStatusChange(
  transaction: Transaction,
  context: ChangeContext,
  before: Appointment,
  status: AppointmentStatus,
): Promise<AppointmentChange> {
  const reason = findTransitionRefusal(before, status, context.now);
  if (reason) throw new Refusal(reason, `Appointment ${before.id} cannot change from ${before.status} to ${status}`);
  if (status !== 'completed') return { kind: 'status_changed', before, after: { ...before, status } };

  const worker = getRequiredData(await transaction.get(getShopCollection(context, 'workers').doc(before.worker_id)));
  const after = { ...before, status, commission_percent: worker.service_commission_percent };
  return { kind: 'status_changed', before, after };
}

/** An appointment that already has `status` is left as it is, so a repeated request has no effect. */
export function handleChangeAppointmentStatus(
  context: ChangeContext,
  { change_id, appointment_ids, status, scope }: RequestOf<typeof changeAppointmentStatusOperation>,
): Promise<AppointmentChangeResult> {
  return commitAppointmentChange(context, {
    changeId: change_id,
    createPlan: async (transaction) => {
      const selected = await readRequiredDocuments(
        transaction,
        getShopCollection(context, 'appointments'),
        appointment_ids,
      );
      const occurrences = await Promise.all(selected.map((item) => readOccurrences(transaction, context, item, scope)));
      const changes = occurrences
        .flat()
        .filter((appointment) => appointment.status !== status)
        .filter((appointment) => scope === 'single' || isActiveStatus(appointment.status))
        .map((appointment) => planStatusChange(transaction, context, appointment, status));
      return { changes: await Promise.all(changes) };
    },
  });
}
