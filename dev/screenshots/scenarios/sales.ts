import { correctTestSale, recordTestSale, voidTestSale } from '@chairday/backend/test/stats/test-sales';
import {
  createLiveBookableShop,
  createLiveTestShop,
  createTestAppointment,
  createTestCustomer,
  createTestProduct,
  createTestService,
  createTestWorker,
  getShopInstant,
  type TestShop,
} from '@chairday/backend/test/support';
import type { AppPage } from '../../browser/open-app';
import type { Scenario } from '../scenario';

/** Jonas Weber visits every three weeks and has not paid yet. One payment is corrected, and one is voided. */
async function createCheckoutShop(): Promise<TestShop> {
  const bookableShop = await createLiveBookableShop();
  const service = await createTestService(bookableShop, { name: 'Skin fade', price_minor: 3200 });
  const worker = await createTestWorker(bookableShop, { ...bookableShop.worker, service_ids: [service.id] });
  const testShop = { ...bookableShop, service, worker };
  const product = await createTestProduct(testShop, { price_minor: 1400, stock_note: '6 left' });
  const products = [{ product_id: product.id, quantity: 1 }];
  await createTestProduct(testShop, { name: 'Beard oil', price_minor: 1850, sort: 1 });
  for (const dayOffset of [-21, 0]) {
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:30', dayOffset), status: 'completed' });
  }
  const customer = await createTestCustomer(testShop, { name: 'Tom Baker' });
  const paid = await createTestAppointment(testShop, {
    customer,
    start: getShopInstant(testShop, '09:00'),
    status: 'completed',
  });
  const sale = await recordTestSale(testShop, { appointment_id: paid.id, products, discount_minor: 400 });
  await correctTestSale(testShop, sale, { method: 'card', tip_minor: 300 });
  await voidTestSale(testShop, await recordTestSale(testShop, { products }));
  return testShop;
}

async function openPayments(app: AppPage): Promise<void> {
  await app.press('tab', 'Stats');
  await app.press('button', 'Payments');
}

/** Opens Payments, then presses each of `buttonNames`. */
function pressInPayments(...buttonNames: (string | RegExp)[]): (app: AppPage) => Promise<void> {
  return async (app) => {
    await openPayments(app);
    for (const name of buttonNames) await app.press('button', name);
  };
}

async function fillCheckout(app: AppPage): Promise<void> {
  await pressInPayments('Jonas Weber', 'Add product', 'Matte clay', /^€5$/)(app);
  await app.press('radio', 'Card');
}

async function saveWithDelay(app: AppPage): Promise<void> {
  await app.network.delayCalls('saveSale');
  await pressInPayments('Jonas Weber', 'Save payment')(app);
}

async function saveWithFailure(app: AppPage): Promise<void> {
  await app.network.failCalls('saveSale');
  await pressInPayments('Jonas Weber', 'Save payment')(app);
}

async function enterLargeDiscount(app: AppPage): Promise<void> {
  await pressInPayments('Jonas Weber', 'Discount')(app);
  await app.type('Amount', '40');
  await app.press('button', 'Done');
}

const createShop = createCheckoutShop;

export const scenarios: Scenario[] = [
  { name: 'payments', isMain: true, collections: ['sales'], tallHeight: 1500, run: openPayments },
  { name: 'payments-corrected', createShop, run: openPayments },
  { name: 'payments-empty', createShop: createLiveTestShop, run: openPayments },
  { name: 'checkout', isMain: true, createShop, run: fillCheckout },
  { name: 'checkout-saving', createShop, run: saveWithDelay },
  { name: 'checkout-unreachable', createShop, run: saveWithFailure },
  { name: 'products', createShop, run: pressInPayments('Jonas Weber', 'Add product') },
  { name: 'products-empty', createShop: createLiveTestShop, run: pressInPayments('Sell a product', 'Add product') },
  { name: 'discount-too-large', createShop, run: enterLargeDiscount },
  { name: 'next-visit', createShop, run: pressInPayments('Jonas Weber', 'Book the next visit') },
  {
    name: 'product-sale',
    createShop,
    run: pressInPayments('Sell a product', 'Add product', 'Beard oil', 'One more', /^Marco$/),
  },
  {
    name: 'next-visit-booked',
    createShop,
    run: pressInPayments('Jonas Weber', 'Book the next visit', /^Book .*10:30/),
  },
  { name: 'correction', createShop, tallHeight: 1000, run: pressInPayments('Tom Baker') },
  { name: 'void-confirmation', createShop, run: pressInPayments('Tom Baker', 'Void payment') },
  { name: 'voided', createShop, run: pressInPayments('Voided') },
];
