import {
  createTestAppointment,
  createTestMember,
  createTestWorker,
  listDocuments,
  readDocument,
  writeTestDocument,
} from '../support';
import { AppointmentFixture, MONDAY, MONDAY_MORNING } from './AppointmentFixture';

let fixture: AppointmentFixture;

beforeEach(async () => {
  fixture = await AppointmentFixture.create();
});

describe('changeAppointmentStatus', () => {
  const now = Date.parse('2027-06-07T10:00:00Z');

  test.each([
    ['pending', 'confirmed'],
    ['pending', 'cancelled'],
    ['confirmed', 'completed'],
    ['confirmed', 'no_show'],
    ['confirmed', 'cancelled'],
  ] as const)('changes %s to %s', async (from, to) => {
    const appointment = await createTestAppointment(fixture.testShop, {
      start: fixture.getInstant('10:00'),
      status: from,
    });

    await fixture.changeStatus([appointment], to, { now });

    expect(await fixture.listAppointments()).toMatchObject([{ status: to }]);
  });

  test.each([
    ['pending', 'completed', 'invalid_transition'],
    ['cancelled', 'confirmed', 'status_final'],
    ['completed', 'cancelled', 'status_final'],
    ['no_show', 'completed', 'status_final'],
  ] as const)('refuses %s to %s with %s', async (from, to, reason) => {
    const appointment = await createTestAppointment(fixture.testShop, {
      start: fixture.getInstant('10:00'),
      status: from,
    });

    await expect(fixture.changeStatus([appointment], to, { now })).rejects.toMatchObject({ reason });
  });

  test('refuses completed before the start', async () => {
    const change = fixture.changeStatus([await fixture.book('10:00')], 'completed');

    await expect(change).rejects.toMatchObject({ reason: 'not_started' });
  });

  test('a second request for the same status adds no history event', async () => {
    const appointment = await fixture.book('10:00');
    await fixture.changeStatus([appointment], 'cancelled');

    await fixture.changeStatus([appointment], 'cancelled');

    expect(await listDocuments(fixture.testShop, 'appointment_events')).toHaveLength(2);
  });

  test('completes several appointments with the commission rate of their worker', async () => {
    const worker = await fixture.updateWorker({ service_commission_percent: 40 });
    const appointments = [await fixture.book('09:00'), await fixture.book('10:00')];

    await fixture.changeStatus(appointments, 'completed', { now });

    const { workers } = await readDocument(fixture.testShop, 'daily_stats', MONDAY);
    expect(workers[worker.id]).toMatchObject({ completed_count: 2, revenue_minor: 4000, commission_minor: 1600 });
  });
});

describe('undoAppointmentChange', () => {
  const cancelNewAppointment = async () => fixture.changeStatus([await fixture.book('10:00')], 'cancelled');

  test('restores a cancelled appointment after 10 seconds', async () => {
    await fixture.undo(await cancelNewAppointment(), { now: MONDAY_MORNING + 10_000 });

    expect(await fixture.describeSchedule()).toEqual(['2027-06-07 10:00 confirmed']);
  });

  test('restores a moved appointment to a slot that needed an override', async () => {
    const appointment = await fixture.book('18:00', { overrides: ['outside_hours'] });

    await fixture.undo(await fixture.move(appointment, fixture.getInstant('11:00')));

    expect(await fixture.describeSchedule()).toEqual(['2027-06-07 18:00 confirmed']);
  });

  test('removes the revenue of a completion', async () => {
    const now = fixture.getInstant('10:30');

    await fixture.undo(await fixture.changeStatus([await fixture.book('10:00')], 'completed', { now }), { now });

    const { workers } = await readDocument(fixture.testShop, 'daily_stats', MONDAY);
    expect(workers[fixture.testShop.worker.id].revenue_minor).toBe(0);
  });

  test('a repeated request returns the stored result', async () => {
    const change = await cancelNewAppointment();
    const first = await fixture.undo(change);

    expect(await fixture.undo(change, { now: MONDAY_MORNING + 60_000 })).toEqual(first);
  });

  test('is refused later than 10 seconds after the change', async () => {
    const undo = fixture.undo(await cancelNewAppointment(), { now: MONDAY_MORNING + 10_001 });

    await expect(undo).rejects.toMatchObject({ reason: 'undo_unavailable' });
  });

  test('is refused for another member', async () => {
    const caller = await createTestMember(fixture.testShop, 'manager');

    await expect(fixture.undo(await cancelNewAppointment(), { caller })).rejects.toMatchObject({
      reason: 'undo_unavailable',
    });
  });

  test('is refused after a later change', async () => {
    const change = await fixture.move(await fixture.book('10:00'), fixture.getInstant('11:00'));
    await fixture.edit(change.appointments[0], { notes: 'Running late' });

    await expect(fixture.undo(change)).rejects.toMatchObject({ reason: 'undo_unavailable' });
  });

  test('is refused for an appointment with a payment', async () => {
    const now = fixture.getInstant('10:30');
    const change = await fixture.changeStatus([await fixture.book('10:00')], 'completed', { now });
    await writeTestDocument(fixture.testShop, 'appointments', { ...change.appointments[0], sale_id: 'sale-1' });

    await expect(fixture.undo(change, { now })).rejects.toMatchObject({ reason: 'undo_unavailable' });
  });

  test('is refused when the former slot is taken', async () => {
    const change = await cancelNewAppointment();
    await fixture.book('10:15');

    await expect(fixture.undo(change)).rejects.toMatchObject({ reason: 'slot_taken' });
  });

  test('is refused when the former worker has been deactivated', async () => {
    const lena = await createTestWorker(fixture.testShop, { name: 'Lena' });
    const change = await fixture.move(await fixture.book('10:00'), fixture.getInstant('10:00'), lena.id);
    await fixture.updateWorker({ active: false });

    await expect(fixture.undo(change)).rejects.toMatchObject({ reason: 'worker_inactive' });
  });

  test('is refused for a creation', async () => {
    const undo = fixture.undo(await fixture.save(fixture.getInstant('10:00')));

    await expect(undo).rejects.toMatchObject({ reason: 'undo_unavailable' });
  });

  test('is refused for an unknown change_id', async () => {
    await expect(fixture.undo({ change_id: 'missing' })).rejects.toMatchObject({ reason: 'undo_unavailable' });
  });
});
