import * as z from 'zod';
import { emptySchema } from '../platform/field-schemas';
import { defineOperation } from '../platform/operation';
import { failureResolutionSchema } from './notification-log';

/** Longer than `idSchema`: a message id combines a change id and an appointment id. */
const messageRequestSchema = z.object({ message_id: z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/) });

/** Sends a failed message again, on the channels that failed. */
export const retryMessageOperation = defineOperation({
  name: 'retryMessage',
  access: 'member',
  request: messageRequestSchema,
  /** `queued`: another delivery is in progress, or a reminder waits for the morning. */
  response: z.object({ status: z.enum(['sent', 'failed', 'queued']) }),
});

/** Renders a failed message, with its link, for a member to send from their own phone. */
export const composeMessageOperation = defineOperation({
  name: 'composeMessage',
  access: 'member',
  request: messageRequestSchema,
  response: z.object({ phone: z.string(), text: z.string() }),
});

/** Removes the warning of a failed message. */
export const resolveFailedMessageOperation = defineOperation({
  name: 'resolveFailedMessage',
  access: 'member',
  request: messageRequestSchema.extend({ resolution: failureResolutionSchema }),
  response: emptySchema,
});
