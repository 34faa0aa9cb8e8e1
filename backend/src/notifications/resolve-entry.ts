import { findChangeMessage, notifiedStateSchema, type Appointment, type ChangeMessage } from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection, listData, readSnapshots } from '../platform/firestore';
import { groupBySeries } from './group-by-series';
import {
  getEntryCollection,
  getMessageCollection,
  getNotifiedStateCollection,
  type OutboxEntry,
  type QueuedAlert,
  type QueuedCustomerMessage,
} from './outbox';

/** Compares each changed appointment with what its customer was last told, and stores the new notified state. */
async function resolveChanges(
  transaction: Transaction,
  context: ShopContext,
  { changes }: OutboxEntry,
): Promise<(ChangeMessage & { appointment: Appointment })[]> {
  const states = getNotifiedStateCollection(context);
  const appointmentIds = changes.map((change) => change.appointment_id);
  const [appointmentSnapshots, stateSnapshots] = await Promise.all([
    readSnapshots(transaction, getShopCollection(context, 'appointments'), appointmentIds),
    readSnapshots(transaction, states, appointmentIds),
  ]);

  return changes.flatMap(({ version, baseline }, index) => {
    const appointment = appointmentSnapshots[index]?.data();
    if (appointment === undefined || appointment.customer_id === null) return [];
    const stored = stateSnapshots[index]?.data();
    if (appointment.version !== version) {
      // A later change has its own entry, which waits for its own undo window and sends the message.
      if (stored === undefined) transaction.set(states.doc(appointment.id), baseline);
      return [];
    }
    transaction.set(states.doc(appointment.id), notifiedStateSchema.parse(appointment));
    const message = findChangeMessage(stored ?? baseline, appointment, context.now);
    return message ? { ...message, appointment } : [];
  });
}

async function createCustomerMessages(
  transaction: Transaction,
  context: ShopContext,
  entry: OutboxEntry,
): Promise<QueuedCustomerMessage[]> {
  const fields = { is_online: entry.actor_id === null, deliver_at: context.now, attempt_count: 0 };
  if (entry.customer_id !== null) {
    const { id, customer_id } = entry;
    return [
      {
        ...fields,
        is_online: false,
        id,
        kind: 'portal_invite',
        appointment_id: null,
        customer_id,
        start: null,
        appointment_count: 0,
      },
    ];
  }
  const groups = groupBySeries(await resolveChanges(transaction, context, entry));
  return groups.map(({ first: { kind, start, appointment }, count }) => ({
    ...fields,
    id: `change_${appointment.id}_${appointment.version}`,
    kind,
    appointment_id: appointment.id,
    customer_id: appointment.customer_id,
    start,
    appointment_count: count,
  }));
}

/** One message for each alert and each member with a push token, except the member who made the change. */
async function createAlertMessages(context: ShopContext, entry: OutboxEntry): Promise<QueuedAlert[]> {
  if (entry.alert_ids.length === 0) return [];
  const members = listData(await getShopCollection(context, 'members').get());
  const recipients = members.filter((member) => member.push_token !== null && member.user_id !== entry.actor_id);
  return entry.alert_ids.flatMap((alert_id) =>
    recipients.map(({ user_id }) => ({
      id: `alert_${alert_id}_${user_id}`,
      kind: 'member_alert',
      alert_id,
      user_id,
      deliver_at: context.now,
      attempt_count: 0,
    })),
  );
}

/** Replaces a due entry with its messages, and returns their ids. A second call for the entry returns none. */
export async function resolveEntry(context: ShopContext, entry: OutboxEntry): Promise<string[]> {
  const reference = getEntryCollection(context).doc(entry.id);
  const alertMessages = await createAlertMessages(context, entry);
  return context.db.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return [];
    const messages = [...(await createCustomerMessages(transaction, context, entry)), ...alertMessages];
    for (const message of messages) transaction.set(getMessageCollection(context).doc(message.id), message);
    transaction.delete(reference);
    return messages.map((message) => message.id);
  });
}
