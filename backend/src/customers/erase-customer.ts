import type { eraseCustomerOperation, RequestOf, ResponseOf } from '@chairday/domain';
import { eraseCustomerMessages } from '../notifications/customer-messages';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection } from '../platform/firestore';
import { revokeCustomerLinks } from '../portal/access-tokens';
import { replaceCustomerCopies } from './customer-copies';

async function eraseRelatedData(context: ShopContext, customerId: string): Promise<void> {
  await revokeCustomerLinks(context, customerId);
  await eraseCustomerMessages(context, customerId);
  await replaceCustomerCopies(context, customerId, null);
}

/** The record outlasts its related data, so an interrupted erasure still lists the customer and can be repeated. */
export async function handleEraseCustomer(
  context: ShopContext,
  { customer_id }: RequestOf<typeof eraseCustomerOperation>,
): Promise<ResponseOf<typeof eraseCustomerOperation>> {
  await eraseRelatedData(context, customer_id);
  await getShopCollection(context, 'customers').doc(customer_id).delete();
  // The second pass erases what was booked or sent during the first.
  await eraseRelatedData(context, customer_id);
  return {};
}
