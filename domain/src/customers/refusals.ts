import type { RefusalCodes } from '../platform/refusal-code';

export const CUSTOMER_REFUSAL_CODES = {
  file_too_large: 'invalid-argument',
} satisfies RefusalCodes;
