import { rescheduleReminders } from '../../src/notifications/reminders';
import { createHandlerContext, type BookableShop } from '../support';
import {
  bookAppointment,
  CHANGED_AT,
  changeStatus,
  createMessageShop,
  listSmsTexts,
  moveAppointments,
  parseJuneTime,
  runScheduledJob,
  START,
  undoChange,
} from './message-fixtures';

const REMINDER_AT = parseJuneTime('06 10:00');
const REMINDER_TEXT = 'Test Barbers: A reminder of your appointment on Mon 7 Jun at 10:00 with Marco.';

function createReminderShop(): Promise<BookableShop> {
  return createMessageShop({ notify_on_change: false });
}

function applyReminderHours(testShop: BookableShop, reminder_hours: number | null): Promise<void> {
  const shop = { ...testShop.shop, reminder_hours };
  return rescheduleReminders(createHandlerContext({ ...testShop, shop }, { now: CHANGED_AT }));
}

test.each([
  ['one minute early', '06 09:59', []],
  ['24 hours ahead', '06 10:00', [REMINDER_TEXT]],
  ['late, at night', '06 23:00', []],
  ['late, after the start', '07 10:00', []],
])('the scheduled job runs %s', async (_title, time, expectedTexts) => {
  const testShop = await createReminderShop();
  await bookAppointment(testShop);

  await runScheduledJob(testShop, parseJuneTime(time));

  expect(await listSmsTexts(testShop)).toEqual(expectedTexts);
});

test('a reminder that was postponed at night is sent at 08:00', async () => {
  const testShop = await createReminderShop();
  await bookAppointment(testShop);
  await runScheduledJob(testShop, parseJuneTime('06 23:00'));

  await runScheduledJob(testShop, parseJuneTime('07 08:00'));

  expect(await listSmsTexts(testShop)).toEqual([REMINDER_TEXT]);
});

test.each(['pending', 'cancelled'] as const)('a %s appointment gets no reminder', async (status) => {
  const testShop = await createReminderShop();
  await bookAppointment(testShop, { status });

  await runScheduledJob(testShop, REMINDER_AT);

  expect(await listSmsTexts(testShop)).toEqual([]);
});

test('an undone cancellation restores the reminder', async () => {
  const testShop = await createReminderShop();
  await undoChange(testShop, await changeStatus(testShop, await bookAppointment(testShop), 'cancelled'), CHANGED_AT);

  await runScheduledJob(testShop, REMINDER_AT);

  expect(await listSmsTexts(testShop)).toEqual([REMINDER_TEXT]);
});

test.each([
  ['a later day', '09 11:00', '08 11:00', 'Wed 9 Jun at 11:00'],
  ['a time within the lead time', '07 11:00', '07 09:00', 'Mon 7 Jun at 11:00'],
])('a move to %s after the reminder sends a new reminder', async (_title, newStart, runTime, expectedTime) => {
  const testShop = await createReminderShop();
  const { id } = await bookAppointment(testShop);
  await runScheduledJob(testShop, REMINDER_AT);

  await moveAppointments(testShop, { [id]: parseJuneTime(newStart) }, parseJuneTime('06 15:00'));
  await runScheduledJob(testShop, parseJuneTime(runTime));

  expect(await listSmsTexts(testShop)).toEqual([
    REMINDER_TEXT,
    `Test Barbers: A reminder of your appointment on ${expectedTime} with Marco.`,
  ]);
});

test('an undone move does not repeat the reminder', async () => {
  const testShop = await createReminderShop();
  const { id } = await bookAppointment(testShop);
  await runScheduledJob(testShop, REMINDER_AT);
  const movedAt = parseJuneTime('06 15:00');

  await undoChange(testShop, await moveAppointments(testShop, { [id]: parseJuneTime('07 11:00') }, movedAt), movedAt);
  await runScheduledJob(testShop, START - 1);

  expect(await listSmsTexts(testShop)).toEqual([REMINDER_TEXT]);
});

test('a longer reminder_hours applies to an existing appointment', async () => {
  const testShop = await createReminderShop();
  await bookAppointment(testShop);

  await applyReminderHours(testShop, 48);
  await runScheduledJob(testShop, parseJuneTime('05 10:00'));

  expect(await listSmsTexts(testShop)).toEqual([REMINDER_TEXT]);
});

test('turning reminders off removes a queued reminder', async () => {
  const testShop = await createReminderShop();
  await bookAppointment(testShop);

  await applyReminderHours(testShop, null);
  await runScheduledJob(testShop, REMINDER_AT);

  expect(await listSmsTexts(testShop)).toEqual([]);
});
