import type { RefusalCodes } from '../platform/refusal-code';

export const ACCOUNT_REFUSAL_CODES = {
  code_invalid: 'permission-denied',
  code_locked: 'resource-exhausted',
} satisfies RefusalCodes;
