import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAppointment,
  createTestCustomer,
  getShopInstant,
  type TestShop,
} from '@chairday/backend/test/support';
import type { Scenario } from '../scenario';

async function createShopWithOpenWork(): Promise<TestShop> {
  const testShop = await createLiveBookableShop({ name: 'The Gentlemen’s Grooming Lounge of Friedrichshain' });
  const bookings = [
    { name: 'Tom Baker', time: '09:00', dayOffset: -1, status: 'confirmed' },
    { name: 'Ali Rahman', time: '09:00', dayOffset: 0, status: 'confirmed' },
    { name: 'Ravi Shah', time: '10:00', dayOffset: 0, status: 'confirmed' },
    { name: 'Maximiliane von Hohenzollern-Sigmaringen', time: '15:00', dayOffset: 0, status: 'pending' },
    { name: 'Leo Marin', time: '10:00', dayOffset: 1, status: 'pending' },
    { name: 'Eli Novak', time: '11:00', dayOffset: 4, status: 'pending' },
  ] as const;
  for (const { name, time, dayOffset, status } of bookings) {
    const customer = await createTestCustomer(testShop, { name });
    await createTestAppointment(testShop, { customer, status, start: getShopInstant(testShop, time, dayOffset) });
  }
  return testShop;
}

async function createIdleShop(): Promise<TestShop> {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '09:00'), status: 'completed' });
  return testShop;
}

export const scenarios: Scenario[] = [
  { name: 'today', isMain: true, collections: ['appointments'], tallHeight: 1300 },
  { name: 'setup', createShop: createLiveTestShop },
  { name: 'idle', createShop: createIdleShop },
  { name: 'needs-you', createShop: createShopWithOpenWork },
  { name: 'unmarked', createShop: createShopWithOpenWork, run: (app) => app.press('button', 'visits to complete') },
];
