import type { RequestOf, ResponseOf, setCustomerBlockedOperation } from '@chairday/domain';
import type { ShopContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';

export async function handleSetCustomerBlocked(
  context: ShopContext,
  { customer_id, online_booking_blocked }: RequestOf<typeof setCustomerBlockedOperation>,
): Promise<ResponseOf<typeof setCustomerBlockedOperation>> {
  const reference = getShopCollection(context, 'customers').doc(customer_id);
  await context.db.runTransaction(async (transaction) => {
    const customer = getRequiredData(await transaction.get(reference));
    transaction.set(reference, { ...customer, online_booking_blocked, updated_at: context.now });
  });
  return {};
}
