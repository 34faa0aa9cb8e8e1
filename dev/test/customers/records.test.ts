import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAppointment,
  createTestCustomer,
  getShopInstant,
  listDocuments,
  waitUntil,
  writeTestDocument,
  type TestShop,
} from '@chairday/backend/test/support';
import { openApp, type AppPage } from '../../browser/open-app';

async function openCustomers({ owner, shop }: TestShop): Promise<AppPage> {
  const app = await openApp({ user: owner, shopId: shop.id });
  await app.press('tab', 'Customers');
  return app;
}

test('the list loads the next page when it is scrolled to its end', async () => {
  const testShop = await createLiveTestShop();
  await Promise.all(Array.from({ length: 35 }, () => createTestCustomer(testShop, { name: 'Alex Hale' })));
  await createTestCustomer(testShop, { name: 'Zara Reed' });
  const app = await openCustomers(testShop);
  await app.find('button', 'Alex Hale').hover();

  const scrollAndFind = async (): Promise<boolean> => {
    await app.page.mouse.wheel(0, 600);
    return app.find('button', 'Zara Reed').isVisible();
  };

  expect(await waitUntil(scrollAndFind)).toBe(true);
});

test("an edit after a change on another device keeps both devices' fields", async () => {
  const testShop = await createLiveBookableShop();
  const app = await openCustomers(testShop);
  await app.press('button', 'Jonas Weber');
  await app.press('button', 'Edit customer');
  await app.type('Notes (optional)', 'No. 2');
  await writeTestDocument(testShop, 'customers', { ...testShop.customer, email: 'jonas@example.com' });
  await app.press('button', /^Save$/);
  await app.page.getByText('Changed on another device').waitFor();

  await app.press('button', /^Save$/);

  await app.page.getByText('Jonas Weber saved').waitFor();
  expect(await listDocuments(testShop, 'customers')).toMatchObject([{ email: 'jonas@example.com', notes: 'No. 2' }]);
});

test('erasing the only customer returns to the empty list', async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 2) });
  const app = await openCustomers(testShop);
  await app.press('button', 'Jonas Weber');

  await app.press('button', 'Erase customer');
  await app.press('button', 'Erase for good');

  await app.page.getByText('No customers yet').waitFor();
  expect(await listDocuments(testShop, 'appointments')).toMatchObject([{ customer_name: null }]);
});
