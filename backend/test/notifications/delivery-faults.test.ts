import { HOUR_MS } from '@chairday/domain';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { ONLINE_SMS_PER_PHONE_PER_DAY } from '../../src/notifications/channels';
import { acquireLease, LEASE_DURATION_MS } from '../../src/notifications/deliver-message';
import { postToGateway } from '../../src/notifications/gateway';
import { getEntryCollection, MAX_ATTEMPT_COUNT } from '../../src/notifications/outbox';
import { resolveEntry } from '../../src/notifications/resolve-entry';
import { listData } from '../../src/platform/firestore';
import type { Settings } from '../../src/platform/settings';
import {
  createHandlerContext,
  createTestEmail,
  listInboxMessages,
  setRecipientRejected,
  type BookableShop,
} from '../support';
import {
  BOOKED_AT,
  bookAndDeliver,
  bookAppointment,
  changeStatus,
  createMessageShop,
  deliverOutbox,
  listLogs,
  listSmsTexts,
  runScheduledJob,
  START,
} from './message-fixtures';

const LEASE_ENDS_AT = BOOKED_AT + LEASE_DURATION_MS;

/** Books an appointment while the gateway and the mail server are one loopback server with `handleConnection`. */
async function bookWithFaultyServer(handleConnection: (socket: Socket) => void): Promise<BookableShop> {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  try {
    return await bookWithSettings({ GATEWAY_URL: `http://${host}`, SMTP_URL: `smtp://${host}` });
  } finally {
    server.close();
  }
}

async function bookWithSettings(settings: Settings): Promise<BookableShop> {
  const testShop = await createMessageShop({}, { email: createTestEmail() });
  await bookAndDeliver({ ...testShop, settings: { ...testShop.settings, ...settings } });
  return testShop;
}

/** Books an appointment and leases its message, as a delivery does that then crashes. */
async function abandonDelivery(testShop: BookableShop) {
  const appointment = await bookAppointment(testShop);
  const context = createHandlerContext(testShop, { now: BOOKED_AT });
  const [entry] = listData(await getEntryCollection(testShop).get());
  const [messageId] = await resolveEntry(context, entry);
  await acquireLease(context, messageId);
  return { appointment, messageId };
}

async function listErrors(testShop: BookableShop): Promise<(string | null)[]> {
  return (await listLogs(testShop)).map((log) => log.error);
}

test('a rejected SMS is logged as failed and flags the appointment, which stays confirmed', async () => {
  const testShop = await createMessageShop();
  await setRecipientRejected(testShop.customer.phone ?? '', true);

  const appointment = await bookAndDeliver(testShop);

  expect(await listLogs(testShop)).toMatchObject([{ channel: 'sms', status: 'failed', error: 'rejected' }]);
  expect(appointment).toMatchObject({ status: 'confirmed', has_failed_message: true, version: 1 });
});

test('a rejected e-mail does not prevent the SMS', async () => {
  const email = createTestEmail();
  const testShop = await createMessageShop({}, { email });
  await setRecipientRejected(email, true);

  await bookAndDeliver(testShop);

  expect(await listErrors(testShop)).toEqual([null, 'rejected']);
});

test('a channel without settings is logged as not_configured', async () => {
  const testShop = await bookWithSettings({ GATEWAY_URL: undefined, SMTP_URL: undefined });

  expect(await listErrors(testShop)).toEqual(['not_configured', 'not_configured']);
});

test('servers that close the connection are logged as unreachable', async () => {
  const testShop = await bookWithFaultyServer((socket) => socket.destroy());

  expect(await listErrors(testShop)).toEqual(['unreachable', 'unreachable']);
});

test('servers that never answer are logged as timeout', async () => {
  const testShop = await bookWithFaultyServer((socket) => socket.on('error', () => undefined).resume());

  expect(await listErrors(testShop)).toEqual(['timeout', 'timeout']);
});

test('concurrent deliveries send one e-mail', async () => {
  const email = createTestEmail();
  const testShop = await createMessageShop({}, { email });
  await bookAppointment(testShop);

  await Promise.all([deliverOutbox(testShop, BOOKED_AT), runScheduledJob(testShop, BOOKED_AT)]);

  expect(await listInboxMessages(email)).toHaveLength(1);
});

test('a message is not sent during the lease of another delivery', async () => {
  const testShop = await createMessageShop();
  await abandonDelivery(testShop);

  await runScheduledJob(testShop, LEASE_ENDS_AT - 1);

  expect(await listSmsTexts(testShop)).toEqual([]);
});

test('after an expired lease the SMS is sent and the e-mail is logged as interrupted', async () => {
  const testShop = await createMessageShop({}, { email: createTestEmail() });
  await abandonDelivery(testShop);

  await runScheduledJob(testShop, LEASE_ENDS_AT);

  expect(await listErrors(testShop)).toEqual([null, 'interrupted']);
});

test('after an expired lease the gateway receives the same idempotency key', async () => {
  const testShop = await createMessageShop();
  const { messageId } = await abandonDelivery(testShop);
  const sms = { channel: 'sms', to: testShop.customer.phone ?? '', text: 'First attempt' } as const;
  await postToGateway(testShop.settings, `${testShop.shop.id}_${messageId}`, sms);

  await runScheduledJob(testShop, LEASE_ENDS_AT);

  expect(await listSmsTexts(testShop)).toEqual(['First attempt']);
});

test('after an expired lease an outdated message is not sent', async () => {
  const testShop = await createMessageShop();
  const { appointment } = await abandonDelivery(testShop);
  await changeStatus(testShop, appointment, 'cancelled', { now: BOOKED_AT + 1000 });

  await runScheduledJob(testShop, LEASE_ENDS_AT);

  expect(await listSmsTexts(testShop)).toEqual(['Test Barbers: Your appointment on Mon 7 Jun at 10:00 is cancelled.']);
});

test('a message is logged as interrupted after MAX_ATTEMPT_COUNT expired leases', async () => {
  const testShop = await createMessageShop();
  const { messageId } = await abandonDelivery(testShop);
  for (let index = 1; index < MAX_ATTEMPT_COUNT; index += 1) {
    await acquireLease(createHandlerContext(testShop, { now: BOOKED_AT + index * HOUR_MS }), messageId);
  }

  await runScheduledJob(testShop, BOOKED_AT + MAX_ATTEMPT_COUNT * HOUR_MS);

  expect(await listErrors(testShop)).toEqual(['interrupted']);
});

test('online bookings send at most 10 SMS to one phone in a day', async () => {
  const testShop = await createMessageShop();

  for (let index = 0; index <= ONLINE_SMS_PER_PHONE_PER_DAY; index += 1) {
    await bookAndDeliver(testShop, { source: 'guest', start: START + index * HOUR_MS, now: BOOKED_AT + index });
  }

  expect(await listSmsTexts(testShop)).toHaveLength(10);
  expect((await listErrors(testShop)).at(-1)).toBe('rate_limited');
});
