import { DAY_MS, Refusal, type Customer, type RequestOf, type setPortalAccessOperation } from '@chairday/domain';
import { enqueuePortalInvite } from '../notifications/enqueue-portal-invite';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';
import { consumeRateLimits } from '../platform/rate-limit';
import { revokeCustomerLinks } from './access-tokens';

const MAX_INVITES_PER_DAY = 5;

export async function handleSetPortalAccess(
  context: MemberContext,
  { customer_id, enabled }: RequestOf<typeof setPortalAccessOperation>,
): Promise<Customer> {
  if (enabled) {
    const key = `portal-invite:${context.shop.id}:${customer_id}`;
    await consumeRateLimits(context, [{ key, maxCount: MAX_INVITES_PER_DAY, windowMs: DAY_MS }]);
  }

  const reference = getShopCollection(context, 'customers').doc(customer_id);
  const customer = await context.db.runTransaction(async (transaction) => {
    const stored = getRequiredData(await transaction.get(reference));
    if (stored.portal_enabled === enabled) return stored;
    if (enabled && stored.phone === null) {
      throw new Refusal('invalid_input', `Customer ${customer_id} has no phone to invite`, { field: 'phone' });
    }
    const updated = { ...stored, portal_enabled: enabled, updated_at: context.now };
    transaction.set(reference, updated);
    if (enabled) enqueuePortalInvite(transaction, context, customer_id);
    return updated;
  });

  if (!enabled) await revokeCustomerLinks(context, customer_id, 'invite_only');
  return customer;
}
