import { Refusal, type ShopOperation } from '@chairday/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Dependencies, MemberContext, UserContext } from './dependencies';
import { getShopCollection, getShopsCollection } from './firestore';

export function authorizeUser(dependencies: Dependencies, token: DecodedIdToken | undefined): UserContext {
  if (token === undefined) throw new Refusal('not_signed_in', 'The request has no ID token');
  if (token.email_verified !== true || token.email === undefined) {
    throw new Refusal('not_permitted', 'The ID token has no verified e-mail address');
  }
  return { ...dependencies, user: { id: token.uid, email: token.email } };
}

/** Reads the role from the member document on every request, so a removal takes effect at once. */
export async function authorizeMember(
  context: UserContext,
  shopId: string,
  access: ShopOperation['access'],
): Promise<MemberContext> {
  const [shopSnapshot, memberSnapshot] = await Promise.all([
    getShopsCollection(context.db).doc(shopId).get(),
    getShopCollection({ db: context.db, shop: { id: shopId } }, 'members')
      .doc(context.user.id)
      .get(),
  ]);
  const shop = shopSnapshot.data();
  const member = memberSnapshot.data();
  if (shop === undefined || member === undefined || (access === 'owner' && member.role !== 'owner')) {
    throw new Refusal('not_permitted', `The caller lacks ${access} access to shop ${shopId}`);
  }
  return { ...context, shop, member };
}
