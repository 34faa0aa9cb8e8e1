import {
  customerMessageSchema,
  isUnresolvedFailure,
  Refusal,
  type composeMessageOperation,
  type NotificationLog,
  type RequestOf,
  type resolveFailedMessageOperation,
  type ResponseOf,
  type retryMessageOperation,
} from '@chairday/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection, hasGrpcCode, listData } from '../platform/firestore';
import { deliverMessage } from './deliver-message';
import { readMessageLogs, writeFailureFlag } from './message-logs';
import { isSubjectCurrent, readMessageSubject, renderMessage, type MessageSubject } from './message-subject';
import { getMessageCollection } from './outbox';

async function readRequiredLog(context: ShopContext, messageId: string): Promise<NotificationLog> {
  const [log] = await readMessageLogs(context, messageId);
  if (log === undefined) throw new Refusal('not_found', `Message ${messageId} has no notification log`);
  return log;
}

async function readCurrentSubject(context: ShopContext, log: NotificationLog): Promise<MessageSubject> {
  const subject = await readMessageSubject(context, log);
  if (subject && isSubjectCurrent(log, subject, context.now)) return subject;
  throw new Refusal('message_outdated', `Message ${log.message_id} no longer describes the current state`);
}

/** The message keeps its id, so its sent channels are skipped and the gateway gets the same idempotency key. */
export async function handleRetryMessage(
  context: ShopContext,
  { message_id }: RequestOf<typeof retryMessageOperation>,
): Promise<ResponseOf<typeof retryMessageOperation>> {
  const log = await readRequiredLog(context, message_id);
  await readCurrentSubject(context, log);
  const reference = getMessageCollection(context).doc(message_id);
  const queueFields = { id: message_id, is_online: false, deliver_at: context.now, attempt_count: 0 };
  await reference.create({ ...customerMessageSchema.parse(log), ...queueFields }).catch((error: unknown) => {
    if (!hasGrpcCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  });
  await deliverMessage(context, message_id);

  if ((await reference.get()).exists) return { status: 'queued' };
  const logs = await readMessageLogs(context, message_id);
  return { status: logs.some((item) => item.status === 'failed') ? 'failed' : 'sent' };
}

export async function handleComposeMessage(
  context: ShopContext,
  { message_id }: RequestOf<typeof composeMessageOperation>,
): Promise<ResponseOf<typeof composeMessageOperation>> {
  const log = await readRequiredLog(context, message_id);
  const subject = await readCurrentSubject(context, log);
  const { id, phone } = subject.customer;
  if (phone === null) throw new Refusal('no_recipient', `Customer ${id} has no phone`);
  return { phone, text: (await renderMessage(context, log, subject)).sms };
}

/** The flag follows the appointment's latest message, so resolving an older one leaves it set. */
async function isLatestMessage(
  context: ShopContext,
  { appointment_id, message_id }: NotificationLog,
): Promise<boolean> {
  const logs = getShopCollection(context, 'notification_logs').where('appointment_id', '==', appointment_id);
  const [latest] = listData(await logs.orderBy('created_at', 'desc').limit(1).get());
  return latest?.message_id === message_id;
}

export async function handleResolveFailedMessage(
  context: ShopContext,
  { message_id, resolution }: RequestOf<typeof resolveFailedMessageOperation>,
): Promise<ResponseOf<typeof resolveFailedMessageOperation>> {
  const log = await readRequiredLog(context, message_id);
  const flaggedId = (await isLatestMessage(context, log)) ? log.appointment_id : null;
  const failures = (await readMessageLogs(context, message_id)).filter(isUnresolvedFailure);
  await context.db.runTransaction(async (transaction) => {
    const appointments = getShopCollection(context, 'appointments');
    const appointment = flaggedId === null ? undefined : (await transaction.get(appointments.doc(flaggedId))).data();
    for (const { id } of failures)
      transaction.update(getShopCollection(context, 'notification_logs').doc(id), { resolution });
    if (appointment) writeFailureFlag(transaction, context, appointment, false);
  });
  return {};
}
