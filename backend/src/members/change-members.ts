import {
  Refusal,
  type leaveShopOperation,
  type removeMemberOperation,
  type RequestOf,
  type ResponseOf,
  type transferOwnershipOperation,
} from '@chairday/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { MemberContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection } from '../platform/firestore';
import { assertStillOwner } from './memberships';

async function deleteManager(transaction: Transaction, context: MemberContext, userId: string): Promise<void> {
  const reference = getShopCollection(context, 'members').doc(userId);
  if ((await transaction.get(reference)).data()?.role === 'owner') {
    throw new Refusal('owner_required', 'The owner must hand the shop over before leaving it');
  }
  transaction.delete(reference);
}

export async function handleRemoveMember(
  context: MemberContext,
  { user_id }: RequestOf<typeof removeMemberOperation>,
): Promise<ResponseOf<typeof removeMemberOperation>> {
  await context.db.runTransaction(async (transaction) => {
    await assertStillOwner(transaction, context);
    await deleteManager(transaction, context, user_id);
  });
  return {};
}

export async function handleLeaveShop(context: MemberContext): Promise<ResponseOf<typeof leaveShopOperation>> {
  await context.db.runTransaction((transaction) => deleteManager(transaction, context, context.user.id));
  return {};
}

export async function handleTransferOwnership(
  context: MemberContext,
  { user_id }: RequestOf<typeof transferOwnershipOperation>,
): Promise<ResponseOf<typeof transferOwnershipOperation>> {
  const members = getShopCollection(context, 'members');
  await context.db.runTransaction(async (transaction) => {
    await assertStillOwner(transaction, context);
    const newOwner = getRequiredData(await transaction.get(members.doc(user_id)));
    if (newOwner.role === 'owner') return;
    transaction.update(members.doc(context.user.id), { role: 'manager' });
    transaction.update(members.doc(user_id), { role: 'owner' });
  });
  return {};
}
