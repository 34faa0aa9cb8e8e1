import { MINUTE_MS } from '@chairday/domain';
import type { ShopContext } from '../platform/dependencies';
import { deliverCustomerMessage } from './deliver-customer-message';
import { deliverMemberAlert } from './deliver-member-alert';
import { getMessageCollection, type QueuedMessage } from './outbox';

export const LEASE_DURATION_MS = 5 * MINUTE_MS;

/** Null when the message is gone, is not due, or has an unexpired lease. */
export function acquireLease(context: ShopContext, messageId: string): Promise<QueuedMessage | null> {
  const reference = getMessageCollection(context).doc(messageId);
  return context.db.runTransaction(async (transaction) => {
    const message = (await transaction.get(reference)).data();
    if (message === undefined || message.deliver_at > context.now) return null;
    const leased = {
      ...message,
      deliver_at: context.now + LEASE_DURATION_MS,
      attempt_count: message.attempt_count + 1,
    };
    transaction.set(reference, leased);
    return leased;
  });
}

/** Of several concurrent calls for one message, only the one that takes the lease sends it. */
export async function deliverMessage(context: ShopContext, messageId: string): Promise<void> {
  const message = await acquireLease(context, messageId);
  if (message === null) return;
  if (message.kind === 'member_alert') await deliverMemberAlert(context, message);
  else await deliverCustomerMessage(context, message);
}
