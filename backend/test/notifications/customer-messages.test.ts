import { eraseCustomerMessages, reassignCustomerMessages } from '../../src/notifications/customer-messages';
import { enqueuePortalInvite } from '../../src/notifications/enqueue-portal-invite';
import { getMessageCollection } from '../../src/notifications/outbox';
import { createHandlerContext, listDocuments, listInboxMessages, type BookableShop } from '../support';
import { BOOKED_AT, bookAndDeliver, createMessageShop, deliverOutbox, listLogs } from './message-fixtures';

async function deliverInvitation(testShop: BookableShop): Promise<void> {
  const batch = testShop.db.batch();
  enqueuePortalInvite(batch, createHandlerContext(testShop, { now: BOOKED_AT }), testShop.customer.id);
  await batch.commit();
  await deliverOutbox(testShop, BOOKED_AT);
}

test('a portal invitation sends an SMS with the customer link', async () => {
  const testShop = await createMessageShop({}, { portal_enabled: true });

  await deliverInvitation(testShop);

  expect(await listInboxMessages(testShop.customer.phone ?? '')).toMatchObject([
    { text: expect.stringMatching(/^Test Barbers: You can now see your visits and book online\.\n.+\/c\/[\w-]+$/) },
  ]);
});

test('a portal invitation is dropped when access was turned off before delivery', async () => {
  const testShop = await createMessageShop({}, { portal_enabled: false });

  await deliverInvitation(testShop);

  expect(await listInboxMessages(testShop.customer.phone ?? '')).toEqual([]);
});

test('a portal invitation without PORTAL_URL is logged as not_configured', async () => {
  const testShop = await createMessageShop({}, { portal_enabled: true });

  await deliverInvitation({ ...testShop, settings: { ...testShop.settings, PORTAL_URL: undefined } });

  expect(await listLogs(testShop)).toMatchObject([
    { kind: 'portal_invite', status: 'failed', error: 'not_configured' },
  ]);
});

test('eraseCustomerMessages deletes the logs, alerts and queued reminders of the customer', async () => {
  const testShop = await createMessageShop();
  await bookAndDeliver(testShop);

  await eraseCustomerMessages(testShop, testShop.customer.id);

  expect(await listLogs(testShop)).toEqual([]);
  expect(await listDocuments(testShop, 'member_alerts')).toEqual([]);
  expect((await getMessageCollection(testShop).get()).size).toBe(0);
});

test('reassignCustomerMessages moves the logs and queued reminders to the other customer', async () => {
  const testShop = await createMessageShop();
  await bookAndDeliver(testShop);

  await reassignCustomerMessages(testShop, testShop.customer.id, 'other');

  const reminders = await getMessageCollection(testShop).get();
  expect(reminders.docs.map((reminder) => reminder.data())).toMatchObject([{ customer_id: 'other' }]);
  expect(await listLogs(testShop)).toMatchObject([{ customer_id: 'other' }]);
});
