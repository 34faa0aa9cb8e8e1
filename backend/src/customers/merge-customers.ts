import {
  LIMITS,
  mergeCustomerRecords,
  Refusal,
  type Customer,
  type mergeCustomersOperation,
  type RequestOf,
  type ResponseOf,
} from '@chairday/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { reassignCustomerMessages } from '../notifications/customer-messages';
import type { ShopContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';
import { revokeCustomerLinks } from '../portal/access-tokens';
import { replaceCustomerCopies } from './customer-copies';
import { refreshCustomerSummaries } from './refresh-summary';

/** A missing `removed` record means that an earlier attempt has already merged it. */
function createMergedRecord(
  kept: DocumentSnapshot<Customer>,
  removed: DocumentSnapshot<Customer>,
  now: number,
): Customer {
  const keptCustomer = getRequiredData(kept);
  const merged = mergeCustomerRecords(keptCustomer, removed.data() ?? keptCustomer, now);
  if (merged.notes.length > LIMITS.notesLength) {
    throw new Refusal('merged_notes_too_long', `The merged notes exceed ${LIMITS.notesLength} characters`);
  }
  return merged;
}

async function moveHistory(context: ShopContext, removedId: string, merged: Customer): Promise<void> {
  await Promise.all([revokeCustomerLinks(context, removedId), revokeCustomerLinks(context, merged.id)]);
  await replaceCustomerCopies(context, removedId, merged);
  await reassignCustomerMessages(context, removedId, merged.id);
}

/** The history moves before the record is deleted, so an interrupted merge leaves both customers and can be repeated. */
export async function handleMergeCustomers(
  context: ShopContext,
  { kept_id, removed_id }: RequestOf<typeof mergeCustomersOperation>,
): Promise<ResponseOf<typeof mergeCustomersOperation>> {
  const customers = getShopCollection(context, 'customers');
  const keptReference = customers.doc(kept_id);
  const removedReference = customers.doc(removed_id);

  const planned = createMergedRecord(await keptReference.get(), await removedReference.get(), context.now);
  await replaceCustomerCopies(context, kept_id, planned);
  await moveHistory(context, removed_id, planned);

  const merged = await context.db.runTransaction(async (transaction) => {
    const [kept, removed] = [await transaction.get(keptReference), await transaction.get(removedReference)];
    const record = createMergedRecord(kept, removed, context.now);
    transaction.set(keptReference, record).delete(removedReference);
    return record;
  });

  // The second pass moves what was booked for the removed customer during the first.
  await moveHistory(context, removed_id, merged);
  await refreshCustomerSummaries(context, [kept_id]);
  return {};
}
