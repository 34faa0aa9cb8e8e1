import { messageChannelSchema, type Appointment, type MessageChannel, type NotificationLog } from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { encodeFields, getShopCollection, type ShopScope } from '../platform/firestore';

export function getLogId(messageId: string, channel: MessageChannel): string {
  return `${messageId}_${channel}`;
}

export async function readMessageLogs(scope: ShopScope, messageId: string): Promise<NotificationLog[]> {
  const collection = getShopCollection(scope, 'notification_logs');
  const snapshots = await Promise.all(
    messageChannelSchema.options.map((channel) => collection.doc(getLogId(messageId, channel)).get()),
  );
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

/** Other devices reload the logs when `updated_at` changes, so a repeated failure also sets it. */
export function writeFailureFlag(
  transaction: Transaction,
  context: ShopContext,
  appointment: Appointment,
  hasFailedMessage: boolean,
): void {
  if (!hasFailedMessage && !appointment.has_failed_message) return;
  // `context.now` precedes the send, during which another change can store a later `updated_at`.
  const updated_at = Math.max(context.now, appointment.updated_at + 1);
  transaction.update(
    getShopCollection(context, 'appointments').doc(appointment.id),
    encodeFields({ has_failed_message: hasFailedMessage, updated_at }),
  );
}
