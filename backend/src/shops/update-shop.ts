import type { RequestOf, Shop, updateShopOperation } from '@chairday/domain';
import { assertOwnMedia, removeMedia } from '../media/attachments';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopsCollection } from '../platform/firestore';
import { changeRegion } from './change-region';

export async function handleUpdateShop(
  context: MemberContext,
  changes: RequestOf<typeof updateShopOperation>,
): Promise<Shop> {
  const reference = getShopsCollection(context.db).doc(context.shop.id);
  const { before, after } = await context.db.runTransaction(async (transaction) => {
    const stored = getRequiredData(await transaction.get(reference));
    const updated = { ...stored, ...changes };
    if (updated.banner_url !== stored.banner_url) assertOwnMedia(context, updated.banner_url);
    await changeRegion(transaction, context, stored, updated);
    transaction.set(reference, updated);
    return { before: stored, after: updated };
  });
  if (after.banner_url !== before.banner_url) await removeMedia(context, [before.banner_url]);
  return after;
}
