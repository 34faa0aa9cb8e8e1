import type { RefusalCodes } from '../platform/refusal-code';

export const SALE_REFUSAL_CODES = {
  already_paid: 'failed-precondition',
} satisfies RefusalCodes;
