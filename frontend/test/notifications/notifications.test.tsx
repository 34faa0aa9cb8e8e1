import { FakePush } from '@chairday/dev/FakePush';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import {
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  createTestMember,
  getShopInstant,
  listDocuments,
  readDocument,
  renderApp,
  setRecipientRejected,
  waitForInboxMessage,
  waitUntil,
  type BookableShop,
  type RenderedApp,
} from '../support';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(() => Promise.resolve(true)),
}));

function createOnlineBooking(testShop: BookableShop, customer = testShop.customer) {
  return createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00', 1), source: 'guest', customer });
}

async function readPushToken(testShop: BookableShop): Promise<string | null> {
  return (await readDocument(testShop, 'members', testShop.owner.id)).push_token;
}

async function openFailedMessage(testShop: BookableShop): Promise<RenderedApp> {
  await setRecipientRejected(testShop.customer.phone ?? '', true);
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00', 1) });
  await waitUntil(async () => (await listDocuments(testShop, 'notification_logs')).length > 0);
  const app = await renderApp({ testShop });
  await app.press('button', 'Notifications, 1 unread');
  await app.press('button', /Confirmation not sent/);
  return app;
}

test("the bell counts a customer's booking, not the member's own, until Notifications is opened", async () => {
  const testShop = await createLiveBookableShop({ notify_on_change: false });
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '16:00') });
  const app = await renderApp({ testShop });
  await screen.findByText('Live');

  await createOnlineBooking(testShop);
  await app.press('button', 'Notifications, 1 unread');
  await screen.findByRole('button', { name: /^Unread, New booking, Jonas Weber/ });
  await app.press('button', 'Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('the permission card stores the token of the device', async () => {
  const testShop = await createLiveBookableShop({ notify_on_change: false });
  await createOnlineBooking(testShop);
  const pushService = new FakePush();
  const app = await renderApp({ testShop, services: { pushService } });

  await app.press('button', 'Turn on alerts');

  expect([await waitUntil(() => readPushToken(testShop))]).toEqual(pushService.issuedTokens);
});

test('a denied permission offers the settings on the Notifications screen', async () => {
  const pushService = Object.assign(new FakePush(), { grantsPermission: false });
  const app = await renderApp({ testShop: await createLiveBookableShop(), services: { pushService } });
  await app.press('button', 'Notifications');

  await app.press('button', 'Turn on alerts');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('signing out clears the token', async () => {
  const testShop = await createLiveBookableShop();
  const pushService = Object.assign(new FakePush(), { permission: 'granted' });
  const app = await renderApp({ testShop, services: { pushService } });
  await waitUntil(() => readPushToken(testShop));

  await app.press('tab', 'Shop');
  await app.press('button', /^Account/);
  await app.press('button', 'Sign out');
  await app.press('button', 'Sign out');

  await waitUntil(() => app.services.firebase.auth.currentUser === null);
  expect(await readPushToken(testShop)).toBeNull();
});

test('a tap that launches the app opens the appointment in its own shop', async () => {
  const testShop = await createLiveBookableShop();
  const otherShop = await createLiveBookableShop({ notify_on_change: false });
  await createTestMember(otherShop, 'manager', testShop.owner);
  const { id } = await createOnlineBooking(otherShop, await createTestCustomer(otherShop, { name: 'Mia Keller' }));
  const pushService = new FakePush();
  pushService.emitTap({ title: '', body: '', data: { shop_id: otherShop.shop.id, appointment_id: id } });

  await renderApp({ testShop, services: { pushService } });

  expect(await screen.findByRole('heading', { name: 'Mia Keller' })).toBeOnTheScreen();
});

test('Retry sends a failed message, and the history lists it with the booking', async () => {
  const testShop = await createLiveBookableShop();
  const app = await openFailedMessage(testShop);
  await setRecipientRejected(testShop.customer.phone ?? '', false);

  await app.press('button', 'Retry');
  await waitForInboxMessage(testShop.customer.phone ?? '');
  await app.press('button', /Confirmation sent/);

  expect(await screen.findByText(/^Tomorrow, 15:00 with Marco Today, \d\d:\d\d · You$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Today, \d\d:\d\d · SMS$/)).toBeOnTheScreen();
});

test('Send from this phone opens the composer with the text and resolves the failure', async () => {
  const testShop = await createLiveBookableShop();
  const app = await openFailedMessage(testShop);

  await app.press('button', 'Send from this phone');
  await app.press('button', 'Yes, it is sent');

  const resolution = await waitUntil(async () => (await listDocuments(testShop, 'notification_logs'))[0].resolution);
  expect(resolution).toBe('sent_from_phone');
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^sms:\+49\d+[?&]body=Test%20Barbers.+is%20confirmed/));
});
