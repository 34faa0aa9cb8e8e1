import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAbsence,
  createTestAppointment,
  createTestCustomer,
  createTestService,
  createTestTimeBlock,
  createTestWorker,
  getShopDate,
  getShopInstant,
  type TestShop,
} from '@chairday/backend/test/support';
import { getDatesInterval } from '@chairday/domain';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

const LONG_NAME = 'Maximilian Alexander von Hohenberg-Schillingsfürst';

/** Lena has five appointments today: three can keep their time, one needs a new time, and only she offers the last. */
async function createSickDayShop(): Promise<TestShop> {
  const testShop = await createLiveBookableShop();
  const fade = await createTestService(testShop, { name: 'Skin fade', sort: 1 });
  const yusuf = await createTestWorker(testShop, { name: 'Yusuf' });
  const colour = await createTestService(testShop, { name: 'Colour', sort: 2 });
  const lena = await createTestWorker(testShop, { name: 'Lena' });
  const { service: cut, worker: marco } = testShop;
  const bookings = [
    { name: 'Ida Brandt', time: '13:00', worker: lena, service: cut },
    { name: 'Paul Roth', time: '14:00', worker: lena, service: fade },
    { name: 'Omar Aziz', time: '15:15', worker: lena, service: cut },
    { name: 'Finn Vogel', time: '16:00', worker: lena, service: cut },
    { name: 'Sara Lind', time: '17:00', worker: lena, service: colour },
    { name: 'Tom Baker', time: '16:00', worker: marco, service: cut },
    { name: 'Eli Novak', time: '16:00', worker: yusuf, service: fade },
  ];
  for (const { name, time, ...booking } of bookings) {
    const customer = await createTestCustomer(testShop, { name });
    await createTestAppointment(testShop, { ...booking, customer, start: getShopInstant(testShop, time) });
  }
  return testShop;
}

async function createLargeTeamShop(): Promise<TestShop> {
  const testShop = await createLiveBookableShop();
  await createTestWorker(testShop, { name: LONG_NAME });
  await createTestWorker(testShop, { name: 'Nora', active: false });
  await createTestAbsence(testShop, { worker_id: testShop.worker.id, start_date: getShopDate(testShop) });
  const closure = getDatesInterval(getShopDate(testShop, 20), getShopDate(testShop, 22), testShop.shop.timezone);
  await createTestTimeBlock(testShop, { ...closure, reason: 'Refurbishment' });
  return testShop;
}

async function pressFromShopTab(app: AppPage, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await app.press('tab', 'Shop');
  for (const name of buttonNames) await app.press('button', name);
}

async function openSickDayPlan(app: AppPage): Promise<void> {
  await pressFromShopTab(app, /^Team/, /^Lena/, 'Add an absence', 'Sick', 'Save');
  await app.find('heading', 'Same time').waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'list', isMain: true, collections: ['workers'], run: (app) => pressFromShopTab(app, /^Team/) },
  { name: 'empty', createShop: createLiveTestShop, run: (app) => pressFromShopTab(app, /^Team/) },
  { name: 'long', createShop: createLargeTeamShop, run: (app) => pressFromShopTab(app, /^Team/) },
  {
    name: 'worker',
    isMain: true,
    tallHeight: 1900,
    collections: ['services'],
    run: (app) => pressFromShopTab(app, /^Team/, /^Dani/),
  },
  { name: 'new-worker-invalid', run: (app) => pressFromShopTab(app, /^Team/, 'Add worker', 'Save') },
  { name: 'day-hours', isMain: true, run: (app) => pressFromShopTab(app, /^Team/, /^Dani/, /^Monday/, 'Add a break') },
  { name: 'absence', run: (app) => pressFromShopTab(app, /^Team/, /^Dani/, 'Barber academy course') },
  { name: 'plan', isMain: true, createShop: createSickDayShop, run: openSickDayPlan },
  {
    name: 'plan-row',
    createShop: createSickDayShop,
    run: async (app: AppPage): Promise<void> => {
      await openSickDayPlan(app);
      await app.press('button', /^Finn Vogel: /);
    },
  },
  {
    name: 'plan-applied',
    createShop: createSickDayShop,
    run: async (app: AppPage): Promise<void> => {
      await openSickDayPlan(app);
      await app.press('button', /^Move 4/);
      await app.find('button', 'Done').waitFor();
    },
  },
  {
    name: 'deactivation',
    createShop: createSickDayShop,
    run: async (app: AppPage): Promise<void> => {
      await pressFromShopTab(app, /^Team/, /^Lena/, 'Deactivate Lena');
      await app.find('heading', 'Same time').waitFor();
    },
  },
  {
    name: 'opening-hours',
    isMain: true,
    collections: ['time_blocks'],
    createShop: createLargeTeamShop,
    run: (app) => pressFromShopTab(app, /^Opening hours/),
  },
  {
    name: 'apply-hours',
    createShop: createLargeTeamShop,
    run: async (app: AppPage): Promise<void> => {
      await pressFromShopTab(app, /^Opening hours/, /^Saturday/, /^Until/, '16:00', 'Done', 'Save');
      await app.find('button', 'Keep their hours').waitFor();
    },
  },
  {
    name: 'block',
    isMain: true,
    run: async (app: AppPage): Promise<void> => {
      await app.press('tab', 'Schedule');
      await app.press('button', /^Options for Marco/);
      await app.press('button', 'Block time');
    },
  },
  { name: 'closure', run: (app) => pressFromShopTab(app, /^Opening hours/, 'Add a closure') },
];
