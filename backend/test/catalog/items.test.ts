import { saveServiceOperation, type RequestOf } from '@chairday/domain';
import { handleChangeAppointmentStatus } from '../../src/appointments/change-status';
import { handleMoveAppointments } from '../../src/appointments/move-appointments';
import { handleSaveAppointment } from '../../src/appointments/save-appointment';
import { handleDeleteCategory } from '../../src/catalog/categories';
import { handleSaveProduct, handleSaveService, handleSetCatalogItemState } from '../../src/catalog/items';
import { handleAddSuggestedServices } from '../../src/catalog/suggested-services';
import { parseRequest } from '../../src/platform/request-errors';
import {
  createAppointmentRequest,
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  createTestCategory,
  createTestService,
  createTestShop,
  createTestWorker,
  getShopInstant,
  listDocuments,
  readDocument,
} from '../support';

const ITEM = {
  id: 'fade',
  category_id: 'hair',
  new_category_name: 'Hair',
  name: 'Fade',
  price_minor: 3200,
  available: true,
};
const SERVICE: RequestOf<typeof saveServiceOperation> = { ...ITEM, duration_min: 45, worker_ids: null };

describe('saveService', () => {
  test('creates the first service together with its category', async () => {
    const testShop = await createTestShop();

    await handleSaveService(createHandlerContext(testShop), SERVICE);

    expect(await listDocuments(testShop, 'categories')).toEqual([
      { id: 'hair', kind: 'service', name: 'Hair', sort: 0 },
    ]);
    expect(await listDocuments(testShop, 'services')).toEqual([
      {
        id: 'fade',
        category_id: 'hair',
        name: 'Fade',
        price_minor: 3200,
        duration_min: 45,
        available: true,
        archived: false,
        sort: 0,
      },
    ]);
  });

  test.each([
    [['lena'], [['fade'], []]],
    [null, [[], ['fade']]],
  ])('with worker_ids %j leaves the assignments %j', async (worker_ids, expected) => {
    const testShop = await createTestShop();
    await createTestWorker(testShop, { id: 'lena' });
    await createTestService(testShop, { id: 'fade' });
    await createTestWorker(testShop, { id: 'marco' });

    await handleSaveService(createHandlerContext(testShop), { ...SERVICE, worker_ids });

    expect((await listDocuments(testShop, 'workers')).map((worker) => worker.service_ids)).toEqual(expected);
  });

  test('restores an archived service', async () => {
    const testShop = await createTestShop();
    await createTestService(testShop, { id: 'fade', archived: true });

    await expect(handleSaveService(createHandlerContext(testShop), SERVICE)).resolves.toMatchObject({
      archived: false,
    });
  });

  test('refuses a category of products', async () => {
    const testShop = await createTestShop();
    await createTestCategory(testShop, { id: 'hair', kind: 'product' });

    await expect(handleSaveService(createHandlerContext(testShop), SERVICE)).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });

  test.each([4, 481])('refuses a duration of %i minutes', (duration_min) => {
    expect(() => parseRequest(saveServiceOperation.request, { ...SERVICE, duration_min })).toThrow(/^duration_min/);
  });
});

test('saveProduct stores the stock note', async () => {
  const testShop = await createTestShop();

  await handleSaveProduct(createHandlerContext(testShop), { ...ITEM, stock_note: '3 left' });

  expect(await readDocument(testShop, 'products', 'fade')).toMatchObject({ stock_note: '3 left', archived: false });
});

describe.each([
  ['unavailable', { available: false, archived: false }],
  ['archived', { available: true, archived: true }],
])('a booked service that is made %s', (_title, state) => {
  async function createWithdrawnServiceShop() {
    const testShop = await createBookableShop();
    const context = createHandlerContext(testShop);
    const appointment = await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 1) });
    await handleSetCatalogItemState(context, { kind: 'service', id: testShop.service.id, ...state });
    return { testShop, context, appointment, start: getShopInstant(testShop, '14:00', 1) };
  }

  test('is refused for a new booking', async () => {
    const { testShop, context, start } = await createWithdrawnServiceShop();

    await expect(handleSaveAppointment(context, createAppointmentRequest(testShop, { start }))).rejects.toMatchObject({
      reason: 'service_unavailable',
    });
  });

  test('lets its appointment move, with the booked name', async () => {
    const { context, appointment, start } = await createWithdrawnServiceShop();
    const move = { appointment_id: appointment.id, expected_version: 1, worker_id: appointment.worker_id, start };

    const result = await handleMoveAppointments(context, { change_id: 'move', moves: [move], overrides: [] });

    expect(result.appointments).toMatchObject([{ start, services: [{ name: 'Classic cut' }] }]);
  });

  test('lets its appointment be cancelled', async () => {
    const { context, appointment } = await createWithdrawnServiceShop();

    const result = await handleChangeAppointmentStatus(context, {
      change_id: 'cancel',
      appointment_ids: [appointment.id],
      status: 'cancelled',
      scope: 'single',
    });

    expect(result.appointments).toMatchObject([{ status: 'cancelled' }]);
  });
});

test('setCatalogItemState refuses to restore an item into a deleted category', async () => {
  const testShop = await createTestShop();
  const context = createHandlerContext(testShop);
  await createTestService(testShop, { id: 'perm', archived: true });
  await handleDeleteCategory(context, { id: 'hair' });

  await expect(
    handleSetCatalogItemState(context, { kind: 'service', id: 'perm', available: true, archived: false }),
  ).rejects.toMatchObject({ reason: 'not_found' });
});

describe('addSuggestedServices', () => {
  const request = { keys: ['haircut' as const, 'beard-trim' as const], haircut_price_minor: 2500 };

  test("names the services and their categories in the shop's language", async () => {
    const testShop = await createTestShop({ language: 'fr' });

    const services = await handleAddSuggestedServices(createHandlerContext(testShop), request);

    expect(services).toMatchObject([
      { name: 'Coupe', price_minor: 2500 },
      { name: 'Taille de barbe', price_minor: 1500 },
    ]);
    expect(await listDocuments(testShop, 'categories')).toMatchObject([
      { name: 'Barbe', sort: 1 },
      { name: 'Cheveux', sort: 0 },
    ]);
  });

  test('assigns the services to the existing workers', async () => {
    const testShop = await createTestShop();
    await createTestWorker(testShop);

    await handleAddSuggestedServices(createHandlerContext(testShop), request);

    expect(await listDocuments(testShop, 'workers')).toMatchObject([
      { service_ids: ['suggested-haircut', 'suggested-beard-trim'] },
    ]);
  });

  test('adds nothing when it is repeated', async () => {
    const context = createHandlerContext(await createTestShop());
    await handleAddSuggestedServices(context, request);

    await expect(handleAddSuggestedServices(context, request)).resolves.toEqual([]);
  });
});
