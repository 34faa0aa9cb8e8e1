import { saveWorkerOperation, type RequestOf } from '@chairday/domain';
import { handleSaveAppointment } from '../../src/appointments/save-appointment';
import { parseRequest } from '../../src/platform/request-errors';
import { handleSaveWorker, handleSetWorkerActive, handleSetWorkingHours } from '../../src/team/workers';
import {
  createAppointmentRequest,
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  createTestService,
  createTestShop,
  createTestWorker,
  getShopInstant,
  listDocuments,
  readDocument,
} from '../support';

type WorkerRequest = RequestOf<typeof saveWorkerOperation>;

const MONDAY_HOURS = [{ weekday: 1, start: '09:00', end: '17:00' }];

function createWorkerRequest(fields: Partial<WorkerRequest> = {}): WorkerRequest {
  return {
    id: 'lena',
    name: 'Lena',
    phone: null,
    photo_url: null,
    working_hours: MONDAY_HOURS,
    service_ids: [],
    max_per_day: null,
    min_notice_min: 0,
    service_commission_percent: 40,
    product_commission_percent: 10,
    ...fields,
  };
}

describe('saveWorker', () => {
  test('stores a new worker as active, after the existing ones', async () => {
    const testShop = await createBookableShop();

    await handleSaveWorker(createHandlerContext(testShop), createWorkerRequest());

    expect(await readDocument(testShop, 'workers', 'lena')).toEqual({
      ...createWorkerRequest(),
      active: true,
      sort: 1,
    });
  });

  test('stores one worker when a request is repeated', async () => {
    const testShop = await createTestShop();

    await handleSaveWorker(createHandlerContext(testShop), createWorkerRequest());
    await handleSaveWorker(createHandlerContext(testShop), createWorkerRequest());

    expect(await listDocuments(testShop, 'workers')).toMatchObject([{ id: 'lena', sort: 0 }]);
  });

  test('keeps an edited worker inactive', async () => {
    const testShop = await createTestShop();
    await createTestWorker(testShop, { id: 'lena', active: false });

    const worker = await handleSaveWorker(createHandlerContext(testShop), createWorkerRequest());

    expect(worker).toMatchObject({ name: 'Lena', active: false });
  });

  test('removes an omitted service unless it is archived', async () => {
    const testShop = await createTestShop();
    await createTestService(testShop, { id: 'cut' });
    await createTestService(testShop, { id: 'perm', archived: true });
    await createTestWorker(testShop, { id: 'lena' });

    const worker = await handleSaveWorker(createHandlerContext(testShop), createWorkerRequest({ service_ids: [] }));

    expect(worker.service_ids).toEqual(['perm']);
  });

  test.each([
    ['an unknown service', { service_ids: ['missing'] }, 'not_found'],
    ['a photo that the shop did not upload', { photo_url: 'https://example.com/photo.jpg' }, 'not_permitted'],
  ])('refuses %s', async (_title, fields, reason) => {
    const context = createHandlerContext(await createTestShop());

    await expect(handleSaveWorker(context, createWorkerRequest(fields))).rejects.toMatchObject({ reason });
  });

  test('refuses the 51st active worker', async () => {
    const testShop = await createTestShop();
    await Promise.all(Array.from({ length: 50 }, () => createTestWorker(testShop)));

    await expect(handleSaveWorker(createHandlerContext(testShop), createWorkerRequest())).rejects.toMatchObject({
      reason: 'limit_reached',
      details: { limit: 50 },
    });
  });

  test.each([
    ['name', '  '],
    ['phone', '12'],
    ['max_per_day', 0],
    ['min_notice_min', 1.5],
    ['service_commission_percent', 101],
  ])('names an invalid %s', (field, value) => {
    expect(() => parseRequest(saveWorkerOperation.request, createWorkerRequest({ [field]: value }))).toThrow(
      expect.objectContaining({ reason: 'invalid_input', details: { field } }),
    );
  });
});

describe('setWorkerActive', () => {
  test.each(['pending', 'confirmed'] as const)('refuses to deactivate with a future %s appointment', async (status) => {
    const testShop = await createBookableShop();
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 1), status });

    await expect(
      handleSetWorkerActive(createHandlerContext(testShop), { id: testShop.worker.id, active: false }),
    ).rejects.toMatchObject({ reason: 'worker_has_appointments' });
  });

  test('deactivates a worker whose appointments are past or cancelled', async () => {
    const testShop = await createBookableShop();
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', -1) });
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 1), status: 'cancelled' });

    await handleSetWorkerActive(createHandlerContext(testShop), { id: testShop.worker.id, active: false });

    expect(await listDocuments(testShop, 'workers')).toMatchObject([{ name: 'Marco', active: false }]);
  });

  test('does not let a deactivation and a concurrent booking both succeed', async () => {
    const testShop = await createBookableShop();
    const context = createHandlerContext(testShop);

    const results = await Promise.allSettled([
      handleSaveAppointment(
        context,
        createAppointmentRequest(testShop, { start: getShopInstant(testShop, '10:00', 1) }),
      ),
      handleSetWorkerActive(context, { id: testShop.worker.id, active: false }),
    ]);

    expect(results.map((result) => result.status)).toContain('rejected');
  });

  test('reactivates a worker', async () => {
    const testShop = await createTestShop();
    await createTestWorker(testShop, { id: 'lena', active: false });

    await handleSetWorkerActive(createHandlerContext(testShop), { id: 'lena', active: true });

    expect(await readDocument(testShop, 'workers', 'lena')).toMatchObject({ active: true });
  });
});

describe('setWorkingHours', () => {
  test('replaces the hours of the listed workers only', async () => {
    const testShop = await createTestShop();
    await createTestWorker(testShop, { id: 'lena', working_hours: [] });
    await createTestWorker(testShop, { id: 'marco', working_hours: [] });

    await handleSetWorkingHours(createHandlerContext(testShop), {
      workers: [{ id: 'lena', working_hours: MONDAY_HOURS }],
    });

    const workers = await listDocuments(testShop, 'workers');
    expect(workers.map((worker) => worker.working_hours)).toEqual([MONDAY_HOURS, []]);
  });

  test('changes nothing when one worker does not exist', async () => {
    const testShop = await createTestShop();
    await createTestWorker(testShop, { id: 'lena', working_hours: [] });
    const workers = ['lena', 'missing'].map((id) => ({ id, working_hours: MONDAY_HOURS }));

    await expect(handleSetWorkingHours(createHandlerContext(testShop), { workers })).rejects.toMatchObject({
      reason: 'not_found',
    });

    expect(await readDocument(testShop, 'workers', 'lena')).toMatchObject({ working_hours: [] });
  });
});
