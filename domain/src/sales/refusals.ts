import type { RefusalCodes } from '../platform/refusal-code';

export const SALE_REFUSAL_CODES = {
  already_paid: 'failed-precondition',
  sale_voided: 'failed-precondition',
  discount_too_large: 'invalid-argument',
  product_unavailable: 'failed-precondition',
} satisfies RefusalCodes;
