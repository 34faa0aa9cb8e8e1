import { isSameShopName, Refusal, type deleteShopOperation, type RequestOf, type ResponseOf } from '@chairday/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { removeShopMedia } from '../media/attachments';
import { assertStillOwner } from '../members/memberships';
import type { Dependencies, MemberContext } from '../platform/dependencies';
import { encodeFields, getShopCollection, getShopsCollection } from '../platform/firestore';
import { getSlugsCollection } from './slugs';

const RESUME_BATCH_SIZE = 20;

/** One document for each deleted shop whose data is not yet purged. Its id is the shop's. */
export function getDeletionsCollection(db: Firestore): CollectionReference {
  return db.collection('shop_deletions');
}

/** Ends every way into the shop in one commit, and leaves the rest to `purgeShop`. */
export async function handleDeleteShop(
  context: MemberContext,
  request: RequestOf<typeof deleteShopOperation>,
): Promise<ResponseOf<typeof deleteShopOperation>> {
  const { db, shop, now } = context;
  if (!isSameShopName(request.name, shop.name)) {
    throw new Refusal('shop_name_mismatch', 'name differs from the name of the shop', { field: 'name' });
  }
  await db.runTransaction(async (transaction) => {
    await assertStillOwner(transaction, context);
    const members = await transaction.get(getShopCollection(context, 'members'));
    for (const { ref } of members.docs) transaction.delete(ref);
    transaction.delete(getSlugsCollection(db).doc(shop.slug));
    transaction.delete(getShopsCollection(db).doc(shop.id));
    transaction.set(getDeletionsCollection(db).doc(shop.id), encodeFields({ requested_at: now }));
  });
  return {};
}

/** Removes a deleted shop's documents and files. Each step can be repeated, and the deletion's record goes last. */
export async function purgeShop(dependencies: Dependencies, shopId: string): Promise<void> {
  const { db } = dependencies;
  await db.recursiveDelete(getShopsCollection(db).doc(shopId));
  await removeShopMedia(dependencies, shopId);
  await getDeletionsCollection(db).doc(shopId).delete();
}

/** Finishes the purges that were interrupted. One that fails again does not hold up the others. */
export async function resumePurges(dependencies: Dependencies): Promise<void> {
  const deletions = await getDeletionsCollection(dependencies.db).limit(RESUME_BATCH_SIZE).get();
  for (const { id } of deletions.docs) {
    await purgeShop(dependencies, id).catch((error: unknown) => logger.error(`Shop ${id} was not purged`, error));
  }
}
