import type { RefusalCodes } from '../platform/refusal-code';

export const CATALOG_REFUSAL_CODES = {
  category_not_empty: 'failed-precondition',
} satisfies RefusalCodes;
