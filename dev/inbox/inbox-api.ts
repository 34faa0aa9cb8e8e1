import { z } from 'zod';

export const GATEWAY_PATH = '/gateway';
export const GATEWAY_TOKEN = 'local-gateway-token';

export const inboxMessageSchema = z.object({
  id: z.number(),
  channel: z.enum(['email', 'sms', 'push']),
  /** An e-mail address, an E.164 phone number or a push token. */
  to: z.string(),
  /** The subject of an e-mail or the title of a push message; empty for an SMS. */
  subject: z.string(),
  text: z.string(),
  html: z.string().nullable(),
  /** The payload of a push message. */
  data: z.record(z.string(), z.unknown()).nullable(),
  attachmentNames: z.array(z.string()),
  receivedAt: z.number(),
});

export type InboxMessage = z.infer<typeof inboxMessageSchema>;
