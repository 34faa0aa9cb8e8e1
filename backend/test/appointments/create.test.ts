import type { OverridableViolation } from '@chairday/domain';
import { commitAppointmentChange } from '../../src/appointments/commit-change';
import { planCreation } from '../../src/appointments/plan-creation';
import {
  createAppointmentRequest,
  createDailyHours,
  createTestAbsence,
  createTestCustomer,
  createTestService,
  createTestTimeBlock,
  listDocuments,
  readDocument,
  writeTestDocument,
} from '../support';
import { AppointmentFixture, MONDAY } from './AppointmentFixture';

let fixture: AppointmentFixture;

beforeEach(async () => {
  fixture = await AppointmentFixture.create();
});

test('saveAppointment sums the durations and prices of several services', async () => {
  const beardTrim = await createTestService(fixture.testShop, { duration_min: 15, price_minor: 1250 });
  const { service_ids } = await fixture.updateWorker({ service_ids: [fixture.testShop.service.id, beardTrim.id] });

  const appointment = await fixture.book('10:00', { service_ids });

  expect(appointment).toMatchObject({ end: Date.parse('2027-06-07T08:45:00Z'), price_minor: 3250 });
});

test('saveAppointment stores a history event with the member as its actor', async () => {
  await fixture.book('10:00');

  expect(await listDocuments(fixture.testShop, 'appointment_events')).toMatchObject([
    { kind: 'created', before: null, actor: { user_id: fixture.testShop.owner.id } },
  ]);
});

test.each([
  ['admin', 'manual', 'confirmed'],
  ['guest', 'manual', 'pending'],
  ['portal', 'manual', 'pending'],
  ['guest', 'auto', 'confirmed'],
] as const)('source %s with confirm_mode %s is stored as %s', async (source, confirm_mode, status) => {
  const context = { ...fixture.createContext(), shop: { ...fixture.testShop.shop, confirm_mode } };
  const request = createAppointmentRequest(fixture.testShop, { start: fixture.getInstant('10:00') });

  const { appointments } = await commitAppointmentChange(context, {
    changeId: request.change_id,
    createPlan: (transaction) => planCreation(transaction, context, request, source),
  });

  expect(appointments).toMatchObject([{ source, status }]);
});

describe('overlaps', () => {
  test('an overlap is refused even with every override', async () => {
    await fixture.book('10:00');
    const overrides: OverridableViolation[] = ['outside_hours', 'absence', 'time_block', 'min_notice', 'max_per_day'];

    await expect(fixture.book('10:15', { overrides })).rejects.toMatchObject({ reason: 'slot_taken' });
  });

  test('an appointment can start when the previous one ends', async () => {
    await fixture.book('10:00');

    await expect(fixture.book('10:30')).resolves.toMatchObject({ status: 'confirmed' });
  });

  test('a cancelled appointment frees its slot', async () => {
    await fixture.changeStatus([await fixture.book('10:00')], 'cancelled');

    await expect(fixture.book('10:00')).resolves.toMatchObject({ status: 'confirmed' });
  });
});

describe.each<[OverridableViolation, () => Promise<unknown>]>([
  ['outside_hours', () => fixture.updateWorker({ working_hours: createDailyHours('09:00', '10:15') })],
  ['absence', () => createTestAbsence(fixture.testShop, { worker_id: fixture.testShop.worker.id, start_date: MONDAY })],
  [
    'time_block',
    () =>
      createTestTimeBlock(fixture.testShop, { start: fixture.getInstant('10:15'), end: fixture.getInstant('11:00') }),
  ],
  ['min_notice', () => fixture.updateWorker({ min_notice_min: 121 })],
  ['max_per_day', () => Promise.all([fixture.book('14:00'), fixture.updateWorker({ max_per_day: 1 })])],
])('a start that violates %s', (violation, arrangeViolation) => {
  beforeEach(arrangeViolation);

  test('is refused with the name of the rule', async () => {
    await expect(fixture.book('10:00')).rejects.toMatchObject({
      reason: 'rule_broken',
      details: { violations: [violation] },
    });
  });

  test('is stored with that override', async () => {
    await expect(fixture.book('10:00', { overrides: [violation] })).resolves.toMatchObject({ status: 'confirmed' });
  });
});

describe('refusals without an override', () => {
  test.each([
    ['worker_inactive', { active: false }],
    ['service_not_assigned', { service_ids: [] }],
  ])('%s', async (reason, workerFields) => {
    await fixture.updateWorker(workerFields);

    await expect(fixture.book('10:00')).rejects.toMatchObject({ reason });
  });

  test('past_midnight', async () => {
    const booking = fixture.book('23:45', { overrides: ['outside_hours'] });

    await expect(booking).rejects.toMatchObject({ reason: 'past_midnight' });
  });

  test('service_unavailable', async () => {
    await writeTestDocument(fixture.testShop, 'services', { ...fixture.testShop.service, available: false });

    await expect(fixture.book('10:00')).rejects.toMatchObject({ reason: 'service_unavailable' });
  });

  test.each([
    { worker_id: 'missing' },
    { service_ids: ['missing'] },
    { customer: { kind: 'existing' as const, customer_id: 'missing' } },
  ])('not_found for %j', async (fields) => {
    await expect(fixture.book('10:00', fields)).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('retries', () => {
  test('a repeated change_id returns the stored result and writes nothing', async () => {
    const ids = { change_id: 'change-1', appointment_id: 'appointment-1' };
    const first = await fixture.book('10:00', ids);

    const second = await fixture.book('10:00', ids);

    expect(second).toEqual(first);
    expect(await listDocuments(fixture.testShop, 'appointment_events')).toHaveLength(1);
  });

  test('a new change_id cannot overwrite an existing appointment_id', async () => {
    const { id } = await fixture.book('10:00');

    await expect(fixture.book('14:00', { appointment_id: id })).rejects.toMatchObject({ reason: 'outdated_copy' });
  });
});

describe('customers', () => {
  const phone = '+4915100000142';

  test('a walk-in needs no customer', async () => {
    const appointment = await fixture.book('10:00', { customer: { kind: 'none' } });

    expect(appointment).toMatchObject({ customer_id: null, customer_name: null, customer_phone: null });
  });

  test('a new guest is stored with is_guest', async () => {
    const { customer_id } = await fixture.book('10:00', { customer: { kind: 'guest', name: 'Mia Keller', phone } });

    const guest = await readDocument(fixture.testShop, 'customers', String(customer_id));
    expect(guest).toMatchObject({ name: 'Mia Keller', phone, is_guest: true });
  });

  test('a guest is linked to the customer with the same phone and normalized name', async () => {
    const customer = await createTestCustomer(fixture.testShop, { name: 'Zoë Éxample', phone });

    const appointment = await fixture.book('10:00', { customer: { kind: 'guest', name: 'zoe  example', phone } });

    expect(appointment).toMatchObject({ customer_id: customer.id, customer_name: 'Zoë Éxample' });
  });

  test('a guest with the phone of a customer and another name leaves that customer unchanged', async () => {
    const customer = await createTestCustomer(fixture.testShop, { name: 'Mia Keller', phone });

    const appointment = await fixture.book('10:00', { customer: { kind: 'guest', name: 'Ben Keller', phone } });

    expect(appointment.customer_id).not.toBe(customer.id);
    expect(await readDocument(fixture.testShop, 'customers', customer.id)).toEqual(customer);
  });

  test('a refused booking stores no guest', async () => {
    await fixture.book('10:00');

    await expect(fixture.book('10:00', { customer: { kind: 'guest', name: 'Mia', phone } })).rejects.toThrow();

    expect(await listDocuments(fixture.testShop, 'customers')).toHaveLength(1);
  });

  test('a booking updates next_visit_at of the customer', async () => {
    await fixture.book('10:00');

    const { summary } = await readDocument(fixture.testShop, 'customers', fixture.testShop.customer.id);
    expect(summary.next_visit_at).toBe(Date.parse('2027-06-07T08:00:00Z'));
  });
});
