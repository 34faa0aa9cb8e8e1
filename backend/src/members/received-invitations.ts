import {
  invitationSchema,
  Refusal,
  type acceptInvitationOperation,
  type declineInvitationOperation,
  type Invitation,
  type listInvitationsOperation,
  type RequestOf,
  type ResponseOf,
} from '@chairday/domain';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { UserContext } from '../platform/dependencies';
import { createConverter, getShopCollection, getShopsCollection, listData } from '../platform/firestore';
import { assertCanJoinShop, createMember } from './memberships';
import { getInvitationId } from './sent-invitations';

const MAX_LISTED_COUNT = 50;

/** The invitations of all shops to the caller's verified address. */
export function queryInvitations({ db, user }: UserContext): Query<Invitation> {
  return db
    .collectionGroup('invitations')
    .withConverter(createConverter(invitationSchema))
    .where('email', '==', user.email);
}

function getInvitationReference({ db, user }: UserContext, shopId: string): DocumentReference<Invitation> {
  return getShopCollection({ db, shop: { id: shopId } }, 'invitations').doc(getInvitationId(user.email));
}

export async function handleListInvitations(
  context: UserContext,
): Promise<ResponseOf<typeof listInvitationsOperation>> {
  const invitations = listData(await queryInvitations(context).limit(MAX_LISTED_COUNT).get());
  const snapshots = await Promise.all(
    invitations
      .filter((invitation) => invitation.expires_at > context.now)
      .map((invitation) => getShopsCollection(context.db).doc(invitation.shop_id).get()),
  );
  const shops = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  return { invitations: shops.map((shop) => ({ shop_id: shop.id, shop_name: shop.name })) };
}

export async function handleAcceptInvitation(
  context: UserContext,
  { shop_id }: RequestOf<typeof acceptInvitationOperation>,
): Promise<ResponseOf<typeof acceptInvitationOperation>> {
  const { db, user, now } = context;
  const invitationReference = getInvitationReference(context, shop_id);
  const memberReference = getShopCollection({ db, shop: { id: shop_id } }, 'members').doc(user.id);
  await assertCanJoinShop(context, shop_id);
  await db.runTransaction(async (transaction) => {
    const [invitation, member, shop] = await Promise.all([
      transaction.get(invitationReference),
      transaction.get(memberReference),
      transaction.get(getShopsCollection(db).doc(shop_id)),
    ]);
    if (!member.exists) {
      if (!shop.exists || (invitation.data()?.expires_at ?? 0) <= now) {
        throw new Refusal('invitation_invalid', `Shop ${shop_id} has no open invitation for the caller's address`);
      }
      transaction.create(memberReference, createMember(context, shop_id, 'manager'));
    }
    transaction.delete(invitationReference);
  });
  return {};
}

export async function handleDeclineInvitation(
  context: UserContext,
  { shop_id }: RequestOf<typeof declineInvitationOperation>,
): Promise<ResponseOf<typeof declineInvitationOperation>> {
  await getInvitationReference(context, shop_id).delete();
  return {};
}
