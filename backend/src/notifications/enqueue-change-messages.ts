import {
  CUSTOMER_ACTOR_ID,
  findAlertKind,
  notifiedStateSchema,
  UNDO_WINDOW_MS,
  type Appointment,
  type AppointmentEvent,
  type MemberAlert,
  type NotifiedState,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChangeContext, CommittedChange } from '../appointments/appointment-change';
import { getShopCollection } from '../platform/firestore';
import { groupBySeries } from './group-by-series';
import { getEntryCollection, getNotifiedStateCollection, type ChangedAppointment } from './outbox';
import { updateReminder } from './reminders';

interface StoredChange {
  event: AppointmentEvent;
  appointment: Appointment;
}

function getAlertId(appointmentId: string, version: number): string {
  return `${appointmentId}_${version}`;
}

/** Stores the alerts of `changes` and returns their ids. An undo deletes the alert of the change that it reverts. */
function writeAlerts(transaction: Transaction, context: ChangeContext, changes: StoredChange[]): string[] {
  const collection = getShopCollection(context, 'member_alerts');
  for (const { event } of changes) {
    if (event.kind === 'undone')
      transaction.delete(collection.doc(getAlertId(event.appointment_id, event.version - 1)));
  }
  const alerted = changes.flatMap(({ event, appointment }) => {
    const kind = findAlertKind(event);
    return kind ? { kind, appointment } : [];
  });
  const alerts = groupBySeries(alerted).map(({ first: { kind, appointment }, count }): MemberAlert => ({
    id: getAlertId(appointment.id, appointment.version),
    kind,
    appointment_id: appointment.id,
    appointment_count: count,
    customer_id: appointment.customer_id,
    customer_name: appointment.customer_name,
    worker_id: appointment.worker_id,
    start: appointment.start,
    actor_id: context.member?.user_id ?? CUSTOMER_ACTOR_ID,
    created_at: context.now,
  }));
  for (const alert of alerts) transaction.set(collection.doc(alert.id), alert);
  return alerts.map((alert) => alert.id);
}

/** The customer of a new appointment knows nothing of it, unless it is their own pending request. */
function getBaseline({ event, appointment }: StoredChange): NotifiedState {
  const isKnown = event.before !== null || appointment.status === 'pending';
  const customer_id = isKnown ? appointment.customer_id : null;
  return notifiedStateSchema.parse({ ...(event.before ?? event.after), customer_id });
}

function listCustomerChanges(
  transaction: Transaction,
  context: ChangeContext,
  changes: StoredChange[],
): ChangedAppointment[] {
  const relevant = changes.filter(
    ({ event, appointment }) =>
      appointment.customer_id !== null && Math.max(appointment.start, event.before?.start ?? 0) > context.now,
  );
  if (context.shop.notify_on_change) {
    return relevant.map((change) => ({
      appointment_id: change.appointment.id,
      version: change.appointment.version,
      baseline: getBaseline(change),
    }));
  }
  // The shop informs the customer itself, so the stored state no longer says what they know.
  for (const { appointment } of relevant) transaction.delete(getNotifiedStateCollection(context).doc(appointment.id));
  return [];
}

/** Adds the reminders, alerts and outbox entry of `change` to its transaction. It only writes: the reads have ended. */
export function enqueueChangeMessages(transaction: Transaction, context: ChangeContext, change: CommittedChange): void {
  const { shop, member, now } = context;
  const storedChanges = change.events.flatMap((event, index) => {
    const appointment = change.appointments[index];
    return appointment ? { event, appointment } : [];
  });
  for (const { event, appointment } of storedChanges) updateReminder(transaction, context, event, appointment);
  const storedAlertIds = writeAlerts(transaction, context, storedChanges);
  const alert_ids = shop.notify_members ? storedAlertIds : [];
  const changes = listCustomerChanges(transaction, context, storedChanges);
  if (changes.length === 0 && alert_ids.length === 0) return;

  // Neither a new booking nor a customer's own change can be undone.
  const waitsForUndo = member !== undefined && change.events.some((event) => event.kind !== 'created');
  const reference = getEntryCollection(context).doc();
  transaction.create(reference, {
    id: reference.id,
    changes,
    alert_ids,
    customer_id: null,
    actor_id: member?.user_id ?? null,
    deliver_at: waitsForUndo ? now + UNDO_WINDOW_MS : now,
  });
}
