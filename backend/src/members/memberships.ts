import { MAX_SHOPS_PER_USER, memberSchema, Refusal, type Member } from '@chairday/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { MemberContext, UserContext } from '../platform/dependencies';
import { createConverter, getShopCollection } from '../platform/firestore';

/** The caller's member documents in all shops. */
export function queryMemberships({ db, user }: UserContext): Query<Member> {
  return db.collectionGroup('members').withConverter(createConverter(memberSchema)).where('user_id', '==', user.id);
}

/** Throws `limit_reached` when the caller has MAX_SHOPS_PER_USER shops other than `shopId`. */
export async function assertCanJoinShop(context: UserContext, shopId: string): Promise<void> {
  const { docs } = await queryMemberships(context).get();
  if (docs.filter((document) => document.data().shop_id !== shopId).length < MAX_SHOPS_PER_USER) return;
  throw new Refusal('limit_reached', `A user has at most ${MAX_SHOPS_PER_USER} shops`, { limit: MAX_SHOPS_PER_USER });
}

export function createMember({ user, now }: UserContext, shopId: string, role: Member['role']): Member {
  return {
    id: user.id,
    shop_id: shopId,
    user_id: user.id,
    email: user.email,
    role,
    push_token: null,
    notifications_read_at: now,
    created_at: now,
  };
}

/** Checks the role again under the transaction's lock: ownership may have moved since the request was authorized. */
export async function assertStillOwner(transaction: Transaction, context: MemberContext): Promise<void> {
  const caller = (await transaction.get(getShopCollection(context, 'members').doc(context.user.id))).data();
  if (caller?.role !== 'owner') throw new Refusal('not_permitted', `The caller no longer owns shop ${context.shop.id}`);
}
