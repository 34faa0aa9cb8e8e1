import type { DocumentReference } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { Dependencies, ShopContext } from '../platform/dependencies';
import { deliverDueEntries, deliverMessages, MAX_RUN_DURATION_MS, readShopContext } from './dispatch-outbox';
import { ENTRY_COLLECTION, MESSAGE_COLLECTION } from './outbox';

const PAGE_SIZE = 100;

type ShopTask = (context: ShopContext, documentIds: string[]) => Promise<void>;

async function runShopTask(
  dependencies: Dependencies,
  shopId: string,
  references: DocumentReference[],
  task: ShopTask,
): Promise<void> {
  const context = await readShopContext(dependencies, shopId);
  const documentIds = references.map((reference) => reference.id);
  if (context) await task(context, documentIds);
  else await Promise.all(references.map((reference) => reference.delete()));
}

/** Runs `task` for each shop that has due documents in one page of `collectionId`. Returns whether to read another. */
async function processDuePage(dependencies: Dependencies, collectionId: string, task: ShopTask): Promise<boolean> {
  const dueDocuments = dependencies.db
    .collectionGroup(collectionId)
    .where('deliver_at', '<=', new Date(dependencies.now));
  const snapshot = await dueDocuments.orderBy('deliver_at').limit(PAGE_SIZE).get();
  const referencesByShop = new Map<string, DocumentReference[]>();
  for (const { ref } of snapshot.docs) {
    const shopId = ref.parent.parent?.id ?? '';
    referencesByShop.set(shopId, [...(referencesByShop.get(shopId) ?? []), ref]);
  }
  const tasks = [...referencesByShop].map(([shopId, references]) =>
    runShopTask(dependencies, shopId, references, task).catch((error: unknown) =>
      logError(`The ${collectionId} collection of shop ${shopId} was not processed`, error),
    ),
  );
  await Promise.all(tasks);
  return snapshot.size === PAGE_SIZE;
}

/** The scheduled job: sends due reminders, entries that the trigger left, and messages whose lease has expired. */
export async function sendDueMessages(getDependencies: () => Dependencies): Promise<void> {
  const deadline = getDependencies().now + MAX_RUN_DURATION_MS;
  for (let hasMore = true; hasMore && getDependencies().now <= deadline;) {
    const hasMoreEntries = await processDuePage(getDependencies(), ENTRY_COLLECTION, deliverDueEntries);
    const hasMoreMessages = await processDuePage(getDependencies(), MESSAGE_COLLECTION, deliverMessages);
    hasMore = hasMoreEntries || hasMoreMessages;
  }
}
