import { getServerUrl, getTestEnvironment } from '@chairday/dev/environments';
import { inboxMessageSchema, type InboxMessage } from '@chairday/dev/inbox/inbox-api';
import { waitUntil } from './wait-until';

function requestInbox(path: string, method = 'GET'): Promise<Response> {
  return fetch(`${getServerUrl(getTestEnvironment(), 'inbox')}/api/${path}`, {
    method,
    headers: { connection: 'close' },
  });
}

/** The messages for an e-mail address, phone number or push token, newest first. */
export async function listInboxMessages(to: string): Promise<InboxMessage[]> {
  const response = await requestInbox(`messages?to=${encodeURIComponent(to)}`);
  return inboxMessageSchema.array().parse(await response.json());
}

export function waitForInboxMessage(to: string, textPattern = /(?:)/): Promise<InboxMessage> {
  return waitUntil(async () => (await listInboxMessages(to)).find((message) => textPattern.test(message.text)));
}

/** The six-digit code in the newest e-mail to `email`. */
export function waitForSignInCode(email: string): Promise<string> {
  return waitUntil(async () => (await listInboxMessages(email))[0]?.text.match(/\b\d{6}\b/)?.[0]);
}

/** Makes the mail server and the gateway refuse, or accept again, every message for `to`. */
export async function setRecipientRejected(to: string, isRejected: boolean): Promise<void> {
  await requestInbox(`rejected-recipients/${encodeURIComponent(to)}`, isRejected ? 'PUT' : 'DELETE');
}
