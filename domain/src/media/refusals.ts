import type { RefusalCodes } from '../platform/refusal-code';

export const MEDIA_REFUSAL_CODES = {
  storage_not_configured: 'failed-precondition',
  video_too_long: 'invalid-argument',
  video_too_large: 'invalid-argument',
  media_unreadable: 'invalid-argument',
  upload_failed: 'unavailable',
  upload_stalled: 'unavailable',
} satisfies RefusalCodes;
