import { getTestEnvironment } from '@chairday/dev/environments';
import { startFunctionHost, type FunctionHost } from '@chairday/dev/harness/function-host';
import { createGuestBooking, sendPortalRequest } from '@chairday/dev/harness/portal-requests';
import { requestCodeOperation, verifyCodeOperation } from '@chairday/domain';
import {
  createBookableShop,
  createCallableClient,
  createTestEmail,
  createTestPhone,
  getShopInstant,
  ISOLATED_PROJECT_ID,
  setRecipientRejected,
  waitForSignInCode,
  waitUntil,
} from '../support';

let host: FunctionHost;

beforeAll(async () => {
  const environment = getTestEnvironment();
  const ports = { ...environment.ports, functions: 0 };
  host = await startFunctionHost({ ...environment, projectId: ISOLATED_PROJECT_ID, ports });
});

afterAll(() => host.stop());

/** Resolves to the whole log once it has `text`, so that an empty log cannot pass a test. */
function waitForLog(text: string): Promise<string> {
  return waitUntil(() => host.logLines.some((line) => line.includes(text)) && host.logLines.join('\n'));
}

test('signing in, and a rejected sign-in e-mail, log no code or token', async () => {
  const client = await createCallableClient(null, undefined, host.environment);
  const email = createTestEmail();
  await client.call(requestCodeOperation, { email, language: 'en' });
  const code = await waitForSignInCode(email);
  const { token } = await client.call(verifyCodeOperation, { email, code });
  await setRecipientRejected(email, true);
  await expect(client.call(requestCodeOperation, { email, language: 'en' })).rejects.toMatchObject({
    reason: 'email_not_sent',
  });

  const log = await waitForLog('An account e-mail was not sent');

  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(log).not.toContain(token);
});

test('a rejected SMS, and a private page that fails, log no phone number or link token', async () => {
  const testShop = await createBookableShop();
  const { db, shop } = testShop;
  const phone = createTestPhone();
  await setRecipientRejected(phone, true);
  const booking = createGuestBooking(testShop, getShopInstant(testShop, '10:00', 3), { phone });
  const { redirectPath } = await sendPortalRequest(booking, host.environment);
  await host.sendEvent('deliverOutboxEntry', { params: { shopId: shop.id } });
  const [appointment] = await db.collection(`shops/${shop.id}/appointments`).listDocuments();
  await appointment.update({ status: phone });
  expect((await sendPortalRequest({ path: redirectPath }, host.environment)).status).toBe(500);

  const log = await waitForLog('A portal request failed');

  expect(log).not.toContain(phone.slice(3));
  expect(log).not.toContain(redirectPath.split('/').at(-1));
  expect(log).not.toContain(testShop.settings.GATEWAY_TOKEN);
});
