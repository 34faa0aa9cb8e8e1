import {
  createMoneyFormatter,
  getAverageTicket,
  listWorkerEarnings,
  rankServices,
  sumDailyStats,
  type StatsTotals,
} from '@chairday/domain';
import { handleChangeAppointmentStatus } from '../../src/appointments/change-status';
import { handleMoveAppointments } from '../../src/appointments/move-appointments';
import {
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  createTestProduct,
  createTestService,
  createTestWorker,
  getShopInstant,
  listDocuments,
  writeTestDocument,
  type BookableShop,
  type TestShop,
} from '../support';
import { correctTestSale, recordTestSale } from './test-sales';

const DATE = '2027-06-07';

async function readTotals(testShop: TestShop): Promise<StatsTotals> {
  return sumDailyStats(await listDocuments(testShop, 'daily_stats'), null);
}

async function setServicePrice(testShop: BookableShop, price_minor: number, duration_min = 30): Promise<void> {
  await createTestService(testShop, { ...testShop.service, price_minor, duration_min });
}

test('revenue uses the price and duration at booking, after the service changed and the appointment moved', async () => {
  const testShop = await createBookableShop({ timezone: 'Europe/Berlin' });
  const getContext = (clockTime: string) =>
    createHandlerContext(testShop, { now: getShopInstant(testShop, clockTime, DATE) });
  await setServicePrice(testShop, 2000);
  const { id, version, worker_id } = await createTestAppointment(testShop, {
    start: getShopInstant(testShop, '10:00', DATE),
  });
  await setServicePrice(testShop, 2500, 45);
  const move = {
    appointment_id: id,
    expected_version: version,
    worker_id,
    start: getShopInstant(testShop, '14:00', DATE),
  };

  await handleMoveAppointments(getContext('08:00'), { change_id: 'move', moves: [move], overrides: [] });
  await handleChangeAppointmentStatus(getContext('15:00'), {
    change_id: 'complete',
    appointment_ids: [id],
    status: 'completed',
    scope: 'single',
  });

  expect(await readTotals(testShop)).toMatchObject({ booked_min: 30, revenue_minor: 2000 });
});

test('appointments completed at 3000 and 4500 yen give a revenue of ¥7,500 and an average of ¥3,750', async () => {
  const testShop = await createBookableShop({ timezone: 'Asia/Tokyo', currency: 'JPY' });
  for (const [clockTime, priceMinor] of [
    ['10:00', 3000],
    ['11:00', 4500],
  ] as const) {
    await setServicePrice(testShop, priceMinor);
    await createTestAppointment(testShop, { start: getShopInstant(testShop, clockTime, DATE), status: 'completed' });
  }

  const totals = await readTotals(testShop);

  expect([totals.revenue_minor, getAverageTicket(totals)].map(createMoneyFormatter('JPY', 'en'))).toEqual([
    '¥7,500',
    '¥3,750',
  ]);
});

test('top services keep the name of a service that is no longer offered', async () => {
  const testShop = await createBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', DATE) });
  await writeTestDocument(testShop, 'services', { ...testShop.service, available: false, archived: true });

  const ranking = rankServices(await readTotals(testShop), await listDocuments(testShop, 'services'));

  expect(ranking).toMatchObject([{ service: { name: 'Classic cut' }, bookingCount: 1 }]);
});

test('new commission rates leave past earnings unchanged, also when the payment is corrected', async () => {
  const testShop = await createBookableShop();
  const setRates = (service_commission_percent: number, product_commission_percent: number) =>
    createTestWorker(testShop, { ...testShop.worker, service_commission_percent, product_commission_percent });
  await setRates(40, 10);
  const products = [{ product_id: (await createTestProduct(testShop)).id, quantity: 1 }];
  const { id } = await createTestAppointment(testShop, {
    start: getShopInstant(testShop, '10:00', DATE),
    status: 'completed',
  });
  const sale = await recordTestSale(testShop, { appointment_id: id, products });

  const worker = await setRates(90, 90);
  await correctTestSale(testShop, sale, { tip_minor: 300 });

  expect(listWorkerEarnings(await listDocuments(testShop, 'daily_stats'), [worker])).toMatchObject([
    { totals: { commission_minor: 1000, product_commission_minor: 160, tip_minor: 300 }, payoutMinor: 1460 },
  ]);
});
