import {
  customerMessageSchema,
  findNightEnd,
  messageChannelSchema,
  UNDO_WINDOW_MS,
  type DeliveryError,
  type MessageChannel,
  type NotificationLog,
} from '@chairday/domain';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection } from '../platform/firestore';
import { deliverEmail, deliverSms } from './channels';
import { getLogId, readMessageLogs, writeFailureFlag } from './message-logs';
import { isSubjectCurrent, readMessageSubject, renderMessage, type MessageSubject } from './message-subject';
import { getMessageCollection, MAX_ATTEMPT_COUNT, type QueuedCustomerMessage } from './outbox';

interface Recipient {
  channel: MessageChannel;
  to: string;
}

interface ChannelResult {
  channel: MessageChannel;
  error: DeliveryError | null;
}

/** The customer's addresses that have not received `message`. A portal invitation goes by SMS only. */
async function listRecipients(
  context: ShopContext,
  message: QueuedCustomerMessage,
  { customer }: MessageSubject,
): Promise<Recipient[]> {
  const addresses = { sms: customer.phone, email: message.kind === 'portal_invite' ? null : customer.email };
  const logs = await readMessageLogs(context, message.id);
  return messageChannelSchema.options.flatMap((channel) => {
    const to = addresses[channel];
    const isSent = logs.some((log) => log.channel === channel && log.status === 'sent');
    return to === null || isSent ? [] : { channel, to };
  });
}

async function sendToRecipients(
  context: ShopContext,
  message: QueuedCustomerMessage,
  subject: MessageSubject,
): Promise<ChannelResult[]> {
  const recipients = await listRecipients(context, message, subject);
  if (recipients.length === 0 || message.attempt_count > MAX_ATTEMPT_COUNT) {
    return recipients.map(({ channel }) => ({ channel, error: 'interrupted' }));
  }
  if (message.kind === 'portal_invite' && context.settings.PORTAL_URL === undefined) {
    return [{ channel: 'sms', error: 'not_configured' }];
  }
  const { sms, email } = await renderMessage(context, message, subject);
  const results = recipients.map(async ({ channel, to }) => ({
    channel,
    error: await (channel === 'sms'
      ? deliverSms(context, message, { to, text: sms })
      : deliverEmail(context, message, { to, ...email })),
  }));
  return Promise.all(results);
}

function storeResults(
  context: ShopContext,
  message: QueuedCustomerMessage,
  { customer, appointment }: MessageSubject,
  results: ChannelResult[],
): Promise<void> {
  const logs = results.map(({ channel, error }): NotificationLog => ({
    ...customerMessageSchema.parse(message),
    id: getLogId(message.id, channel),
    message_id: message.id,
    customer_name: customer.name,
    channel,
    status: error === null ? 'sent' : 'failed',
    error,
    resolution: null,
    created_at: context.now,
  }));
  return context.db.runTransaction(async (transaction) => {
    const [customerSnapshot, appointmentSnapshot] = await Promise.all([
      transaction.get(getShopCollection(context, 'customers').doc(customer.id)),
      appointment && transaction.get(getShopCollection(context, 'appointments').doc(appointment.id)),
    ]);
    transaction.delete(getMessageCollection(context).doc(message.id));
    // A log must not restore the name of a customer who was erased during the send.
    if (!customerSnapshot.exists || logs.length === 0) return;
    for (const log of logs) transaction.set(getShopCollection(context, 'notification_logs').doc(log.id), log);
    const current = appointmentSnapshot?.data();
    const hasFailure = logs.some((log) => log.status === 'failed');
    if (current) writeFailureFlag(transaction, context, current, hasFailure);
  });
}

/** The time until which `message` must wait, or null when it need not. */
function findPostponement(
  { shop, now }: ShopContext,
  message: QueuedCustomerMessage,
  subject: MessageSubject,
): number | null {
  if (isSubjectCurrent(message, subject, now)) {
    return message.kind === 'reminder' ? findNightEnd(now, shop.timezone) : null;
  }
  // The change that outdated the message can still be undone.
  const undoEnd = (subject.appointment?.updated_at ?? 0) + UNDO_WINDOW_MS;
  return undoEnd > now ? undoEnd : null;
}

/** Sends a leased message and logs the outcome, or postpones it, or drops it when it is outdated. */
export async function deliverCustomerMessage(context: ShopContext, message: QueuedCustomerMessage): Promise<void> {
  const reference = getMessageCollection(context).doc(message.id);
  const subject = await readMessageSubject(context, message);
  const postponedUntil = subject && findPostponement(context, message, subject);
  if (postponedUntil !== null) {
    await reference.set({ ...message, deliver_at: postponedUntil, attempt_count: message.attempt_count - 1 });
  } else if (subject && isSubjectCurrent(message, subject, context.now)) {
    await storeResults(context, message, subject, await sendToRecipients(context, message, subject));
  } else {
    await reference.delete();
  }
}
