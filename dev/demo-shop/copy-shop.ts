import type { Shop } from '@chairday/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

async function copyDocuments(query: Query, target: Firestore): Promise<void> {
  const { docs } = await query.get();
  for (let offset = 0; offset < docs.length; offset += BATCH_SIZE) {
    const batch = target.batch();
    for (const document of docs.slice(offset, offset + BATCH_SIZE))
      batch.set(target.doc(document.ref.path), document.data());
    await batch.commit();
  }
}

/** Lets `target` choose a slug that is free in `source` too. */
export function copySlugs(source: Firestore, target: Firestore): Promise<void> {
  return copyDocuments(source.collection('shop_slugs'), target);
}

/** Copies a shop between projects without its outbox, so that its history sends no messages. */
export async function copyShop(source: Firestore, target: Firestore, shop: Shop): Promise<void> {
  for (const collection of await source.doc(`shops/${shop.id}`).listCollections()) {
    if (collection.id !== 'outbox') await copyDocuments(collection, target);
  }
  await copyDocuments(source.collection('shop_slugs').where('shop_id', '==', shop.id), target);
  // Last, so that the shop exists only once it is complete.
  await copyDocuments(source.collection('shops'), target);
}
