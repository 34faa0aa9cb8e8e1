import { RandomSource } from '@chairday/dev/demo-shop/RandomSource';
import { isRefusal } from '@chairday/domain';
import { createBookableShop, createTestProduct, createTestService, createTestWorker, listDocuments } from '../support';
import { RandomShop, type RandomShopSetup } from './RandomShop';
import { flattenDailyStats, recountTotals } from './recount';

const STEP_COUNT = 100;
const STEPS_PER_RECOUNT = 10;
const TIMEOUT_MS = 240_000;

const OPERATIONS: Record<string, { weight: number; run: (shop: RandomShop) => Promise<boolean> }> = {
  create: { weight: 5, run: (shop) => shop.createAppointment() },
  move: { weight: 3, run: (shop) => shop.moveAppointment() },
  changeStatus: { weight: 3, run: (shop) => shop.changeStatus() },
  undo: { weight: 2, run: (shop) => shop.undoChange() },
  pay: { weight: 2, run: (shop) => shop.payAppointment() },
  sell: { weight: 1, run: (shop) => shop.sellProducts() },
  correct: { weight: 2, run: (shop) => shop.changeSale('correct') },
  void: { weight: 1, run: (shop) => shop.changeSale('void') },
  changeRates: { weight: 1, run: (shop) => shop.changeRates() },
};
const WEIGHTED_NAMES = Object.entries(OPERATIONS).flatMap(([name, { weight }]) => Array<string>(weight).fill(name));

async function createSetup(timezone: string, dates: string[]): Promise<RandomShopSetup> {
  const testShop = await createBookableShop({ timezone });
  const services = [testShop.service, await createTestService(testShop, { duration_min: 75, price_minor: 4999 })];
  const rates = { service_commission_percent: 42.5, product_commission_percent: 7 };
  const workers = [await createTestWorker(testShop, rates), await createTestWorker(testShop, rates)];
  const products = [await createTestProduct(testShop), await createTestProduct(testShop, { price_minor: 1295 })];
  return { testShop, dates, services, workers, products };
}

async function applyOperation(shop: RandomShop, name: string): Promise<boolean> {
  try {
    return await OPERATIONS[name].run(shop);
  } catch (error) {
    if (isRefusal(error, 'slot_taken', 'past_midnight', 'undo_unavailable')) return false;
    throw error;
  }
}

// Berlin skips an hour on 28 March, Los Angeles repeats one on 1 November, and Santiago skips midnight on 5 September.
test.each([
  { seed: 11, timeZone: 'Europe/Berlin', dates: ['2027-03-27', '2027-03-28', '2027-03-31', '2027-04-01'] },
  { seed: 2027, timeZone: 'America/Los_Angeles', dates: ['2026-10-31', '2026-11-01', '2026-11-02'] },
  { seed: 90_210, timeZone: 'America/Santiago', dates: ['2021-08-31', '2021-09-01', '2021-09-04', '2021-09-05'] },
])(
  'stored totals equal a recount during random operations in $timeZone with seed $seed',
  async ({ seed, timeZone, dates }) => {
    const setup = await createSetup(timeZone, dates);
    const random = new RandomSource(seed);
    const shop = new RandomShop(setup, random);
    const appliedNames = new Set<string>();

    for (let step = 1; step <= STEP_COUNT; step += 1) {
      const name = random.drawItem(WEIGHTED_NAMES);
      if (await applyOperation(shop, name)) appliedNames.add(name);
      if (step % STEPS_PER_RECOUNT !== 0) continue;
      const [days, appointments, sales] = await Promise.all([
        listDocuments(setup.testShop, 'daily_stats'),
        listDocuments(setup.testShop, 'appointments'),
        listDocuments(setup.testShop, 'sales'),
      ]);
      expect(flattenDailyStats(days)).toEqual(recountTotals(appointments, sales, timeZone));
    }

    expect(appliedNames).toEqual(new Set(Object.keys(OPERATIONS)));
  },
  TIMEOUT_MS,
);
