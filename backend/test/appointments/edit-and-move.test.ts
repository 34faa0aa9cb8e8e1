import type { Appointment } from '@chairday/domain';
import { handleMoveAppointments } from '../../src/appointments/move-appointments';
import { createTestId, createTestService, createTestWorker, readDocument, writeTestDocument } from '../support';
import { AppointmentFixture, MONDAY, TUESDAY } from './AppointmentFixture';

let fixture: AppointmentFixture;

beforeEach(async () => {
  fixture = await AppointmentFixture.create();
});

async function assignSecondService(duration_min: number): Promise<string[]> {
  const service = await createTestService(fixture.testShop, { name: 'Colour', duration_min, price_minor: 4000 });
  return (await fixture.updateWorker({ service_ids: [fixture.testShop.service.id, service.id] })).service_ids;
}

function moveAll(moves: [Appointment, string][]) {
  return handleMoveAppointments(fixture.createContext(), {
    change_id: createTestId(),
    overrides: [],
    moves: moves.map(([{ id, version, worker_id }, clockTime]) => ({
      appointment_id: id,
      expected_version: version,
      worker_id,
      start: fixture.getInstant(clockTime),
    })),
  });
}

describe('moveAppointments', () => {
  test('a move that overlaps the former slot keeps the id', async () => {
    const appointment = await fixture.book('10:00', { service_ids: await assignSecondService(30) });

    await fixture.move(appointment, fixture.getInstant('10:15'));

    expect(await fixture.listAppointments()).toMatchObject([
      { id: appointment.id, start: Date.parse('2027-06-07T08:15:00Z'), end: Date.parse('2027-06-07T09:15:00Z') },
    ]);
  });

  describe('to another worker and day', () => {
    let lenaId: string;

    beforeEach(async () => {
      lenaId = (await createTestWorker(fixture.testShop, { name: 'Lena' })).id;
      await fixture.move(await fixture.book('10:00'), fixture.getInstant('11:00', TUESDAY), lenaId);
    });

    test('frees the former slot', async () => {
      await expect(fixture.book('10:00')).resolves.toMatchObject({ date: MONDAY });
    });

    test('occupies the new slot', async () => {
      const booking = fixture.book('11:00', { worker_id: lenaId }, TUESDAY);

      await expect(booking).rejects.toMatchObject({ reason: 'slot_taken' });
    });

    test('removes the booking from the statistics of the former day', async () => {
      const { workers } = await readDocument(fixture.testShop, 'daily_stats', MONDAY);

      expect(workers[fixture.testShop.worker.id].bookings_by_hour).toEqual({});
    });
  });

  test('a moved appointment counts once toward max_per_day', async () => {
    await fixture.updateWorker({ max_per_day: 2 });
    await fixture.book('09:00');

    await fixture.move(await fixture.book('10:00'), fixture.getInstant('14:00'));

    await expect(fixture.book('15:00')).rejects.toMatchObject({ details: { violations: ['max_per_day'] } });
  });

  test('two appointments can swap their slots in one request', async () => {
    const [first, second] = [await fixture.book('10:00'), await fixture.book('11:00')];

    await moveAll([
      [first, '11:00'],
      [second, '10:00'],
    ]);

    expect(await fixture.listAppointments()).toMatchObject([{ id: second.id }, { id: first.id }]);
  });

  test('one conflict refuses every move of the request', async () => {
    const [first, second] = [await fixture.book('10:00'), await fixture.book('11:00')];

    await expect(
      moveAll([
        [first, '14:00'],
        [second, '14:15'],
      ]),
    ).rejects.toMatchObject({ reason: 'slot_taken' });

    expect(await fixture.describeSchedule()).toEqual(['2027-06-07 10:00 confirmed', '2027-06-07 11:00 confirmed']);
  });

  test('a cancelled appointment cannot move', async () => {
    const { appointments } = await fixture.changeStatus([await fixture.book('10:00')], 'cancelled');

    const move = fixture.move(appointments[0], fixture.getInstant('11:00'));

    await expect(move).rejects.toMatchObject({ reason: 'status_final' });
  });
});

describe('a service that changed after the booking', () => {
  test('keeps its booked duration and price through a reschedule and completion', async () => {
    const appointment = await fixture.book('10:00');
    const { testShop } = fixture;
    await writeTestDocument(testShop, 'services', { ...testShop.service, price_minor: 2500, duration_min: 45 });

    await fixture.edit(appointment, { start: fixture.getInstant('11:00') });
    await fixture.changeStatus([appointment], 'completed', { now: fixture.getInstant('12:00') });

    const { workers } = await readDocument(testShop, 'daily_stats', MONDAY);
    expect(workers[testShop.worker.id]).toMatchObject({ booked_min: 30, revenue_minor: 2000 });
  });

  test('can be moved and cancelled while it is unavailable', async () => {
    const appointment = await fixture.book('10:00');
    await writeTestDocument(fixture.testShop, 'services', { ...fixture.testShop.service, available: false });

    await fixture.edit(appointment, { start: fixture.getInstant('11:00') });
    await fixture.changeStatus([appointment], 'cancelled');

    expect(await fixture.describeSchedule()).toEqual(['2027-06-07 11:00 cancelled']);
  });
});

describe('saveAppointment with expected_version', () => {
  test('an added service that ends after working hours is refused', async () => {
    const appointment = await fixture.book('16:30');

    const edit = fixture.edit(appointment, { service_ids: await assignSecondService(45) });

    await expect(edit).rejects.toMatchObject({ details: { violations: ['outside_hours'] } });
  });

  test('a service can be added to an appointment in progress', async () => {
    const appointment = await fixture.book('10:00');
    const service_ids = await assignSecondService(45);

    const { appointments } = await fixture.edit(appointment, { service_ids }, { now: fixture.getInstant('10:15') });

    expect(appointments).toMatchObject([{ end: Date.parse('2027-06-07T09:15:00Z'), price_minor: 6000 }]);
  });

  test('the notes of an overridden appointment change without a second override', async () => {
    const appointment = await fixture.book('18:00', { overrides: ['outside_hours'] });

    const { appointments } = await fixture.edit(appointment, { notes: 'Side door' });

    expect(appointments).toMatchObject([{ notes: 'Side door', version: 2 }]);
  });

  test('an outdated version is refused with the current values', async () => {
    const appointment = await fixture.book('10:00');
    await fixture.edit(appointment, { notes: 'First device' });

    await expect(fixture.edit(appointment, { notes: 'Second device' })).rejects.toMatchObject({
      reason: 'outdated_copy',
      details: { appointment: { notes: 'First device', version: 2 } },
    });
  });

  test('the notes of a cancelled appointment can change', async () => {
    const { appointments } = await fixture.changeStatus([await fixture.book('10:00')], 'cancelled');

    await fixture.edit(appointments[0], { notes: 'Called in sick' });

    expect(await fixture.listAppointments()).toMatchObject([{ status: 'cancelled', notes: 'Called in sick' }]);
  });

  test('the start of a cancelled appointment cannot change', async () => {
    const { appointments } = await fixture.changeStatus([await fixture.book('10:00')], 'cancelled');

    const edit = fixture.edit(appointments[0], { start: fixture.getInstant('11:00') });

    await expect(edit).rejects.toMatchObject({ reason: 'status_final' });
  });
});
