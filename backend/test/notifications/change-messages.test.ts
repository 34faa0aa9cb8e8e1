import { UNDO_WINDOW_MS } from '@chairday/domain';
import { dispatchOutbox } from '../../src/notifications/dispatch-outbox';
import {
  createHandlerContext,
  createTestCustomer,
  createTestEmail,
  listInboxMessages,
  waitForInboxMessage,
} from '../support';
import {
  BOOKED_AT,
  bookAndDeliver,
  bookAppointment,
  CHANGED_AT,
  changeStatus,
  createMessageShop,
  deliverOutbox,
  listLogKinds,
  listLogs,
  listSmsTexts,
  moveAppointments,
  parseJuneTime,
  UNDO_ENDS_AT,
  undoChange,
} from './message-fixtures';

const WEEKLY_SERIES = { recurrence: { interval_weeks: 1, until: null, count: 4 } };

test('a confirmed booking sends an SMS and an e-mail, and logs both', async () => {
  const email = createTestEmail();
  const testShop = await createMessageShop({}, { email });

  const { id } = await bookAndDeliver(testShop);

  expect(await listSmsTexts(testShop)).toEqual([
    'Test Barbers: Your appointment on Mon 7 Jun at 10:00 with Marco is confirmed.',
  ]);
  expect(await listInboxMessages(email)).toMatchObject([{ subject: 'Test Barbers: Your appointment is confirmed' }]);
  expect(await listLogs(testShop)).toMatchObject([
    { appointment_id: id, channel: 'sms', kind: 'confirmed', status: 'sent', error: null },
    { appointment_id: id, channel: 'email', kind: 'confirmed', status: 'sent', error: null },
  ]);
});

test('an SMS has a booking link and none of the text that a guest typed', async () => {
  const testShop = await createMessageShop({}, { name: 'Prize Winner' });

  await bookAndDeliver(testShop, { source: 'guest', notes: 'Visit spam.example' });

  const { text } = await waitForInboxMessage(testShop.customer.phone ?? '');
  expect(text).toMatch(/\nYour private link: http\S+\/b\/[\w-]+$/);
  expect(text).not.toMatch(/Prize|spam/);
});

test('a pending request sends nothing', async () => {
  const testShop = await createMessageShop();

  await bookAndDeliver(testShop, { status: 'pending' });

  expect(await listLogs(testShop)).toEqual([]);
});

test('confirming twice and delivering the event twice sends one SMS and stores one log', async () => {
  const testShop = await createMessageShop();
  const appointment = await bookAndDeliver(testShop, { status: 'pending' });
  await changeStatus(testShop, appointment, 'confirmed');
  await changeStatus(testShop, appointment, 'confirmed');
  const getDependencies = () => createHandlerContext(testShop, { now: UNDO_ENDS_AT });

  await Promise.all([1, 2].map(() => dispatchOutbox(getDependencies, testShop.shop.id)));

  expect(await listSmsTexts(testShop)).toHaveLength(1);
  expect(await listLogKinds(testShop)).toEqual(['confirmed']);
});

test('moving 10:00 to 10:15 sends one rescheduled message', async () => {
  const testShop = await createMessageShop();
  const { id } = await bookAndDeliver(testShop);

  await moveAppointments(testShop, { [id]: parseJuneTime('07 10:15') });
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await listLogs(testShop)).toMatchObject([{ kind: 'confirmed' }, { kind: 'rescheduled', appointment_id: id }]);
});

test('a message is not sent before the undo window ends', async () => {
  const testShop = await createMessageShop();
  await changeStatus(testShop, await bookAndDeliver(testShop), 'cancelled');

  await deliverOutbox(testShop, UNDO_ENDS_AT - 1);

  expect(await listLogKinds(testShop)).toEqual(['confirmed']);
});

test('an undone cancellation sends nothing', async () => {
  const testShop = await createMessageShop();
  const cancellation = await changeStatus(testShop, await bookAndDeliver(testShop), 'cancelled');

  await undoChange(testShop, cancellation, CHANGED_AT + 5000);
  await deliverOutbox(testShop, UNDO_ENDS_AT + 5000);

  expect(await listLogKinds(testShop)).toEqual(['confirmed']);
});

test('two moves and one undo send the first move', async () => {
  const testShop = await createMessageShop();
  const { id } = await bookAndDeliver(testShop);
  await moveAppointments(testShop, { [id]: parseJuneTime('07 11:00') });
  const secondMove = await moveAppointments(testShop, { [id]: parseJuneTime('07 12:00') }, CHANGED_AT + 5000);

  await deliverOutbox(testShop, UNDO_ENDS_AT);
  await undoChange(testShop, secondMove, UNDO_ENDS_AT + 1000);
  await deliverOutbox(testShop, UNDO_ENDS_AT + 1000 + UNDO_WINDOW_MS);

  expect((await listSmsTexts(testShop)).slice(1)).toEqual([
    'Test Barbers: Your appointment is now on Mon 7 Jun at 11:00 with Marco.',
  ]);
});

test('a booking that is moved before its confirmation is sent confirms the new time only', async () => {
  const testShop = await createMessageShop();
  const { id } = await bookAppointment(testShop);

  await moveAppointments(testShop, { [id]: parseJuneTime('07 11:00') });
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await listSmsTexts(testShop)).toEqual([
    'Test Barbers: Your appointment on Mon 7 Jun at 11:00 with Marco is confirmed.',
  ]);
});

test('booking and cancelling a series send one message each', async () => {
  const testShop = await createMessageShop();

  await changeStatus(testShop, await bookAndDeliver(testShop, WEEKLY_SERIES), 'cancelled', { scope: 'series' });
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await listSmsTexts(testShop)).toEqual([
    'Test Barbers: Your 4 appointments are confirmed. The first is on Mon 7 Jun at 10:00 with Marco.',
    'Test Barbers: 4 of your appointments are cancelled, starting with Mon 7 Jun at 10:00.',
  ]);
});

test('a batch of unrelated moves sends one message for each', async () => {
  const testShop = await createMessageShop();
  const first = await bookAndDeliver(testShop);
  const customer = await createTestCustomer(testShop);
  const second = await bookAndDeliver(testShop, { customer, start: parseJuneTime('07 11:00') });

  await moveAppointments(testShop, { [first.id]: parseJuneTime('08 10:00'), [second.id]: parseJuneTime('08 11:00') });
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await listLogKinds(testShop)).toEqual(['confirmed', 'confirmed', 'rescheduled', 'rescheduled']);
});

test('nothing is sent when notify_on_change is off', async () => {
  const testShop = await createMessageShop({ notify_on_change: false });

  await changeStatus(testShop, await bookAndDeliver(testShop), 'cancelled');
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await listLogs(testShop)).toEqual([]);
});

test('a customer without a phone and an e-mail address gets no log', async () => {
  const testShop = await createMessageShop({}, { phone: null });

  await bookAndDeliver(testShop);

  expect(await listLogs(testShop)).toEqual([]);
});

test('a message is dropped when its start passes before delivery', async () => {
  const testShop = await createMessageShop();
  const { start } = await bookAppointment(testShop, { now: BOOKED_AT });

  await deliverOutbox(testShop, start);

  expect(await listSmsTexts(testShop)).toEqual([]);
});
