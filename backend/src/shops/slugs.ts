import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import slugify from 'slugify';
import * as z from 'zod';
import { createConverter, readSnapshots } from '../platform/firestore';

const MAX_BASE_LENGTH = 40;
/** For a name in a script that has no transliteration. */
const FALLBACK_BASE = 'salon';

const slugSchema = z.object({ shop_id: z.string() });

export function getSlugsCollection(db: Firestore): CollectionReference<z.output<typeof slugSchema>> {
  return db.collection('shop_slugs').withConverter(createConverter(slugSchema));
}

/** Lower-case ASCII words joined by hyphens. Accented, Arabic, Cyrillic and Greek letters are transliterated. */
function createSlugBase(name: string): string {
  const slug = slugify(name, { lower: true, strict: true });
  return slug.slice(0, MAX_BASE_LENGTH).replace(/-$/, '') || FALLBACK_BASE;
}

/** The first free slug of the name alone, the name with a small number, and the name with the shop's id. */
export async function findFreeSlug(
  transaction: Transaction,
  db: Firestore,
  shop: { id: string; name: string },
): Promise<string> {
  const base = createSlugBase(shop.name);
  const candidates = [base, ...['2', '3', '4', '5', shop.id.slice(0, 5)].map((suffix) => `${base}-${suffix}`)];
  const snapshots = await readSnapshots(transaction, getSlugsCollection(db), candidates);
  return snapshots.find((snapshot) => !snapshot.exists)?.id ?? `${base}-${shop.id}`;
}
