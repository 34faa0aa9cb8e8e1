import {
  appointmentStateSchema,
  needsSlotCheck,
  summarizeWorkerDay,
  type AppointmentChangeResult,
  type AppointmentEvent,
  type WorkerDaySlots,
} from '@chairday/domain';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import { refreshCustomerSummaries } from '../customers/refresh-summary';
import { enqueueChangeMessages } from '../notifications/enqueue-change-messages';
import { getShopCollection, listData, readRequiredDocuments, type ShopScope } from '../platform/firestore';
import { allocateSlots, type Allocation } from './allocate-slots';
import type { ChangeContext, ChangeRequest, CommittedChange } from './appointment-change';
import { readScheduleRules, readWorkerDays } from './schedule-snapshot';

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

function writeWorkerDay(transaction: Transaction, context: ChangeContext, day: WorkerDaySlots): void {
  const workers = { [day.worker_id]: summarizeWorkerDay(day.rows, context.shop.timezone) };
  transaction.set(getShopCollection(context, 'worker_day_slots').doc(day.id), day);
  // mergeFields replaces this worker's entry whole, without reading the entries of other workers.
  transaction.set(
    getShopCollection(context, 'daily_stats').doc(day.date),
    { date: day.date, workers },
    { mergeFields: ['date', new FieldPath('workers', day.worker_id)] },
  );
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
    readWorkerDays(transaction, context, touched),
  ]);
  const allocation = allocateSlots(context, plan, rules, storedDays);
  const committed = createCommittedChange(context, changeId, allocation);

  for (const appointment of committed.appointments) {
    transaction.set(getShopCollection(context, 'appointments').doc(appointment.id), appointment);
  }
  for (const event of committed.events) transaction.create(eventCollection.doc(event.id), event);
  for (const day of allocation.workerDays) writeWorkerDay(transaction, context, day);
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
  const { appointments, skipped, customerIds } = await context.db.runTransaction((transaction) =>
    runChange(transaction, context, request),
  );
  await refreshCustomerSummaries(context, customerIds);
  return { change_id: request.changeId, appointments, skipped };
}
