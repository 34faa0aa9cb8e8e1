import type { RefusalCodes } from '../platform/refusal-code';

export const NOTIFICATION_REFUSAL_CODES = {
  message_outdated: 'failed-precondition',
  no_recipient: 'failed-precondition',
} satisfies RefusalCodes;
