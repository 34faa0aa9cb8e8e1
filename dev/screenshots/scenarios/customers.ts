import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestCustomer,
  type TestShop,
} from '@chairday/backend/test/support';
import { chooseFile } from '../../browser/choose-file';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

const LONG_NAME = 'Maximiliane Alexandra von Hohenberg-Featherstonehaugh';
const IMPORT_TEXT = `Client ID,First Name,Last Name,Mobile Number,Email,Note
1,Nora,Hale,0151 00000301,nora@example.com,"Fade, no. 1"
2,Omar,Reed,0151 00000302,,
3,Priya,Nair,,priya@example.com,
4,Felix,Sommer,0151 00000304,,Prefers mornings
5,Nora,Hale,0151 00000301,,
6,Luis,Ortega,4.91510E+12,,
7,,,0151 00000307,,`;

async function createShopWithGuest(): Promise<TestShop> {
  const testShop = await createLiveBookableShop();
  await createTestCustomer(testShop, {
    name: LONG_NAME,
    phone: testShop.customer.phone,
    email: 'maximiliane.hohenberg-featherstonehaugh@example.com',
    notes: 'Allergic to PPD: patch test before any colour.\nBooks for her son on the same number.',
    is_guest: true,
    online_booking_blocked: true,
  });
  return testShop;
}

/** Opens the Customers tab, then presses each of `buttonNames`. */
async function openCustomers(app: AppPage, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await app.press('tab', 'Customers');
  for (const name of buttonNames) await app.press('button', name);
}

async function searchCustomers(app: AppPage, text: string): Promise<void> {
  await openCustomers(app);
  await app.type('Search by name or phone', text);
}

async function openRegular(app: AppPage): Promise<void> {
  await searchCustomers(app, 'keller');
  await app.press('button', /^Mia Keller.*visit/);
}

function openImport(app: AppPage): Promise<void> {
  return openCustomers(app, 'Import and export', /^Import customers.*From a CSV/);
}

async function previewFile(app: AppPage, text = IMPORT_TEXT): Promise<void> {
  await openImport(app);
  await chooseFile(app, 'Choose a file', 'clients.csv', text);
  await app.page.getByText(/clients\.csv|quotation mark/).waitFor();
}

function createImportScenario(name: string, runSteps: (app: AppPage) => Promise<void>): Scenario {
  return {
    name: `import-${name}`,
    createShop: createLiveTestShop,
    run: async (app: AppPage): Promise<void> => {
      await previewFile(app);
      await runSteps(app);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'list', isMain: true, collections: ['customers'], run: (app) => openCustomers(app) },
  { name: 'empty', createShop: createLiveTestShop, run: (app) => openCustomers(app) },
  { name: 'due', run: (app) => openCustomers(app, 'Due back') },
  { name: 'due-detail', run: (app) => openCustomers(app, 'Due back', /Last visit/) },
  { name: 'book-again', run: (app) => openCustomers(app, 'Due back', /Last visit/, 'Book again') },
  { name: 'due-empty', createShop: createShopWithGuest, run: (app) => openCustomers(app, 'Due back') },
  {
    name: 'search-empty',
    run: async (app: AppPage): Promise<void> => {
      await searchCustomers(app, 'zzz');
      await app.page.getByText('No customer found').waitFor();
    },
  },
  { name: 'detail', isMain: true, tallHeight: 1500, run: openRegular },
  { name: 'guest', createShop: createShopWithGuest, tallHeight: 1250, run: (app) => openCustomers(app, LONG_NAME) },
  {
    name: 'merge',
    createShop: createShopWithGuest,
    run: (app) => openCustomers(app, LONG_NAME, 'Merge with Jonas Weber'),
  },
  {
    name: 'merge-picker',
    createShop: createShopWithGuest,
    run: (app) => openCustomers(app, 'Jonas Weber', 'Merge with another customer'),
  },
  {
    name: 'erase',
    run: async (app: AppPage): Promise<void> => {
      await openRegular(app);
      await app.press('button', 'Erase customer');
    },
  },
  { name: 'add-errors', run: (app) => openCustomers(app, 'Add customer', 'Save') },
  { name: 'edit', createShop: createShopWithGuest, run: (app) => openCustomers(app, LONG_NAME, 'Edit customer') },
  { name: 'transfer', run: (app) => openCustomers(app, 'Import and export') },
  { name: 'export-appointments', run: (app) => openCustomers(app, 'Import and export', 'Export appointments') },
  { name: 'import-intro', run: openImport },
  { name: 'import-refused', createShop: createLiveTestShop, run: (app) => previewFile(app, 'Name\n"Nora') },
  { name: 'import-preview', isMain: true, createShop: createLiveTestShop, run: (app) => previewFile(app) },
  createImportScenario('rejected', (app) => app.press('tab', 'Rejected')),
  createImportScenario('columns', (app) => app.press('button', 'Columns')),
  createImportScenario('interrupted', async (app) => {
    await app.network.failCalls('importCustomers');
    await app.press('button', 'Import 4 customers');
    await app.find('button', 'Continue').waitFor();
  }),
  createImportScenario('done', async (app) => {
    await app.press('button', 'Import 4 customers');
    await app.find('button', 'Done').waitFor();
  }),
];
