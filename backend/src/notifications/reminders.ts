import { findReminderTime, type Appointment, type AppointmentEvent } from '@chairday/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection, listData } from '../platform/firestore';
import { getMessageCollection, type QueuedCustomerMessage, type QueuedMessage } from './outbox';

/** The id includes `start`: a new start gets a new reminder, and the log of an earlier one prevents its repetition. */
function getReminderReference(context: ShopContext, id: string, start: number): DocumentReference<QueuedMessage> {
  return getMessageCollection(context).doc(`reminder_${id}_${start}`);
}

function createReminder(
  context: ShopContext,
  { id, start, status, source, customer_id }: Appointment,
  isMoved: boolean,
): QueuedCustomerMessage | null {
  const deliver_at = findReminderTime(context.shop, { start, isMoved }, context.now);
  if (status !== 'confirmed' || customer_id === null || deliver_at === null) return null;
  return {
    id: getReminderReference(context, id, start).id,
    kind: 'reminder',
    appointment_id: id,
    customer_id,
    start,
    appointment_count: 1,
    is_online: source !== 'admin',
    deliver_at,
    attempt_count: 0,
  };
}

/** Replaces the reminder of `appointment` after `event`. It only writes. */
export function updateReminder(
  transaction: Transaction,
  context: ShopContext,
  { before }: AppointmentEvent,
  appointment: Appointment,
): void {
  const isMoved = before !== null && before.start !== appointment.start;
  if (before?.status === 'confirmed' && (isMoved || appointment.status !== 'confirmed')) {
    transaction.delete(getReminderReference(context, appointment.id, before.start));
  }
  const reminder = createReminder(context, appointment, isMoved);
  if (reminder) transaction.set(getMessageCollection(context).doc(reminder.id), reminder);
}

/** Applies a changed `reminder_hours` to the upcoming appointments. A reminder whose new time has passed is dropped. */
export async function rescheduleReminders(context: ShopContext): Promise<void> {
  const upcoming = await getShopCollection(context, 'appointments').where('start', '>', new Date(context.now)).get();
  const batch = context.db.batch();
  for (const appointment of listData(upcoming)) {
    const reference = getReminderReference(context, appointment.id, appointment.start);
    const reminder = createReminder(context, appointment, false);
    if (reminder) batch.set(reference, reminder);
    else batch.delete(reference);
  }
  await batch.commit();
}
