import { screen } from '@testing-library/react-native';
import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestCategory,
  createTestWorker,
  listDocuments,
  renderApp,
  waitUntil,
  type RenderedApp,
  type TestShop,
} from '../support';

async function openFromShopTab(testShop: TestShop, ...buttonNames: (string | RegExp)[]): Promise<RenderedApp> {
  const app = await renderApp({ testShop });
  await app.press('tab', 'Shop');
  for (const name of buttonNames) await app.press('button', name);
  return app;
}

test('the worker form saves its text fields as numbers and an E.164 phone', async () => {
  const testShop = await createLiveBookableShop();
  const app = await openFromShopTab(testShop, /^Team/, /^Marco/);

  await app.type('Phone (optional)', '0151 00000901');
  await app.type('Most appointments a day', '12');
  await app.type('Minimum notice', '');
  await app.type('On services', '42,5');
  await app.press('button', 'Save');

  await screen.findByText('Marco is saved');
  expect(await listDocuments(testShop, 'workers')).toMatchObject([
    { phone: '+4915100000901', max_per_day: 12, min_notice_min: 0, service_commission_percent: 42.5 },
  ]);
});

test('the worker form shows an error at an invalid field and keeps its text', async () => {
  const app = await openFromShopTab(await createLiveBookableShop(), /^Team/, /^Marco/);

  await app.type('On products', '120');
  await app.press('button', 'Save');

  expect(await screen.findByText('Enter 100 or less')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('120')).toBeOnTheScreen();
});

test.each([0, 1])("Tuesday's hours are copied to Sunday and no other day, with week start %i", async (week_start) => {
  const opening_hours = [1, 2].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));
  const testShop = await createLiveBookableShop({ week_start, opening_hours });
  const app = await openFromShopTab(testShop, /^Team/, /^Marco/, /^Tuesday/, /^From/, '10:00');

  await app.press('checkbox', 'Sunday');
  await app.press('button', 'Done');
  await app.press('button', 'Save');

  await screen.findByText('Marco is saved');
  const [worker] = await listDocuments(testShop, 'workers');
  expect(worker.working_hours).toEqual([
    { weekday: 0, start: '10:00', end: '17:00' },
    { weekday: 1, start: '09:00', end: '17:00' },
    { weekday: 2, start: '10:00', end: '17:00' },
  ]);
});

test('a new service is assigned to every worker by default', async () => {
  const testShop = await createLiveTestShop();
  await createTestWorker(testShop);
  const app = await openFromShopTab(testShop, /^Catalog/, 'Add service');

  await app.type('Name', 'Shave');
  await app.type('Price', '18,50');
  await app.press('button', 'Save');

  await screen.findByText('Shave is saved');
  const [service] = await listDocuments(testShop, 'services');
  expect(await listDocuments(testShop, 'workers')).toMatchObject([{ service_ids: [service.id] }]);
});

test('the suggested menu fills an empty catalog from one price', async () => {
  const app = await openFromShopTab(await createLiveTestShop(), /^Catalog/, 'Use a suggested menu');

  await app.type('Your price for a haircut', '25');
  await app.press('button', 'Add 9 services');

  expect(await screen.findByRole('button', { name: /^Skin fade/ })).toHaveTextContent(/45 min€30$/);
});

test('an archived service can be restored', async () => {
  const testShop = await createLiveBookableShop();
  const app = await openFromShopTab(testShop, /^Catalog/, /^Classic cut/, 'Archive');
  await screen.findByText(/^Classic cut is archived/);

  for (const name of ['Archived (1)', 'Classic cut', 'Restore']) await app.press('button', name);

  expect(await screen.findByRole('switch', { name: 'Classic cut is available' })).toBeChecked();
});

test('categories reorder with the arrow buttons', async () => {
  const testShop = await createLiveBookableShop();
  await createTestCategory(testShop, { id: 'beard', name: 'Beard', sort: 1 });

  await openFromShopTab(testShop, /^Catalog/, 'Categories', 'Move Beard up', 'Save this order');

  await waitUntil(() => screen.queryByRole('button', { name: 'Save this order' }) === null);
  expect(await listDocuments(testShop, 'categories')).toMatchObject([
    { name: 'Beard', sort: 0 },
    { name: 'Hair', sort: 1 },
  ]);
});
