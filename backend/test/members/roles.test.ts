import { handleLeaveShop, handleRemoveMember, handleTransferOwnership } from '../../src/members/change-members';
import { authorizeMember } from '../../src/platform/authorization';
import type { MemberContext } from '../../src/platform/dependencies';
import { handleDeleteShop } from '../../src/shops/delete-shop';
import { createHandlerContext, createTestMember, createTestShop, listDocuments, type TestShop } from '../support';

async function createShopWithManager() {
  const testShop = await createTestShop();
  const manager = await createTestMember(testShop, 'manager');
  const ownerContext = createHandlerContext(testShop);
  return { testShop, manager, ownerContext, managerContext: createHandlerContext(testShop, { caller: manager }) };
}

async function readRoles(testShop: TestShop): Promise<Record<string, string>> {
  return Object.fromEntries((await listDocuments(testShop, 'members')).map(({ user_id, role }) => [user_id, role]));
}

test("removeMember ends the manager's access at once", async () => {
  const { testShop, manager, ownerContext, managerContext } = await createShopWithManager();

  await handleRemoveMember(ownerContext, { user_id: manager.id });

  await expect(authorizeMember(managerContext, testShop.shop.id, 'member')).rejects.toMatchObject({
    reason: 'not_permitted',
  });
});

test('removeMember refuses to remove the owner', async () => {
  const { testShop, ownerContext } = await createShopWithManager();

  await expect(handleRemoveMember(ownerContext, { user_id: testShop.owner.id })).rejects.toMatchObject({
    reason: 'owner_required',
  });
});

test('leaveShop removes the manager who calls it', async () => {
  const { testShop, managerContext } = await createShopWithManager();

  await handleLeaveShop(managerContext);

  expect(await readRoles(testShop)).toEqual({ [testShop.owner.id]: 'owner' });
});

test('leaveShop refuses the owner', async () => {
  const { ownerContext } = await createShopWithManager();

  await expect(handleLeaveShop(ownerContext)).rejects.toMatchObject({ reason: 'owner_required' });
});

test('transferOwnership swaps the two roles', async () => {
  const { testShop, manager, ownerContext } = await createShopWithManager();

  await handleTransferOwnership(ownerContext, { user_id: manager.id });

  expect(await readRoles(testShop)).toEqual({ [testShop.owner.id]: 'manager', [manager.id]: 'owner' });
});

test('transferOwnership to the owner changes nothing', async () => {
  const { testShop, manager, ownerContext } = await createShopWithManager();

  await handleTransferOwnership(ownerContext, { user_id: testShop.owner.id });

  expect(await readRoles(testShop)).toEqual({ [testShop.owner.id]: 'owner', [manager.id]: 'manager' });
});

test('transferOwnership refuses a user who is not a member', async () => {
  const { ownerContext } = await createShopWithManager();

  await expect(handleTransferOwnership(ownerContext, { user_id: 'stranger' })).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test.each<[string, (context: MemberContext, otherUserId: string) => Promise<unknown>]>([
  ['transferOwnership', (context, user_id) => handleTransferOwnership(context, { user_id })],
  ['removeMember', (context, user_id) => handleRemoveMember(context, { user_id })],
  ['deleteShop', (context) => handleDeleteShop(context, { name: 'Test Barbers' })],
])('%s is refused when ownership moved after the request was authorized', async (_name, callHandler) => {
  const { testShop, manager, ownerContext } = await createShopWithManager();
  const otherManager = await createTestMember(testShop, 'manager');
  await handleTransferOwnership(ownerContext, { user_id: manager.id });

  await expect(callHandler(ownerContext, otherManager.id)).rejects.toMatchObject({ reason: 'not_permitted' });
});
