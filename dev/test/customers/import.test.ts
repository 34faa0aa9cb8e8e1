import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAppointment,
  createTestCustomer,
  getShopDate,
  getShopInstant,
  listDocuments,
  type TestShop,
} from '@chairday/backend/test/support';
import { readFile } from 'node:fs/promises';
import { chooseFile } from '../../browser/choose-file';
import { openApp, type AppPage } from '../../browser/open-app';

const SERVER_TIMEOUT = { timeout: 60_000 };

async function openTransferSheet({ owner, shop }: TestShop): Promise<AppPage> {
  const app = await openApp({ user: owner, shopId: shop.id });
  await app.press('tab', 'Customers');
  await app.press('button', 'Import and export');
  return app;
}

async function previewFile(app: AppPage, text: string): Promise<void> {
  await app.press('button', /^Import customers.*From a CSV/);
  await chooseFile(app, 'Choose a file', 'clients.csv', text);
  await app.page.getByText('clients.csv').waitFor(SERVER_TIMEOUT);
}

async function downloadText(app: AppPage, buttonName: string | RegExp): Promise<string> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('button', buttonName)]);
  return readFile(await download.path(), 'utf8');
}

test('a file with an unknown column is corrected, previewed and imported', async () => {
  const testShop = await createLiveTestShop();
  const app = await openTransferSheet(testShop);
  await previewFile(app, 'Who;Handy\nNora Hale;0151 00000201\nOmar Reed;none given');

  await app.press('button', 'Choose columns');
  await app.press('button', 'Who: Leave out');
  await app.press('radio', 'Full name');
  await app.press('button', 'Use these columns');
  await app.press('tab', /1\s*Rejected/);
  await app.page.getByText('Row 3: the phone number cannot be read').waitFor();
  await app.press('button', 'Import 1 customer');
  await app.page.getByText('1 customer imported').waitFor(SERVER_TIMEOUT);

  expect(await listDocuments(testShop, 'customers')).toMatchObject([{ name: 'Nora Hale', phone: '+4915100000201' }]);
});

test('an interrupted import continues', async () => {
  const testShop = await createLiveTestShop();
  const app = await openTransferSheet(testShop);
  await previewFile(app, ['Name', ...Array.from({ length: 260 }, (_, index) => `Guest ${index}`)].join('\n'));
  await app.network.failCalls('importCustomers');
  await app.press('button', 'Import 260 customers');
  await app.page.getByText('The import was interrupted').waitFor();

  await app.network.restore();
  await app.press('button', 'Continue');
  await app.page.getByText('260 customers imported').waitFor(SERVER_TIMEOUT);

  expect(await listDocuments(testShop, 'customers')).toHaveLength(260);
});

test('an export of the customers imports back as duplicates only', async () => {
  const testShop = await createLiveTestShop();
  await createTestCustomer(testShop, { name: '=Zoë, Jr.' });
  await createTestCustomer(testShop, { name: 'Omar Reed', phone: null, notes: '-2 mm\nMornings' });
  const app = await openTransferSheet(testShop);

  await previewFile(app, await downloadText(app, 'Export customers'));

  expect(await app.page.getByRole('tab', { name: /New|Duplicates|Rejected/ }).allTextContents()).toEqual([
    '0New',
    '2Duplicates',
    '0Rejected',
  ]);
});

test("an export of the appointments lists this month's", async () => {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00') });
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00', 40) });
  const app = await openTransferSheet(testShop);

  await app.press('button', 'Export appointments');
  const text = await downloadText(app, /^Export$/);

  expect(text.trimEnd().split('\r\n').slice(1)).toEqual([
    `${getShopDate(testShop)},15:00,15:30,Jonas Weber,"'${testShop.customer.phone}",Marco,Classic cut,Confirmed,25.00,`,
  ]);
});
