import type { DocumentReference } from 'firebase-admin/firestore';
import type { ShopScope } from '../platform/firestore';
import { ENTRY_COLLECTION, MESSAGE_COLLECTION, NOTIFIED_STATE_COLLECTION } from './outbox';

const CUSTOMER_COLLECTIONS = [
  ENTRY_COLLECTION,
  MESSAGE_COLLECTION,
  NOTIFIED_STATE_COLLECTION,
  'member_alerts',
  'notification_logs',
];

async function findCustomerDocuments({ db, shop }: ShopScope, customerId: string): Promise<DocumentReference[]> {
  const snapshots = await Promise.all(
    CUSTOMER_COLLECTIONS.map((name) =>
      db.collection(`shops/${shop.id}/${name}`).where('customer_id', '==', customerId).select().get(),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs.map((document) => document.ref));
}

/** Deletes the customer's queued messages, notified states, alerts and logs. It can be repeated. */
export async function eraseCustomerMessages(scope: ShopScope, customerId: string): Promise<void> {
  const batch = scope.db.batch();
  for (const reference of await findCustomerDocuments(scope, customerId)) batch.delete(reference);
  await batch.commit();
}

/** Moves the same documents to the customer `toId`, for a merge. It can be repeated. */
export async function reassignCustomerMessages(scope: ShopScope, fromId: string, toId: string): Promise<void> {
  const references = await findCustomerDocuments(scope, fromId);
  if (references.length === 0) return;
  // A delivery can delete a queued message in the meantime, and `update` fails on a missing document.
  await scope.db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    for (const { ref, exists } of snapshots) if (exists) transaction.update(ref, { customer_id: toId });
  });
}
