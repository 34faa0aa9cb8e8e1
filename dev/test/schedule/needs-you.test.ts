import {
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  getShopInstant,
  readDocument,
  waitUntil,
} from '@chairday/backend/test/support';
import { openApp } from '../../browser/open-app';

test('a request for a later day arrives on the Dashboard and is confirmed in one tap', async () => {
  const testShop = await createLiveBookableShop();
  const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });
  await app.page.getByText('Live', { exact: true }).waitFor();
  const { id } = await createTestAppointment(testShop, {
    start: getShopInstant(testShop, '10:00', 9),
    status: 'pending',
  });

  await app.press('button', 'Confirm Jonas Weber');

  await waitUntil(async () => (await readDocument(testShop, 'appointments', id)).status === 'confirmed');
});

test('past appointments are completed together, except a deselected one', async () => {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Sam Price' });
  const appointments = [
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '09:00', -3) }),
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '09:00') }),
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00'), customer }),
  ];
  const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });

  await app.press('button', '3 visits to complete');
  await app.press('checkbox', 'Sam Price');
  await app.press('button', 'Mark 2 completed');

  await app.find('button', 'Undo').waitFor();
  const stored = await Promise.all(appointments.map(({ id }) => readDocument(testShop, 'appointments', id)));
  expect(stored.map(({ status }) => status)).toEqual(['completed', 'completed', 'confirmed']);
});
