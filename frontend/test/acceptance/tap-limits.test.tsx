import { screen } from '@testing-library/react-native';
import {
  createLiveBookableShop,
  createTestAppointment,
  createTestService,
  createTestWorker,
  getShopInstant,
  listDocuments,
  readDocument,
  renderApp,
  type BookableShop,
} from '../support';

/** Opens the Dashboard, and counts every press from there on. */
async function renderCountingApp(testShop: BookableShop) {
  const app = await renderApp({ testShop });
  const pressSpy = jest.spyOn(app.user, 'press');
  return { press: app.press, getPressCount: () => pressSpy.mock.calls.length };
}

async function createShopWithBooking(clockTime: string) {
  const testShop = await createLiveBookableShop();
  const { id } = await createTestAppointment(testShop, { start: getShopInstant(testShop, clockTime) });
  return { testShop, readAppointment: () => readDocument(testShop, 'appointments', id) };
}

test('starting a walk-in takes at most 3 presses', async () => {
  const testShop = await createLiveBookableShop();
  await createTestService(testShop, { name: 'Beard trim' });
  const lena = await createTestWorker(testShop, { name: 'Lena' });
  const { press, getPressCount } = await renderCountingApp(testShop);

  await press('button', /^Walk-in$/);
  await press('checkbox', 'Beard trim');
  await press('button', /^Start now with Lena/);

  await screen.findByText(/^Walk-in added/);
  expect(await listDocuments(testShop, 'appointments')).toMatchObject([
    { customer_id: null, worker_id: lena.id, status: 'confirmed' },
  ]);
  expect(getPressCount()).toBeLessThanOrEqual(3);
});

test('booking a returning customer with their usual service and worker takes at most 4 presses', async () => {
  const testShop = await createLiveBookableShop();
  const service = await createTestService(testShop, { name: 'Skin fade' });
  const worker = await createTestWorker(testShop, { name: 'Lena' });
  await createTestAppointment(testShop, {
    service,
    worker,
    start: getShopInstant(testShop, '10:00', -21),
    status: 'completed',
  });
  const { press, getPressCount } = await renderCountingApp(testShop);

  await press('button', /^Book$/);
  await press('button', /Jonas Weber/);
  await press('button', '15:00');
  await press('button', /^Book today 15:00/);

  await screen.findByText(/^Jonas Weber booked/);
  expect((await listDocuments(testShop, 'appointments')).filter(({ status }) => status === 'confirmed')).toMatchObject([
    { worker_id: worker.id, services: [{ name: 'Skin fade' }] },
  ]);
  expect(getPressCount()).toBeLessThanOrEqual(4);
});

test('marking an appointment completed takes at most 2 presses', async () => {
  const testShop = await createLiveBookableShop();
  const service = await createTestService(testShop, { name: 'Colour', duration_min: 180 });
  const worker = await createTestWorker(testShop, { name: 'Lena' });
  await createTestAppointment(testShop, { service, worker, start: getShopInstant(testShop, '10:45') });
  const { press, getPressCount } = await renderCountingApp(testShop);

  await press('button', /Jonas Weber/);
  await press('button', 'Mark completed');

  await screen.findByText('Jonas Weber completed');
  expect(await listDocuments(testShop, 'appointments')).toMatchObject([{ status: 'completed' }]);
  expect(getPressCount()).toBeLessThanOrEqual(2);
});

test('cancelling takes at most 2 presses, and offers Undo', async () => {
  const { testShop, readAppointment } = await createShopWithBooking('15:00');
  const { press, getPressCount } = await renderCountingApp(testShop);

  await press('button', /Jonas Weber/);
  await press('button', 'Cancel appointment');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(await readAppointment()).toMatchObject({ status: 'cancelled' });
  expect(getPressCount()).toBeLessThanOrEqual(2);
});

test('rescheduling takes at most 4 presses', async () => {
  const { testShop, readAppointment } = await createShopWithBooking('15:00');
  const { press, getPressCount } = await renderCountingApp(testShop);

  await press('button', /Jonas Weber/);
  await press('button', 'Reschedule');
  await press('button', '16:15');
  await press('button', /^Move to today 16:15/);

  await screen.findByText(/^Jonas Weber moved/);
  expect(await readAppointment()).toMatchObject({ start: getShopInstant(testShop, '16:15') });
  expect(getPressCount()).toBeLessThanOrEqual(4);
});
