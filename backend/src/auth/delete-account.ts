import { Refusal, type deleteAccountOperation, type ResponseOf } from '@chairday/domain';
import { queryInvitations } from '../members/received-invitations';
import { queryMemberships } from '../members/memberships';
import type { UserContext } from '../platform/dependencies';
import { ignoreMissingUser } from './auth-errors';

/** Refused while the caller owns a shop. The sign-in goes last, so an interrupted deletion can be repeated. */
export async function handleDeleteAccount(context: UserContext): Promise<ResponseOf<typeof deleteAccountOperation>> {
  const [memberships, invitations] = await Promise.all([
    queryMemberships(context).get(),
    queryInvitations(context).get(),
  ]);
  await context.db.runTransaction(async (transaction) => {
    // Read again under a lock: a shop may have been handed over to the caller since the query.
    const members = await Promise.all(memberships.docs.map((document) => transaction.get(document.ref)));
    if (members.some((member) => member.data()?.role === 'owner')) {
      throw new Refusal('owner_required', 'The caller must first hand over or delete each shop that they own');
    }
    for (const { ref } of memberships.docs) transaction.delete(ref);
    for (const { ref } of invitations.docs) transaction.delete(ref);
  });
  await context.auth.deleteUser(context.user.id).catch(ignoreMissingUser);
  return {};
}
