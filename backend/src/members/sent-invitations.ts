import {
  DAY_MS,
  INVITATION_LIFETIME_DAYS,
  MAX_MEMBERS_PER_SHOP,
  Refusal,
  type inviteMemberOperation,
  type RequestOf,
  type ResponseOf,
  type revokeInvitationOperation,
} from '@chairday/domain';
import { INVITATION_EMAILS, sendAccountEmail } from '../auth/account-email';
import type { MemberContext } from '../platform/dependencies';
import { getShopCollection, listData } from '../platform/firestore';
import { consumeRateLimits, hashText } from '../platform/rate-limit';
import { assertStillOwner } from './memberships';

export function getInvitationId(email: string): string {
  return hashText(email);
}

function storeInvitation(context: MemberContext, email: string): Promise<void> {
  const { db, shop, now } = context;
  const collection = getShopCollection(context, 'invitations');
  return db.runTransaction(async (transaction) => {
    await assertStillOwner(transaction, context);
    const members = listData(await getShopCollection(context, 'members').get());
    if (members.some((member) => member.email === email)) {
      throw new Refusal('already_member', 'email belongs to a member of the shop', { field: 'email' });
    }
    const otherInvitations = listData(await collection.get()).filter((invitation) => invitation.email !== email);
    if (members.length + otherInvitations.length >= MAX_MEMBERS_PER_SHOP) {
      throw new Refusal('limit_reached', `A shop has at most ${MAX_MEMBERS_PER_SHOP} members and invitations`, {
        limit: MAX_MEMBERS_PER_SHOP,
      });
    }
    const id = getInvitationId(email);
    const expires_at = now + INVITATION_LIFETIME_DAYS * DAY_MS;
    transaction.set(collection.doc(id), { id, shop_id: shop.id, email, created_at: now, expires_at });
  });
}

/** The e-mail holds no link or token, so the invitation stands even when it is not delivered. */
export async function handleInviteMember(
  context: MemberContext,
  { email }: RequestOf<typeof inviteMemberOperation>,
): Promise<ResponseOf<typeof inviteMemberOperation>> {
  const { settings, shop, user } = context;
  await consumeRateLimits(context, [
    { key: `invite-recipient:${user.id}:${email}`, maxCount: 5, windowMs: DAY_MS },
    { key: `invite-sender:${user.id}`, maxCount: 40, windowMs: DAY_MS },
  ]);
  await storeInvitation(context, email);
  const content = INVITATION_EMAILS[shop.language](shop.name, user.email);
  return { is_email_sent: await sendAccountEmail(settings, email, shop.language, content) };
}

export async function handleRevokeInvitation(
  context: MemberContext,
  request: RequestOf<typeof revokeInvitationOperation>,
): Promise<ResponseOf<typeof revokeInvitationOperation>> {
  await getShopCollection(context, 'invitations').doc(request.invitation_id).delete();
  return {};
}
