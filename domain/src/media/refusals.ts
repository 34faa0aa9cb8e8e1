import type { RefusalCodes } from '../platform/refusal-code';

export const MEDIA_REFUSAL_CODES = {
  storage_not_configured: 'failed-precondition',
} satisfies RefusalCodes;
