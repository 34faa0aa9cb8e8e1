import * as z from 'zod';

export const messageChannelSchema = z.enum(['sms', 'email']);
export type MessageChannel = z.output<typeof messageChannelSchema>;

const messageKindSchema = z.enum(['confirmed', 'rescheduled', 'cancelled', 'reminder', 'portal_invite']);
export type MessageKind = z.output<typeof messageKindSchema>;

/** Codes, because a provider's own error text can contain the recipient's address. */
const deliveryErrorSchema = z.enum([
  'not_configured',
  'rejected',
  'unreachable',
  'timeout',
  'interrupted',
  'rate_limited',
]);
export type DeliveryError = z.output<typeof deliveryErrorSchema>;

export const failureResolutionSchema = z.enum(['sent_from_phone', 'dismissed']);

/** What a message to a customer is about. Its text is rendered at delivery and never stored. */
export const customerMessageSchema = z.object({
  kind: messageKindSchema,
  /** Null for a portal invitation, as is `start`. */
  appointment_id: z.string().nullable(),
  customer_id: z.string().nullable(),
  /** The start that the text names. */
  start: z.number().nullable(),
  /** More than 1 when the message covers several occurrences of a series. */
  appointment_count: z.number(),
});
export type CustomerMessage = z.output<typeof customerMessageSchema>;

/** The latest outcome of one message on one channel. The document id is `{message_id}_{channel}`. */
export const notificationLogSchema = customerMessageSchema.extend({
  id: z.string(),
  message_id: z.string(),
  customer_name: z.string(),
  channel: messageChannelSchema,
  status: z.enum(['sent', 'failed']),
  error: deliveryErrorSchema.nullable(),
  /** What a member did about a failure, other than retrying it. */
  resolution: failureResolutionSchema.nullable(),
  created_at: z.number(),
});
export type NotificationLog = z.output<typeof notificationLogSchema>;

export function isUnresolvedFailure({ status, resolution }: NotificationLog): boolean {
  return status === 'failed' && resolution === null;
}

/** The log of one failed channel, SMS if that failed, with all of the message's failed channels. */
export interface FailedMessage extends NotificationLog {
  channels: MessageChannel[];
}

/** Combines the unresolved failures in `logs` by message, in the order of `logs`. */
export function listFailedMessages(logs: readonly NotificationLog[]): FailedMessage[] {
  const messages = new Map<string, FailedMessage>();
  for (const log of logs.filter(isUnresolvedFailure)) {
    const other = messages.get(log.message_id);
    const representative = other?.channel === 'sms' ? other : log;
    messages.set(log.message_id, { ...representative, channels: other ? messageChannelSchema.options : [log.channel] });
  }
  return [...messages.values()];
}
