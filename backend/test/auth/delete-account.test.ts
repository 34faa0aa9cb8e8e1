import { handleDeleteAccount } from '../../src/auth/delete-account';
import { handleInviteMember } from '../../src/members/sent-invitations';
import { createHandlerContext, createTestMember, createTestShop, listDocuments } from '../support';

async function createManagerContext() {
  const testShop = await createTestShop();
  const manager = await createTestMember(testShop, 'manager');
  return { testShop, manager, context: createHandlerContext(testShop, { caller: manager }) };
}

test('deleteAccount removes the sign-in', async () => {
  const { testShop, manager, context } = await createManagerContext();

  await handleDeleteAccount(context);

  await expect(testShop.auth.getUser(manager.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('deleteAccount removes the memberships', async () => {
  const { testShop, context } = await createManagerContext();

  await handleDeleteAccount(context);

  expect(await listDocuments(testShop, 'members')).toMatchObject([{ role: 'owner' }]);
});

test('deleteAccount removes the invitations to the address', async () => {
  const { manager, context } = await createManagerContext();
  const invitingShop = await createTestShop();
  await handleInviteMember(createHandlerContext(invitingShop), { email: manager.email });

  await handleDeleteAccount(context);

  expect(await listDocuments(invitingShop, 'invitations')).toEqual([]);
});

test('deleteAccount can be repeated', async () => {
  const { context } = await createManagerContext();
  await handleDeleteAccount(context);

  await expect(handleDeleteAccount(context)).resolves.toEqual({});
});

test('deleteAccount is refused, and removes no membership, while the user owns a shop', async () => {
  const { testShop, manager, context } = await createManagerContext();
  await createTestMember(await createTestShop(), 'owner', manager);

  await expect(handleDeleteAccount(context)).rejects.toMatchObject({ reason: 'owner_required' });

  expect(await listDocuments(testShop, 'members')).toHaveLength(2);
});
