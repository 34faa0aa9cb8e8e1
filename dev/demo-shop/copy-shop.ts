import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Copies a shop between projects without its outbox, so that its history sends no messages. */
export async function copyShop(source: Firestore, target: Firestore, shopId: string): Promise<void> {
  const collections = await source.doc(`shops/${shopId}`).listCollections();
  const copiedCollections = [
    ...collections.filter((collection) => collection.id !== 'outbox'),
    source.collection('shop_slugs'),
    // Last, so that the shop exists only once it is complete.
    source.collection('shops'),
  ];
  const documents: QueryDocumentSnapshot[] = [];
  for (const collection of copiedCollections) documents.push(...(await collection.get()).docs);

  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    const batch = target.batch();
    for (const document of documents.slice(offset, offset + BATCH_SIZE)) {
      batch.set(target.doc(document.ref.path), document.data());
    }
    await batch.commit();
  }
}
