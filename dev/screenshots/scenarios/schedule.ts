import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAbsence,
  createTestAppointment,
  createTestCustomer,
  createTestTimeBlock,
  createTestWorker,
  getShopDate,
  getShopInstant,
  type TestShop,
} from '@chairday/backend/test/support';
import { dragElement, holdElement } from '../../browser/hold-and-drag';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

const EXTRA_WORKER_NAMES = 'Bartholomew-Alexander Lena Yusuf Dani Amira Jules Karim Noor Oskar Priya Sven'.split(' ');

/** Twelve workers, long names, every status, overlapping rows, an absence and a block. */
async function createLargeShop(): Promise<TestShop> {
  const testShop = await createLiveBookableShop();
  const workers = await Promise.all(
    EXTRA_WORKER_NAMES.map((name, index) => createTestWorker(testShop, { name, sort: index + 1 })),
  );
  const bookings = [
    { name: 'Sam Price', time: '10:00', status: 'no_show' },
    { name: 'Tom Baker', time: '10:15', status: 'completed' },
    { name: 'Ida Brandt', time: '12:00', status: 'cancelled' },
    { name: 'Maximiliane von Hohenzollern', time: '12:30', status: 'pending' },
    { name: 'Noah Fischer', time: '13:15', status: 'confirmed' },
  ] as const;
  for (const { name, time, status } of bookings) {
    const customer = await createTestCustomer(testShop, { name });
    await createTestAppointment(testShop, { customer, status, start: getShopInstant(testShop, time) });
  }
  const today = getShopDate(testShop);
  await createTestAbsence(testShop, { worker_id: workers[1]?.id ?? '', start_date: today, end_date: today });
  await createTestTimeBlock(testShop, {
    start: getShopInstant(testShop, '11:00'),
    end: getShopInstant(testShop, '11:45'),
  });
  return testShop;
}

function fromSchedule(run?: (app: AppPage) => Promise<void>): Scenario['run'] {
  return async (app) => {
    await app.press('tab', 'Schedule');
    await run?.(app);
  };
}

const findNoahCard = (app: AppPage): ReturnType<AppPage['find']> => app.find('button', /^Noah Fischer, /);

export const scenarios: Scenario[] = [
  { name: 'all', isMain: true, collections: ['appointments'], run: fromSchedule() },
  { name: 'worker', run: fromSchedule((app) => app.press('button', /^Marco$/)) },
  { name: 'no-workers', createShop: createLiveTestShop, run: fromSchedule() },
  { name: 'empty-day', createShop: createLiveBookableShop, run: fromSchedule() },
  { name: 'calendar', run: fromSchedule((app) => app.press('button', 'pick a date')) },
  { name: 'filter', run: fromSchedule((app) => app.press('button', 'Filter by status')) },
  { name: 'worker-menu', run: fromSchedule((app) => app.press('button', 'Options for Lena')) },
  {
    name: 'search',
    run: fromSchedule(async (app) => {
      await app.press('button', 'Find an appointment');
      await app.type('Customer name or phone', 'mia keller');
    }),
  },
  {
    name: 'large-team',
    createShop: createLargeShop,
    run: fromSchedule(async (app) => {
      await app.press('button', 'Filter by status');
      await app.press('radio', 'All with cancelled');
    }),
  },
  {
    name: 'dragging',
    createShop: createLargeShop,
    run: fromSchedule((app) => dragElement(findNoahCard(app), 110, -66)),
  },
  {
    name: 'moved',
    createShop: createLargeShop,
    run: fromSchedule(async (app) => {
      await dragElement(findNoahCard(app), 110, -66);
      await app.page.mouse.up();
      await app.find('button', 'Undo').waitFor();
    }),
  },
  {
    name: 'slot-menu',
    createShop: createLargeShop,
    run: fromSchedule(async (app) => {
      await holdElement(findNoahCard(app), 44);
      await app.page.mouse.up();
    }),
  },
  {
    name: 'polling',
    run: fromSchedule(async (app) => {
      await app.network.blockListenStream();
      await app.page.reload();
      await app.page.getByText('Polling').waitFor();
      await app.press('tab', 'Schedule');
    }),
  },
];
