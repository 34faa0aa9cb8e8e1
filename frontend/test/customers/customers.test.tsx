import { DAY_MS, summarizeCustomer } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAppointment,
  createTestCustomer,
  getShopInstant,
  listDocuments,
  renderApp,
} from '../support';

test('a search for two words finds a customer behind a full page of near matches', async () => {
  const testShop = await createLiveTestShop();
  await Promise.all(Array.from({ length: 35 }, () => createTestCustomer(testShop, { name: 'Mohamed Salah' })));
  await createTestCustomer(testShop, { name: 'Mohamed Salém' });
  const app = await renderApp({ testShop });
  await app.press('tab', 'Customers');

  await app.type('Search by name or phone', 'salem mohamed');

  expect(await screen.findByText('Mohamed Salém')).toBeOnTheScreen();
});

test('Due back lists only the customers past their due date', async () => {
  const testShop = await createLiveTestShop();
  const createSummary = (dayOffset: number) => ({
    ...summarizeCustomer([], 0),
    due_at: Date.now() + dayOffset * DAY_MS,
  });
  await createTestCustomer(testShop, { name: 'Nora Hale', summary: createSummary(-3) });
  await createTestCustomer(testShop, { name: 'Omar Reed', summary: createSummary(3) });
  const app = await renderApp({ testShop });
  await app.press('tab', 'Customers');

  await app.press('button', 'Due back');

  await screen.findByRole('button', { name: 'Message Nora Hale on WhatsApp' });
  expect(screen.queryByText('Omar Reed')).toBeNull();
});

test("a new customer with a known phone is merged by the app's suggestion", async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', -1), status: 'completed' });
  const app = await renderApp({ testShop });
  await app.press('tab', 'Customers');
  await app.press('button', 'Add customer');
  await app.type('Name', 'Jonny');
  await app.type('Phone', String(testShop.customer.phone).replace('+49', '0'));
  await app.press('button', 'Save');

  await app.press('button', 'Merge with Jonas Weber');
  await app.press('button', 'Merge into Jonas Weber');

  await screen.findByRole('button', { name: 'Book again' });
  expect(await listDocuments(testShop, 'customers')).toMatchObject([{ name: 'Jonas Weber' }]);
});
