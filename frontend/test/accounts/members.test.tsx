import { handleRemoveMember } from '@chairday/backend/src/members/change-members';
import { handleInviteMember } from '@chairday/backend/src/members/sent-invitations';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createHandlerContext,
  createLiveTestShop,
  createTestEmail,
  createTestMember,
  createTestUser,
  readDocument,
  renderApp,
  waitUntil,
  type RenderedApp,
  type TestShop,
} from '../support';
import { hasOfflineCopy } from './stored-copy';

async function openFromShopTab(testShop: TestShop, rowName: RegExp): Promise<RenderedApp> {
  const app = await renderApp({ testShop });
  await app.press('tab', 'Shop');
  await app.press('button', rowName);
  return app;
}

test('an invitation appears in the list after the owner sends it', async () => {
  const email = createTestEmail();
  const app = await openFromShopTab(await createLiveTestShop(), /Members/);

  await app.press('button', /Invite a manager/);
  await app.type('E-mail', email);
  await app.press('button', 'Send invitation');

  expect(await screen.findByRole('button', { name: new RegExp(email) })).toHaveTextContent(/Invited · valid until/);
});

test('accepting an invitation in the shop picker opens the shop', async () => {
  const testShop = await createLiveTestShop();
  const account = await createTestUser();
  await handleInviteMember(createHandlerContext(testShop), { email: account.email });
  const app = await renderApp({ account });

  await app.press('button', 'Accept');

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test("a removed manager's open app leaves the shop and erases its offline copy", async () => {
  const testShop = await createLiveTestShop();
  const manager = await createTestMember(testShop, 'manager');
  await renderApp({ testShop, account: manager });
  await waitUntil(hasOfflineCopy);

  await handleRemoveMember(createHandlerContext(testShop), { user_id: manager.id });

  await screen.findByText('Test Barbers is no longer one of your shops');
  await waitUntil(async () => !(await hasOfflineCopy()));
  expect(screen.queryByRole('tab', { name: 'Dashboard' })).toBeNull();
});

test('handing over ownership closes Members', async () => {
  const testShop = await createLiveTestShop();
  const manager = await createTestMember(testShop, 'manager');
  const app = await openFromShopTab(testShop, /Members/);
  await app.press('button', new RegExp(manager.email));
  await app.press('button', /Hand over ownership/);

  fireEvent(await screen.findByRole('button', { name: 'Hold to hand over' }), 'longPress');

  await screen.findByRole('button', { name: /Booking rules/ });
  expect(screen.queryByRole('button', { name: /Members/ })).toBeNull();
  expect(await readDocument(testShop, 'members', manager.id)).toMatchObject({ role: 'owner' });
});

test('the owner deletes the shop after typing its name', async () => {
  const app = await openFromShopTab(await createLiveTestShop(), /Account/);
  await app.press('button', /Delete this shop/);
  expect(await screen.findByRole('button', { name: 'Delete shop for good' })).toBeDisabled();

  await app.type('Shop name', 'test barbers');
  await app.press('button', 'Delete shop for good');

  expect(await screen.findByRole('heading', { name: 'Set up your shop' })).toBeOnTheScreen();
});
