import { toRefusal } from '../../src/platform/request-errors';
import { createTestWorker, readDocument } from '../support';
import { AppointmentFixture, MONDAY } from './AppointmentFixture';

let fixture: AppointmentFixture;

beforeEach(async () => {
  fixture = await AppointmentFixture.create();
});

/** Resolves to "saved" or the refusal's reason. It repeats a call that lost a lock, as the app does. */
async function getOutcome(call: () => Promise<unknown>): Promise<string> {
  try {
    await call();
    return 'saved';
  } catch (error) {
    const reason = toRefusal(error)?.reason ?? String(error);
    return reason === 'contention' ? getOutcome(call) : reason;
  }
}

async function runConcurrently(calls: (() => Promise<unknown>)[]): Promise<string[]> {
  return (await Promise.all(calls.map(getOutcome))).sort();
}

test('of two overlapping saves without a slot document, one is stored', async () => {
  const outcomes = await runConcurrently([() => fixture.book('10:00'), () => fixture.book('10:15')]);

  expect(outcomes).toEqual(['saved', 'slot_taken']);
  expect(await fixture.listAppointments()).toHaveLength(1);
});

test('of ten saves for one slot, nine get slot_taken', async () => {
  const outcomes = await runConcurrently(Array.from({ length: 10 }, () => () => fixture.book('10:00')));

  expect(outcomes).toEqual(['saved', ...Array(9).fill('slot_taken')]);
});

test('concurrent copies of one request store one appointment', async () => {
  const save = () => fixture.book('10:00', { change_id: 'change-1', appointment_id: 'appointment-1' });

  expect(await runConcurrently([save, save, save])).toEqual(['saved', 'saved', 'saved']);
  expect(await fixture.listAppointments()).toHaveLength(1);
});

test('of two edits of one version, the second gets outdated_copy', async () => {
  const appointment = await fixture.book('10:00');

  const outcomes = await runConcurrently(['A', 'B'].map((notes) => () => fixture.edit(appointment, { notes })));

  expect(outcomes).toEqual(['outdated_copy', 'saved']);
});

test('concurrent saves for different slots all count in daily_stats', async () => {
  const lena = await createTestWorker(fixture.testShop, { name: 'Lena' });

  await runConcurrently([
    () => fixture.book('10:00'),
    () => fixture.book('11:00'),
    () => fixture.book('10:00', { worker_id: lena.id }),
  ]);

  expect((await readDocument(fixture.testShop, 'daily_stats', MONDAY)).workers).toMatchObject({
    [fixture.testShop.worker.id]: { booking_count: 2 },
    [lena.id]: { booking_count: 1 },
  });
});
