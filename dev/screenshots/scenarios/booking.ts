import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAbsence,
  createTestAppointment,
  createTestCustomer,
  createTestService,
  createTestWorker,
  getShopDate,
  getShopInstant,
  type BookableShop,
} from '@chairday/backend/test/support';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

async function openBooking(app: AppPage, customerName = 'Mia Keller'): Promise<void> {
  await app.press('button', /^\W*Book$/);
  await app.type('Search customers', customerName);
  await app.page.getByRole('heading', { name: 'Results' }).waitFor();
  await app.page.getByRole('dialog').getByRole('button', { name: customerName }).first().click();
}

async function openWeeklyPreview(app: AppPage): Promise<void> {
  await openBooking(app, 'Jonas Weber');
  await app.press('button', '15:00');
  await app.press('button', 'Does not repeat');
  await app.press('button', 'Done');
  await app.press('button', /^Book today/);
}

async function createShopWithConflict(): Promise<BookableShop> {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Leo Marin' });
  await createTestAppointment(testShop, { customer, start: getShopInstant(testShop, '15:00', 14) });
  return testShop;
}

async function createShopWithAbsence(): Promise<BookableShop> {
  const testShop = await createLiveBookableShop();
  const dates = { start_date: getShopDate(testShop), end_date: getShopDate(testShop, 9) };
  await createTestAbsence(testShop, { worker_id: testShop.worker.id, ...dates });
  return testShop;
}

async function createShopWithLongNames(): Promise<BookableShop> {
  const testShop = await createLiveBookableShop();
  const name = 'Full head balayage with toner, bond treatment and blow-dry';
  const service = await createTestService(testShop, { name, duration_min: 135, price_minor: 124_950 });
  const worker = await createTestWorker(testShop, { name: 'Konstantinos Papadopoulos-Whitfield' });
  for (let index = 1; index <= 10; index += 1) await createTestWorker(testShop, { name: `Stylist ${index}` });
  const customer = await createTestCustomer(testShop, { name: 'Maximiliana von Hohenberg-Liechtenstein' });
  await createTestAppointment(testShop, { service, worker, customer, start: getShopInstant(testShop, '10:00', 3) });
  return testShop;
}

export const scenarios: Scenario[] = [
  { name: 'customer', collections: ['customers'], run: (app) => app.press('button', /^\W*Book$/) },
  { name: 'form', isMain: true, run: (app) => openBooking(app) },
  {
    name: 'guest',
    createShop: async (): Promise<BookableShop> => {
      const testShop = await createLiveBookableShop();
      await createTestCustomer(testShop, { name: 'Mia Keller', phone: '+4915100000142' });
      return testShop;
    },
    run: async (app: AppPage): Promise<void> => {
      await app.press('button', /^\W*Book$/);
      await app.press('button', 'New guest');
      await app.type('Name', 'Ben Keller');
      await app.type('Phone', '0151 00000142');
      await app.find('heading', 'Same phone').waitFor();
    },
  },
  ...Object.entries({ services: 'All services', repeat: 'Does not repeat', note: 'Add note' }).map(
    ([name, buttonName]): Scenario => ({
      name,
      run: async (app: AppPage): Promise<void> => {
        await openBooking(app);
        await app.press('button', buttonName);
      },
    }),
  ),
  {
    name: 'override',
    createShop: createLiveBookableShop,
    run: async (app: AppPage): Promise<void> => {
      await openBooking(app, 'Jonas Weber');
      await app.press('button', 'Other time');
      await app.press('button', '19:00');
      await app.press('button', /^Book today/);
    },
  },
  { name: 'series-preview', createShop: createShopWithConflict, run: openWeeklyPreview },
  {
    name: 'series-skipped',
    createShop: createShopWithConflict,
    run: async (app: AppPage): Promise<void> => {
      await openWeeklyPreview(app);
      await app.press('button', 'Book 3 appointments');
      await app.find('heading', '1 date was skipped').waitFor();
    },
  },
  {
    name: 'save-failed',
    createShop: createLiveBookableShop,
    run: async (app: AppPage): Promise<void> => {
      await openBooking(app, 'Jonas Weber');
      await app.press('button', '15:00');
      await app.network.failCalls('saveAppointment');
      await app.press('button', /^Book today/);
      await app.page.getByRole('alert').first().waitFor();
    },
  },
  { name: 'empty-day', createShop: createShopWithAbsence, run: (app) => openBooking(app, 'Jonas Weber') },
  { name: 'long-names', createShop: createShopWithLongNames, run: (app) => openBooking(app, 'Maximiliana') },
  { name: 'no-services', createShop: createLiveTestShop, run: (app) => app.press('button', /^\W*Book$/) },
  {
    name: 'walk-in',
    isMain: true,
    run: async (app: AppPage): Promise<void> => {
      await app.press('button', /^\W*Walk-in$/);
      await app.press('checkbox', 'Beard trim');
    },
  },
];
