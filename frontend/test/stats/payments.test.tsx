import { createSaleRequest, recordTestSale } from '@chairday/backend/test/stats/test-sales';
import { saveSaleOperation } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createLiveBookableShop,
  createSecondDevice,
  createTestAppointment,
  createTestProduct,
  createTestWorker,
  getShopDate,
  getShopInstant,
  listDocuments,
  renderApp,
  waitUntil,
} from '../support';

/** A shop whose Jonas Weber has a completed appointment at 25.00 today, and a product at 16.00. */
async function createCheckout() {
  const testShop = await createLiveBookableShop();
  await createTestWorker(testShop, {
    ...testShop.worker,
    service_commission_percent: 40,
    product_commission_percent: 10,
  });
  const product = await createTestProduct(testShop);
  const appointment = await createTestAppointment(testShop, {
    start: getShopInstant(testShop, '09:00'),
    status: 'completed',
  });
  return { testShop, appointment, products: [{ product_id: product.id, quantity: 1 }] };
}

test('a payment with a product, a discount and a tip appears in the totals of the day', async () => {
  const { testShop } = await createCheckout();
  const app = await renderApp({ testShop });
  await app.press('tab', 'Stats');
  await app.press('button', 'Payments');

  await app.press('button', /Jonas Weber/);
  await app.press('button', 'Add product');
  await app.press('button', /Matte clay/);
  await app.press('button', 'Discount');
  await app.type('Amount', '2,50');
  await app.press('button', 'Done');
  await app.press('button', '€3');
  await app.press('radio', 'Card');
  await app.press('button', 'Save payment');

  expect(await screen.findByText('Services €22.50 · Products €16 · Tips €3')).toBeOnTheScreen();
  expect(await listDocuments(testShop, 'sales')).toMatchObject([{ method: 'card' }]);
});

test('a voided payment stays in the list and is marked', async () => {
  const { testShop, appointment } = await createCheckout();
  await recordTestSale(testShop, { appointment_id: appointment.id });
  const app = await renderApp({ testShop });
  await app.press('tab', 'Stats');
  await app.press('button', 'Payments');

  await app.press('button', /Jonas Weber/);
  await app.press('button', 'Void payment');
  await screen.findByRole('heading', { name: 'Void this payment?' });
  await app.press('button', 'Void payment');

  expect(await screen.findByText(/Cash · Voided$/)).toBeOnTheScreen();
});

test('saving a payment that another device has recorded shows the stored one', async () => {
  const { testShop, appointment } = await createCheckout();
  const app = await renderApp({ testShop });
  await app.press('tab', 'Stats');
  await app.press('button', 'Payments');
  await app.press('button', /Jonas Weber/);
  await recordTestSale(testShop, { appointment_id: appointment.id, tip_minor: 700 });

  await app.press('button', 'Save payment');

  expect(await screen.findByText('€25 plus €7 tip')).toBeOnTheScreen();
});

test('a product sold on another device appears in Stats without a refresh', async () => {
  const { testShop, products } = await createCheckout();
  const app = await renderApp({ testShop });
  await app.press('tab', 'Stats');
  await screen.findByLabelText('Revenue: €25');

  await (await createSecondDevice(testShop)).call(saveSaleOperation, createSaleRequest({ products }));

  expect(await screen.findByText('Plus €16 in products and €0 in tips')).toBeOnTheScreen();
});

test("the earnings export holds each worker's sales, commission and tips", async () => {
  const { testShop, appointment, products } = await createCheckout();
  await recordTestSale(testShop, { appointment_id: appointment.id, products, tip_minor: 300 });
  const shareCsvFile = jest.fn().mockResolvedValue(undefined);
  const app = await renderApp({ testShop, services: { fileService: { shareCsvFile, pickFile: jest.fn() } } });
  await app.press('tab', 'Stats');
  await app.press('button', 'Earnings');

  await app.press('button', 'Export as CSV');

  const [, csv] = await waitUntil(() => shareCsvFile.mock.calls[0]);
  const month = getShopDate(testShop).slice(0, 7);
  expect(csv.replace(new RegExp(`${month}-01,${month}-\\d\\d`), 'FIRST,LAST').split('\r\n')).toEqual([
    '\ufeffWorker,From,To,Currency,Completed appointments,Services,Product sales,Commission on services,Commission on products,Tips,Commission and tips',
    'Marco,FIRST,LAST,EUR,1,25.00,16.00,10.00,1.60,3.00,14.60',
    '',
  ]);
});
