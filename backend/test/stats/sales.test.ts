import { saveSaleOperation, type Appointment, type Product } from '@chairday/domain';
import { handleChangeAppointmentStatus } from '../../src/appointments/change-status';
import { handleUndoAppointmentChange } from '../../src/appointments/undo-change';
import { handleSaveSale } from '../../src/sales/save-sale';
import { handleVoidSale } from '../../src/sales/void-sale';
import {
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  createTestProduct,
  createTestWorker,
  getShopInstant,
  listDocuments,
  readDocument,
  writeTestDocument,
  type BookableShop,
} from '../support';
import { correctTestSale, createSaleRequest, recordTestSale, voidTestSale, type SaveSaleRequest } from './test-sales';

const DATE = '2025-06-02';

let testShop: BookableShop;
let product: Product;
let appointment: Appointment;
let oneProduct: SaveSaleRequest['products'];

function readAppointment(id = appointment.id): Promise<Appointment> {
  return readDocument(testShop, 'appointments', id);
}

async function listEventKinds(): Promise<string[]> {
  const events = await listDocuments(testShop, 'appointment_events');
  return events.sort((first, second) => first.version - second.version).map((event) => event.kind);
}

// A completed appointment at 25.00, and a product at 16.00.
beforeEach(async () => {
  testShop = await createBookableShop({ timezone: 'Europe/Berlin' });
  product = await createTestProduct(testShop);
  oneProduct = [{ product_id: product.id, quantity: 1 }];
  appointment = await createTestAppointment(testShop, {
    start: getShopInstant(testShop, '10:00', DATE),
    status: 'completed',
  });
});

describe('recording a payment', () => {
  test('a discount lowers the price of the appointment', async () => {
    const sale = await recordTestSale(testShop, { appointment_id: appointment.id, discount_minor: 500 });

    expect(await readAppointment()).toMatchObject({ price_minor: 2000, sale_id: sale.id });
  });

  test('products and the tip count in the method total and not in revenue', async () => {
    const products = [{ product_id: product.id, quantity: 2 }];

    await recordTestSale(testShop, { appointment_id: appointment.id, products, tip_minor: 300, method: 'card' });

    expect(await readDocument(testShop, 'daily_stats', DATE)).toMatchObject({
      workers: { [testShop.worker.id]: { revenue_minor: 2500 } },
      payments: {
        methods: { card: { sale_count: 1, total_minor: 6000 } },
        shop: { products_minor: 3200, tip_minor: 300 },
      },
    });
  });

  test('it completes a confirmed appointment that has started', async () => {
    const confirmed = await createTestAppointment(testShop, { start: getShopInstant(testShop, '11:00', DATE) });

    await recordTestSale(testShop, { appointment_id: confirmed.id });

    expect((await readAppointment(confirmed.id)).status).toBe('completed');
  });

  test("a sale of products alone takes the date in the shop's time zone", async () => {
    const sale = await recordTestSale(testShop, { products: oneProduct }, Date.parse('2025-06-30T22:30:00Z'));

    expect(sale).toMatchObject({ date: '2025-07-01', appointment_id: null, services_minor: 0 });
  });

  test.each(['an appointment', 'products alone'])('a repeated request for %s stores one version', async (kind) => {
    const appointment_id = kind === 'an appointment' ? appointment.id : null;
    const request = createSaleRequest({ appointment_id, products: oneProduct });
    await handleSaveSale(createHandlerContext(testShop), request);

    await handleSaveSale(createHandlerContext(testShop), request);

    expect(await listDocuments(testShop, 'sales')).toMatchObject([{ version: 1 }]);
  });

  test('two concurrent sales both count in the totals of the day', async () => {
    const now = getShopInstant(testShop, '12:00', DATE);

    await Promise.all([1, 2].map(() => recordTestSale(testShop, { products: oneProduct }, now)));

    expect((await readDocument(testShop, 'daily_stats', DATE)).payments.methods.cash).toEqual({
      sale_count: 2,
      total_minor: 3200,
    });
  });

  test('it ends the undo window of the completion', async () => {
    const { id } = await createTestAppointment(testShop, { start: getShopInstant(testShop, '11:00', DATE) });
    const context = createHandlerContext(testShop);
    await handleChangeAppointmentStatus(context, {
      change_id: 'complete',
      appointment_ids: [id],
      status: 'completed',
      scope: 'single',
    });
    await recordTestSale(testShop, { appointment_id: id });

    await expect(handleUndoAppointmentChange(context, { change_id: 'complete' })).rejects.toMatchObject({
      reason: 'undo_unavailable',
    });
  });
});

describe('refusals', () => {
  test('a second payment for an appointment is already_paid', async () => {
    await recordTestSale(testShop, { appointment_id: appointment.id });

    await expect(recordTestSale(testShop, { appointment_id: appointment.id })).rejects.toMatchObject({
      reason: 'already_paid',
    });
  });

  test('a discount above the price of the services is discount_too_large', async () => {
    const result = recordTestSale(testShop, {
      appointment_id: appointment.id,
      products: oneProduct,
      discount_minor: 2501,
    });

    await expect(result).rejects.toMatchObject({ reason: 'discount_too_large' });
  });

  test.each(['cancelled', 'no_show'] as const)('paying a %s appointment is status_final', async (status) => {
    const { id } = await createTestAppointment(testShop, { start: getShopInstant(testShop, '11:00', DATE), status });

    await expect(recordTestSale(testShop, { appointment_id: id })).rejects.toMatchObject({ reason: 'status_final' });
  });

  test('an unavailable product is product_unavailable', async () => {
    await writeTestDocument(testShop, 'products', { ...product, available: false });

    await expect(recordTestSale(testShop, { products: oneProduct })).rejects.toMatchObject({
      reason: 'product_unavailable',
      details: { name: 'Matte clay' },
    });
  });

  test.each<Partial<SaveSaleRequest>>([
    { appointment_id: 'missing' },
    { worker_id: 'missing' },
    { products: [{ product_id: 'missing', quantity: 1 }] },
    { expected_version: 1 },
  ])('%j is not_found', async (fields) => {
    await expect(recordTestSale(testShop, { products: oneProduct, ...fields })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  test('the request schema rejects a sale with neither an appointment nor a product', () => {
    expect(saveSaleOperation.request.safeParse(createSaleRequest({})).success).toBe(false);
  });

  test('a correction of an older version is outdated_copy', async () => {
    const sale = await recordTestSale(testShop, { products: oneProduct });
    await correctTestSale(testShop, sale, { method: 'card' });

    await expect(correctTestSale(testShop, sale, { method: 'other' })).rejects.toMatchObject({
      reason: 'outdated_copy',
    });
  });

  test('a correction that names another appointment is invalid_input', async () => {
    const sale = await recordTestSale(testShop, { products: oneProduct });

    await expect(correctTestSale(testShop, sale, { appointment_id: appointment.id })).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });

  test('a correction of a voided sale is sale_voided', async () => {
    const voided = await voidTestSale(testShop, await recordTestSale(testShop, { products: oneProduct }));

    await expect(correctTestSale(testShop, voided, { method: 'card' })).rejects.toMatchObject({
      reason: 'sale_voided',
    });
  });
});

describe('correcting and voiding', () => {
  test('a corrected discount replaces the first one', async () => {
    const sale = await recordTestSale(testShop, { appointment_id: appointment.id, discount_minor: 500 });

    await correctTestSale(testShop, sale, { discount_minor: 100 });

    expect((await readAppointment()).price_minor).toBe(2400);
  });

  test('a correction keeps the recorded price of a product', async () => {
    const sale = await recordTestSale(testShop, { products: oneProduct });
    await writeTestDocument(testShop, 'products', { ...product, price_minor: 9900, archived: true });

    const corrected = await correctTestSale(testShop, sale, { products: [{ product_id: product.id, quantity: 3 }] });

    expect(corrected.products).toMatchObject([{ price_minor: 1600, quantity: 3 }]);
  });

  test('a new seller replaces the former one in the totals', async () => {
    const seller = await createTestWorker(testShop, { product_commission_percent: 10 });
    const sale = await recordTestSale(testShop, { products: oneProduct, worker_id: testShop.worker.id });

    await correctTestSale(testShop, sale, { worker_id: seller.id });

    expect((await readDocument(testShop, 'daily_stats', sale.date)).payments.workers).toEqual({
      [seller.id]: { products_minor: 1600, tip_minor: 0, product_commission_minor: 160 },
    });
  });

  test('voiding leaves the appointment completed, unpaid and at its full price', async () => {
    const sale = await recordTestSale(testShop, { appointment_id: appointment.id, discount_minor: 500 });

    await voidTestSale(testShop, sale);

    expect(await readAppointment()).toMatchObject({ status: 'completed', sale_id: null, price_minor: 2500 });
  });

  test('a repeated void request restores the discount once', async () => {
    const sale = await recordTestSale(testShop, { appointment_id: appointment.id, discount_minor: 500 });
    const request = { change_id: 'void', sale_id: sale.id, expected_version: 1 };
    await handleVoidSale(createHandlerContext(testShop), request);

    await handleVoidSale(createHandlerContext(testShop), request);

    expect((await readAppointment()).price_minor).toBe(2500);
  });

  test("the appointment's history lists each change of its payment", async () => {
    const sale = await recordTestSale(testShop, { appointment_id: appointment.id });

    await voidTestSale(testShop, await correctTestSale(testShop, sale, { tip_minor: 200 }));

    expect(await listEventKinds()).toEqual([
      'created',
      'status_changed',
      'payment_recorded',
      'payment_corrected',
      'payment_voided',
    ]);
  });

  test('a sale of products alone has a history of its own', async () => {
    const sale = await recordTestSale(testShop, { products: oneProduct });

    const voided = await voidTestSale(testShop, await correctTestSale(testShop, sale, { method: 'card' }));

    expect(voided.history).toMatchObject([
      { kind: 'payment_recorded', method: 'cash', total_minor: 1600, actor_email: testShop.owner.email },
      { kind: 'payment_corrected', method: 'card' },
      { kind: 'payment_voided' },
    ]);
  });
});
