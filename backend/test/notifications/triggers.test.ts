import { dispatchOutbox } from '../../src/notifications/dispatch-outbox';
import { getMessageCollection } from '../../src/notifications/outbox';
import { getShopsCollection } from '../../src/platform/firestore';
import {
  createHandlerContext,
  createLiveBookableShop,
  createTestAppointment,
  getShopInstant,
  waitUntil,
} from '../support';
import {
  bookAndDeliver,
  CHANGED_AT,
  changeStatus,
  createMessageShop,
  listLogKinds,
  UNDO_ENDS_AT,
} from './message-fixtures';

test('dispatchOutbox returns at once while another invocation waits for the undo window', async () => {
  const testShop = await createMessageShop();
  await changeStatus(testShop, await bookAndDeliver(testShop), 'cancelled');
  let now = CHANGED_AT;
  const invocations = [1, 2].map(() => dispatchOutbox(() => createHandlerContext(testShop, { now }), testShop.shop.id));

  await Promise.race(invocations);
  now = UNDO_ENDS_AT;
  await Promise.all(invocations);

  expect(await listLogKinds(testShop)).toEqual(['confirmed', 'cancelled']);
});

test('the applyReminderSetting trigger queues a reminder when reminders are turned on', async () => {
  const testShop = await createLiveBookableShop({
    reminder_hours: null,
    notify_on_change: false,
    notify_members: false,
  });
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00', 3) });

  await getShopsCollection(testShop.db).doc(testShop.shop.id).update({ reminder_hours: 48 });

  const reminder = await waitUntil(async () => (await getMessageCollection(testShop).get()).docs.at(0));
  expect(reminder.data()).toMatchObject({ kind: 'reminder', deliver_at: getShopInstant(testShop, '15:00', 1) });
});
