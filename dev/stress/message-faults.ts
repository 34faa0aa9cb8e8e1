import {
  createAppointmentRequest,
  createCallableClient,
  createLiveBookableShop,
  createTestCustomer,
  createTestEmail,
  createTestPhone,
  listDocuments,
  type BookableShop,
} from '@chairday/backend/test/support';
import { retryMessageOperation, saveAppointmentOperation, type MessageChannel } from '@chairday/domain';
import { TEST_ENVIRONMENT } from '../environments';
import { startFunctionHost, type FunctionHost } from '../harness/function-host';
import type { Report } from '../harness/report';
import { listIndexes, runConcurrently } from '../harness/run-concurrently';
import { takeFutureStart } from '../harness/sample-data';
import { FaultyProviders, PROVIDER_BEHAVIORS } from './FaultyProviders';

const EVENT_REPEAT_COUNT = 4;

interface ExpectedMessage {
  customerId: string;
  channel: MessageChannel;
  recipient: string;
}

/** Books one customer for each pair of a gateway behavior and a mail server behavior. */
async function bookCustomers(testShop: BookableShop, providers: FaultyProviders): Promise<ExpectedMessage[]> {
  const client = await createCallableClient(testShop.owner, testShop.shop.id);
  const messages: ExpectedMessage[] = [];
  for (const smsBehavior of PROVIDER_BEHAVIORS) {
    for (const emailBehavior of PROVIDER_BEHAVIORS) {
      const [phone, email] = [createTestPhone(), createTestEmail()];
      providers.behaviors.set(phone, smsBehavior).set(email, emailBehavior);
      const customer = await createTestCustomer(testShop, { phone, email });
      const start = takeFutureStart(testShop);
      await client.call(saveAppointmentOperation, createAppointmentRequest({ ...testShop, customer }, { start }));
      messages.push(
        { customerId: customer.id, channel: 'sms', recipient: phone },
        { customerId: customer.id, channel: 'email', recipient: email },
      );
    }
  }
  return messages;
}

async function sendRepeatedEvents(host: FunctionHost, shopId: string): Promise<void> {
  const events = listIndexes(EVENT_REPEAT_COUNT).flatMap(() => [
    host.sendEvent('deliverOutboxEntry', { params: { shopId } }),
    host.sendEvent('deliverDueMessages'),
  ]);
  await Promise.all(events);
}

async function listViolations(
  testShop: BookableShop,
  providers: FaultyProviders,
  messages: ExpectedMessage[],
  allowedStatuses: string[],
): Promise<string[]> {
  const logs = await listDocuments(testShop, 'notification_logs');
  return messages.flatMap(({ customerId, channel, recipient }) => {
    const ownLogs = logs.filter((log) => log.customer_id === customerId && log.channel === channel);
    const status = ownLogs.map((log) => log.status).join();
    const deliveryCount = providers.deliveredRecipients.filter((delivered) => delivered === recipient).length;
    const isValid = allowedStatuses.includes(status) && (status === 'sent' ? deliveryCount === 1 : deliveryCount <= 1);
    return isValid ? [] : `${channel} to ${recipient}: logged "${status}", delivered ${deliveryCount} times`;
  });
}

/** Delivers confirmations through providers that fail or hang, with every trigger event repeated. */
export async function runMessageFaults(report: Report): Promise<void> {
  const providers = new FaultyProviders();
  const environment = { ...TEST_ENVIRONMENT, ports: { ...TEST_ENVIRONMENT.ports, functions: 0 } };
  const host = await startFunctionHost(environment, await providers.start());
  try {
    const testShop = await createLiveBookableShop({ reminder_hours: null });
    const messages = await bookCustomers(testShop, providers);
    await sendRepeatedEvents(host, testShop.shop.id);
    await sendRepeatedEvents(host, testShop.shop.id);
    const logs = await listDocuments(testShop, 'notification_logs');
    const failures = logs.filter((log) => log.status === 'failed');
    report.addFigure({
      name: `${messages.length} messages`,
      value: `${logs.length - failures.length} sent, ${failures.length} failed`,
    });
    report.addProblems(
      'Messages neither sent once nor logged as failed',
      await listViolations(testShop, providers, messages, ['sent', 'failed']),
    );

    providers.behaviors.clear();
    const client = await createCallableClient(testShop.owner, testShop.shop.id, host.environment);
    await runConcurrently(failures, ({ message_id }) => client.call(retryMessageOperation, { message_id }));
    // SMTP has no idempotency key, so a member's retry can repeat an e-mail whose acceptance was lost.
    const smsMessages = messages.filter((message) => message.channel === 'sms');
    report.addProblems(
      'SMS not delivered exactly once after a retry',
      await listViolations(testShop, providers, smsMessages, ['sent']),
    );
  } finally {
    providers.stop();
    await host.stop();
  }
}
