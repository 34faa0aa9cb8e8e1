import {
  createCustomer,
  getCustomerIdentity,
  type CustomerDetails,
  type importCustomersOperation,
  type RequestOf,
  type ResponseOf,
} from '@chairday/domain';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection, readSnapshots, type ShopScope } from '../platform/firestore';
import { hashText } from '../platform/rate-limit';

const ID_LENGTH = 32;

/** The same row always gets the same id, so it is stored once, even if the customer was edited since. */
export function getImportedCustomerId({ shop }: ShopScope, details: CustomerDetails): string {
  return hashText(`${shop.id}\n${getCustomerIdentity(details)}`).slice(0, ID_LENGTH);
}

/** Writes customer documents only, so no message is sent. */
export function handleImportCustomers(
  context: ShopContext,
  request: RequestOf<typeof importCustomersOperation>,
): Promise<ResponseOf<typeof importCustomersOperation>> {
  const customers = getShopCollection(context, 'customers');
  const detailsById = new Map(request.customers.map((details) => [getImportedCustomerId(context, details), details]));

  return context.db.runTransaction(async (transaction) => {
    const snapshots = await readSnapshots(transaction, customers, [...detailsById.keys()]);
    const newEntries = [...detailsById].filter((_, index) => !snapshots[index]?.exists);
    for (const [id, details] of newEntries) {
      transaction.create(customers.doc(id), createCustomer({ ...details, id, is_guest: false }, context.now));
    }
    return { created_count: newEntries.length };
  });
}
