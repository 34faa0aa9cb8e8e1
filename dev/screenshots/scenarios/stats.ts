import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAppointment,
  createTestService,
  createTestWorker,
  getShopDate,
  getShopInstant,
  writeTestDocument,
  type TestShop,
} from '@chairday/backend/test/support';
import {
  listDates,
  MINUTE_MS,
  summarizeDayPayments,
  summarizeWorkerDay,
  toInstant,
  type Service,
  type SlotRow,
} from '@chairday/domain';
import type { AppPage } from '../../browser/open-app';
import { RandomSource } from '../../demo-shop/RandomSource';
import type { Scenario } from '../scenario';

const LARGE_SHOP_DAY_COUNT = 93;
const LARGE_SHOP_WORKER_NAMES = [
  'Muhammad Rizky Pratama Wijayakusuma',
  ...'Putri Budi Sari Agus Dewi Eko Fitri Hendra Indah Joko Kartika'.split(' '),
];

async function createOneBookingShop(): Promise<TestShop> {
  const testShop = await createLiveBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00'), status: 'completed' });
  return testShop;
}

function drawRows(random: RandomSource, date: string, timeZone: string, services: Service[]): SlotRow[] {
  return [9, 10, 11, 12, 13, 14, 15, 16, 17]
    .filter((hour) => random.drawBoolean(hour * 5))
    .map((hour) => {
      const { id, price_minor } = random.drawItem(services);
      const start = toInstant(date, hour * 60, timeZone);
      const finalStatus = random.drawBoolean(6) ? 'no_show' : 'completed';
      return {
        id: `${date}-${hour}`,
        start,
        end: start + 45 * MINUTE_MS,
        status: start < Date.now() ? finalStatus : 'confirmed',
        source: random.drawBoolean(35) ? 'guest' : 'admin',
        price_minor,
        commission_percent: 40,
        service_ids: [id],
      };
    });
}

/** Twelve workers and three months of statistics in rupiah. Stats read nothing else, so it has no appointments. */
async function createLargeAmountShop(): Promise<TestShop> {
  const testShop = await createLiveTestShop({ currency: 'IDR', country: 'ID' });
  const { timezone } = testShop.shop;
  const services = await Promise.all([
    createTestService(testShop, {
      name: 'Keratin smoothing with wash, scalp massage and blow-dry',
      price_minor: 185_000_000,
    }),
    createTestService(testShop, { price_minor: 25_000_000 }),
  ]);
  const workers = await Promise.all(
    LARGE_SHOP_WORKER_NAMES.map((name, sort) =>
      createTestWorker(testShop, { name, sort, service_commission_percent: 40 }),
    ),
  );
  const random = new RandomSource();
  const writes = listDates(getShopDate(testShop, 1 - LARGE_SHOP_DAY_COUNT), LARGE_SHOP_DAY_COUNT).map((date) => {
    const entries = workers.map(
      ({ id }) => [id, summarizeWorkerDay(drawRows(random, date, timezone, services), timezone)] as const,
    );
    const day = { id: date, date, workers: Object.fromEntries(entries), payments: summarizeDayPayments([]) };
    return writeTestDocument(testShop, 'daily_stats', day);
  });
  await Promise.all(writes);
  return testShop;
}

function openStats(app: AppPage): Promise<void> {
  return app.press('tab', 'Stats');
}

async function openPreviousPeriod(app: AppPage, unit: 'Week' | 'Month'): Promise<void> {
  await openStats(app);
  await app.press('radio', unit);
  await app.press('button', `Previous ${unit}`);
}

async function openEarnings(app: AppPage): Promise<void> {
  await openStats(app);
  await app.press('button', 'Earnings');
}

async function touchCharts(app: AppPage): Promise<void> {
  await openPreviousPeriod(app, 'Week');
  await app.find('img', /^Revenue trend/).click({ position: { x: 70, y: 60 } });
  await app.find('img', /^Bookings by weekday/).click({ position: { x: 70, y: 30 } });
}

async function openWorkerFilter(app: AppPage): Promise<void> {
  await openStats(app);
  await app.press('button', 'All workers');
}

async function openCustomRange(app: AppPage): Promise<void> {
  await openEarnings(app);
  await app.press('radio', 'Custom');
}

async function delayEarnings(app: AppPage): Promise<void> {
  await openEarnings(app);
  await app.network.delayReads(['daily_stats']);
  await app.press('button', 'Previous month');
}

async function failEarnings(app: AppPage): Promise<void> {
  await openEarnings(app);
  await app.network.failReads(['daily_stats']);
  await app.press('button', 'Previous month');
  await app.find('button', 'Retry').waitFor();
}

async function filterByWorker(app: AppPage): Promise<void> {
  await openPreviousPeriod(app, 'Week');
  await app.press('button', 'All workers');
  await app.press('radio', 'Lena');
}

export const scenarios: Scenario[] = [
  { name: 'day', collections: ['daily_stats'], run: openStats },
  { name: 'week', isMain: true, tallHeight: 2100, run: (app) => openPreviousPeriod(app, 'Week') },
  { name: 'week-touched', run: touchCharts },
  { name: 'busy-month', tallHeight: 2100, run: (app) => openPreviousPeriod(app, 'Month') },
  { name: 'worker-filter', run: openWorkerFilter },
  { name: 'one-worker', tallHeight: 1800, run: filterByWorker },
  { name: 'empty', createShop: createLiveTestShop, run: openStats },
  { name: 'one-booking', createShop: createOneBookingShop, tallHeight: 1500, run: openStats },
  {
    name: 'large-amounts',
    isMain: true,
    tallHeight: 2100,
    createShop: createLargeAmountShop,
    run: (app) => openPreviousPeriod(app, 'Month'),
  },
  { name: 'earnings', isMain: true, run: openEarnings },
  { name: 'earnings-custom-range', createShop: createLargeAmountShop, run: openCustomRange },
  { name: 'earnings-empty', createShop: createLiveTestShop, run: openEarnings },
  { name: 'earnings-loading', run: delayEarnings },
  { name: 'earnings-error', run: failEarnings },
];
