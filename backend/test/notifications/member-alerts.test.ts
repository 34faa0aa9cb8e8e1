import type { Shop } from '@chairday/domain';
import { createTestId, createTestMember, listDocuments, listInboxMessages, writeTestDocument } from '../support';
import {
  bookAndDeliver,
  CHANGED_AT,
  changeStatus,
  createMessageShop,
  deliverOutbox,
  UNDO_ENDS_AT,
  undoChange,
} from './message-fixtures';

/** The owner makes the changes, and both members have a push token. */
async function createShopWithTokens(fields: Partial<Shop> = {}) {
  const testShop = await createMessageShop(fields);
  const manager = await createTestMember(testShop, 'manager');
  const [ownerToken, managerToken] = [createTestId(), createTestId()];
  await writeTestDocument(testShop, 'members', { ...testShop.owner.member, push_token: ownerToken });
  await writeTestDocument(testShop, 'members', { ...manager.member, push_token: managerToken });
  return { testShop, ownerToken, managerToken };
}

async function listPushTitles(token: string): Promise<string[]> {
  return (await listInboxMessages(token)).map((message) => message.subject).reverse();
}

test('a booking alerts every member except the one who made it', async () => {
  const { testShop, ownerToken, managerToken } = await createShopWithTokens();

  const { id } = await bookAndDeliver(testShop);

  expect(await listInboxMessages(ownerToken)).toEqual([]);
  expect(await listInboxMessages(managerToken)).toMatchObject([
    {
      channel: 'push',
      subject: 'New booking · Test Barbers',
      text: 'Jonas Weber, Mon 7 Jun at 10:00 with Marco',
      data: { shop_id: testShop.shop.id, appointment_id: id },
    },
  ]);
});

test('an online request alerts the owner', async () => {
  const { testShop, ownerToken } = await createShopWithTokens();

  await bookAndDeliver(testShop, { status: 'pending' });

  expect(await listPushTitles(ownerToken)).toEqual(['Booking to confirm · Test Barbers']);
});

test('booking and cancelling a series send one alert each', async () => {
  const { testShop, managerToken } = await createShopWithTokens();
  const first = await bookAndDeliver(testShop, { recurrence: { interval_weeks: 1, until: null, count: 3 } });

  await changeStatus(testShop, first, 'cancelled', { scope: 'series' });
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await listPushTitles(managerToken)).toEqual([
    'New booking · Test Barbers',
    'Booking cancelled · Test Barbers',
  ]);
});

test('an undone cancellation leaves no alert and sends no push message', async () => {
  const { testShop, managerToken } = await createShopWithTokens();
  const cancellation = await changeStatus(testShop, await bookAndDeliver(testShop), 'cancelled');

  await undoChange(testShop, cancellation, CHANGED_AT + 1000);
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await listDocuments(testShop, 'member_alerts')).toMatchObject([{ kind: 'booked' }]);
  expect(await listPushTitles(managerToken)).toEqual(['New booking · Test Barbers']);
});

test('with notify_members off the alert is stored and no push message is sent', async () => {
  const { testShop, managerToken } = await createShopWithTokens({ notify_members: false });

  await bookAndDeliver(testShop);

  expect(await listDocuments(testShop, 'member_alerts')).toHaveLength(1);
  expect(await listInboxMessages(managerToken)).toEqual([]);
});
