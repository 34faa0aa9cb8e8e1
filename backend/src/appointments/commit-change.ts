import {
  appointmentStateSchema,
  needsSlotCheck,
  type AppointmentChangeResult,
  type AppointmentEvent,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { refreshCustomerSummaries } from '../customers/refresh-summary';
import { enqueueChangeMessages } from '../notifications/enqueue-change-messages';
import { getShopCollection, listData, readRequiredDocuments, type ShopScope } from '../platform/firestore';
import { runOptimisticTransaction } from '../platform/optimistic-transaction';
import { allocateSlots, type Allocation } from './allocate-slots';
import type { ChangeContext, ChangeRequest, CommittedChange } from './appointment-change';
import { readScheduleRules } from './schedule-snapshot';
import { readWorkerDays, writeWorkerDays } from './worker-day-store';

/** Events never change, so they are read outside the transaction and take no lock. */
export async function readChangeEvents(scope: ShopScope, changeId: string): Promise<AppointmentEvent[]> {
  const snapshot = await getShopCollection(scope, 'appointment_events').where('change_id', '==', changeId).get();
  return listData(snapshot).sort((first, second) => first.change_index - second.change_index);
}

async function readCommittedChange(
  transaction: Transaction,
  context: ChangeContext,
  firstEvent: AppointmentEvent,
): Promise<CommittedChange> {
  const events = await readChangeEvents(context, firstEvent.change_id);
  const appointmentIds = events.map((event) => event.appointment_id);
  const appointments = await readRequiredDocuments(
    transaction,
    getShopCollection(context, 'appointments'),
    appointmentIds,
  );
  return { appointments, events, skipped: firstEvent.skipped };
}

function createCommittedChange(context: ChangeContext, changeId: string, allocation: Allocation): CommittedChange {
  const { member, now } = context;
  const changes = allocation.changes.map((change) => ({
    ...change,
    after: { ...change.after, version: (change.before?.version ?? 0) + 1, updated_at: now },
  }));
  const events = changes.map(({ kind, before, after }, index) => ({
    id: `${changeId}_${index}`,
    appointment_id: after.id,
    change_id: changeId,
    change_index: index,
    kind,
    actor: member ? { user_id: member.user_id, email: member.email } : null,
    customer_id: after.customer_id,
    customer_name: after.customer_name,
    before: before && appointmentStateSchema.parse(before),
    after: appointmentStateSchema.parse(after),
    version: after.version,
    skipped: index === 0 ? allocation.skipped : [],
    created_at: now,
  }));
  return { appointments: changes.map((change) => change.after), events, skipped: allocation.skipped };
}

async function runChange(
  transaction: Transaction,
  context: ChangeContext,
  { changeId, createPlan }: ChangeRequest,
): Promise<CommittedChange & { customerIds: (string | null)[] }> {
  const eventCollection = getShopCollection(context, 'appointment_events');
  const firstEvent = (await transaction.get(eventCollection.doc(`${changeId}_0`))).data();
  if (firstEvent) {
    const committed = await readCommittedChange(transaction, context, firstEvent);
    return { ...committed, customerIds: committed.appointments.map((item) => item.customer_id) };
  }

  const plan = await createPlan(transaction);
  const touched = plan.changes.flatMap(({ before, after }) => (before ? [before, after] : [after]));
  const checked = plan.changes.filter(needsSlotCheck).map((change) => change.after);
  const [rules, storedDays] = await Promise.all([
    readScheduleRules(transaction, context, checked),
    readWorkerDays(context, touched),
  ]);
  const days = storedDays.map(({ day }) => day);
  const allocation = allocateSlots(context, plan, rules, days);
  const committed = createCommittedChange(context, changeId, allocation);

  for (const appointment of committed.appointments) {
    transaction.set(getShopCollection(context, 'appointments').doc(appointment.id), appointment);
  }
  for (const event of committed.events) transaction.create(eventCollection.doc(event.id), event);
  writeWorkerDays(transaction, context, storedDays, allocation.workerDays);
  enqueueChangeMessages(transaction, context, committed);
  plan.writeRelatedDocuments?.(committed.appointments);
  return { ...committed, customerIds: touched.map((appointment) => appointment.customer_id) };
}

/**
 * The only writer of an appointment's time, status and price. One transaction checks the free slot rule and
 * stores the appointments, their slot documents, history events, daily statistics and outbox messages.
 */
export async function commitAppointmentChange(
  context: ChangeContext,
  request: ChangeRequest,
): Promise<AppointmentChangeResult> {
  const { appointments, skipped, customerIds } = await runOptimisticTransaction(context.db, (transaction) =>
    runChange(transaction, context, request),
  );
  await refreshCustomerSummaries(context, customerIds);
  return { change_id: request.changeId, appointments, skipped };
}
