import type { RefusalCodes } from '../platform/refusal-code';

export const NOTIFICATION_REFUSAL_CODES = {
  message_outdated: 'failed-precondition',
} satisfies RefusalCodes;
