import type { RefusalCodes } from '../platform/refusal-code';

export const CUSTOMER_REFUSAL_CODES = {
  customer_exists: 'already-exists',
  merged_notes_too_long: 'failed-precondition',
  file_too_large: 'invalid-argument',
  file_content_too_large: 'invalid-argument',
  file_too_many_rows: 'invalid-argument',
  file_too_many_columns: 'invalid-argument',
  file_unreadable: 'invalid-argument',
  file_empty: 'invalid-argument',
  file_unmatched_quote: 'invalid-argument',
  file_name_column_missing: 'invalid-argument',
} satisfies RefusalCodes;
