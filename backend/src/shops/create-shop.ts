import {
  DEFAULT_SHOP_SETTINGS,
  Refusal,
  SCHEMA_VERSION,
  type createShopOperation,
  type RequestOf,
  type ResponseOf,
} from '@chairday/domain';
import { assertCanJoinShop, createMember } from '../members/memberships';
import type { UserContext } from '../platform/dependencies';
import { getShopCollection, getShopsCollection } from '../platform/firestore';
import { hashText } from '../platform/rate-limit';
import { getDeletionsCollection } from './delete-shop';
import { findFreeSlug, getSlugsCollection } from './slugs';

const SHOP_ID_LENGTH = 24;

export async function handleCreateShop(
  context: UserContext,
  { request_id, ...fields }: RequestOf<typeof createShopOperation>,
): Promise<ResponseOf<typeof createShopOperation>> {
  const { db, user, now } = context;
  // Derived from the caller's uid, so that nobody can claim the id of another user's shop, even a deleted one.
  const id = hashText(`${user.id}:${request_id}`).slice(0, SHOP_ID_LENGTH);
  const reference = getShopsCollection(db).doc(id);
  await assertCanJoinShop(context, id);

  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    if ((await transaction.get(getDeletionsCollection(db).doc(id))).exists) {
      throw new Refusal('not_found', 'request_id belongs to a shop that is being deleted');
    }
    const slug = await findFreeSlug(transaction, db, { id, name: fields.name });
    const shop = { ...DEFAULT_SHOP_SETTINGS, ...fields, id, slug, schema_version: SCHEMA_VERSION, created_at: now };
    transaction.create(reference, shop);
    transaction.create(getSlugsCollection(db).doc(slug), { shop_id: id });
    transaction.create(getShopCollection({ db, shop }, 'members').doc(user.id), createMember(context, id, 'owner'));
  });
  return { shop_id: id };
}
