import type { Customer } from '@chairday/domain';
import {
  handleComposeMessage,
  handleResolveFailedMessage,
  handleRetryMessage,
} from '../../src/notifications/failed-messages';
import {
  createHandlerContext,
  createTestEmail,
  listInboxMessages,
  readDocument,
  setRecipientRejected,
} from '../support';
import {
  bookAndDeliver,
  CHANGED_AT,
  changeStatus,
  createMessageShop,
  deliverOutbox,
  listLogs,
  listSmsTexts,
  UNDO_ENDS_AT,
} from './message-fixtures';

async function createFailedSms(customer: Partial<Customer> = {}) {
  const testShop = await createMessageShop({}, customer);
  const phone = testShop.customer.phone ?? '';
  await setRecipientRejected(phone, true);
  const appointment = await bookAndDeliver(testShop);
  const [{ message_id }] = await listLogs(testShop);
  const readFlag = async () => (await readDocument(testShop, 'appointments', appointment.id)).has_failed_message;
  return {
    testShop,
    phone,
    appointment,
    message_id,
    readFlag,
    context: createHandlerContext(testShop, { now: CHANGED_AT }),
  };
}

test('retryMessage sends the SMS, updates its log and clears has_failed_message', async () => {
  const { testShop, phone, context, message_id, readFlag } = await createFailedSms();
  await setRecipientRejected(phone, false);

  expect(await handleRetryMessage(context, { message_id })).toEqual({ status: 'sent' });

  expect(await listSmsTexts(testShop)).toHaveLength(1);
  expect(await listLogs(testShop)).toMatchObject([{ status: 'sent', error: null }]);
  expect(await readFlag()).toBe(false);
});

test('retryMessage returns failed while the gateway rejects the recipient', async () => {
  const { context, message_id } = await createFailedSms();

  expect(await handleRetryMessage(context, { message_id })).toEqual({ status: 'failed' });
});

test('retryMessage does not repeat a channel that was sent', async () => {
  const email = createTestEmail();
  const { context, message_id } = await createFailedSms({ email });

  await handleRetryMessage(context, { message_id });

  expect(await listInboxMessages(email)).toHaveLength(1);
});

test.each([handleRetryMessage, handleComposeMessage])('%p refuses an outdated message', async (handleRequest) => {
  const { testShop, appointment, context, message_id } = await createFailedSms();
  await changeStatus(testShop, appointment, 'cancelled');

  await expect(handleRequest(context, { message_id })).rejects.toMatchObject({ reason: 'message_outdated' });
});

test('retryMessage refuses an unknown message_id', async () => {
  const context = createHandlerContext(await createMessageShop());

  await expect(handleRetryMessage(context, { message_id: 'unknown' })).rejects.toMatchObject({ reason: 'not_found' });
});

test('composeMessage returns the phone and the text of the SMS', async () => {
  const { phone, context, message_id } = await createFailedSms();

  expect(await handleComposeMessage(context, { message_id })).toEqual({
    phone,
    text: expect.stringContaining('Your appointment on Mon 7 Jun at 10:00 with Marco is confirmed.'),
  });
});

test('resolveFailedMessage stores the resolution and clears has_failed_message', async () => {
  const { testShop, context, message_id, readFlag } = await createFailedSms();

  await handleResolveFailedMessage(context, { message_id, resolution: 'sent_from_phone' });

  expect(await listLogs(testShop)).toMatchObject([{ status: 'failed', resolution: 'sent_from_phone' }]);
  expect(await readFlag()).toBe(false);
});

test('resolving an older message keeps the flag of a later failure', async () => {
  const { testShop, appointment, context, message_id, readFlag } = await createFailedSms();
  await changeStatus(testShop, appointment, 'cancelled');
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  await handleResolveFailedMessage(context, { message_id, resolution: 'dismissed' });

  expect(await readFlag()).toBe(true);
});

test('a later message that is sent clears has_failed_message', async () => {
  const { testShop, phone, appointment, readFlag } = await createFailedSms();
  await setRecipientRejected(phone, false);

  await changeStatus(testShop, appointment, 'cancelled');
  await deliverOutbox(testShop, UNDO_ENDS_AT);

  expect(await readFlag()).toBe(false);
});
