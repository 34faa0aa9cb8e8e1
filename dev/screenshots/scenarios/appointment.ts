import {
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  createTestService,
  createTestWorker,
  getShopInstant,
  type BookableShop,
} from '@chairday/backend/test/support';
import type { AppointmentStatus } from '@chairday/domain';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

/** Mia Keller's series of eight, whose first occurrence is today at `clockTime` with `status`. */
async function createShopWithSeries(clockTime = '10:45', status?: AppointmentStatus): Promise<BookableShop> {
  const testShop = await createLiveBookableShop();
  const service = await createTestService(testShop, { name: 'Colour, blow-dry', duration_min: 90, price_minor: 7800 });
  await createTestWorker(testShop, { name: 'Yusuf' });
  await createTestAppointment(testShop, {
    service,
    status,
    worker: await createTestWorker(testShop, { name: 'Lena' }),
    customer: await createTestCustomer(testShop, { name: 'Mia Keller' }),
    start: getShopInstant(testShop, clockTime),
    notes: 'Ash brown, 20 vol',
    recurrence: { interval_weeks: 6, until: null, count: 8 },
  });
  return testShop;
}

async function openDetail(app: AppPage): Promise<void> {
  await app.press('tab', 'Schedule');
  await app.page.getByRole('button', { name: 'Mia Keller' }).last().click();
}

function createStepScenario(name: string, buttonName: string | RegExp): Scenario {
  return {
    name,
    createShop: createShopWithSeries,
    run: async (app: AppPage): Promise<void> => {
      await openDetail(app);
      await app.page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'detail', isMain: true, createShop: createShopWithSeries, run: openDetail },
  { name: 'pending', createShop: () => createShopWithSeries('14:00', 'pending'), run: openDetail },
  { name: 'completed', createShop: () => createShopWithSeries('09:00', 'completed'), run: openDetail },
  createStepScenario('reschedule', 'Reschedule'),
  createStepScenario('edit', 'Edit'),
  createStepScenario('series', 'Every 6 weeks'),
  createStepScenario('cancel-series', 'Cancel'),
  createStepScenario('undo', 'Mark completed'),
  {
    name: 'undone',
    createShop: createShopWithSeries,
    run: async (app: AppPage): Promise<void> => {
      await openDetail(app);
      await app.press('button', 'No-show');
      await app.press('button', 'Undo');
      await app.page.getByText('Undone').waitFor();
    },
  },
  {
    name: 'note-saved',
    createShop: () => createShopWithSeries('09:00', 'no_show'),
    run: async (app: AppPage): Promise<void> => {
      await openDetail(app);
      await app.press('button', /^\W*Note$/);
      await app.type('Note for this appointment', 'Called at noon to apologise');
      await app.press('button', 'Save');
      await app.find('button', 'Book again').waitFor();
    },
  },
];
