import type { RefusalCodes } from '../platform/refusal-code';

export const ACCOUNT_REFUSAL_CODES = {
  code_invalid: 'permission-denied',
  code_locked: 'resource-exhausted',
  code_required: 'unauthenticated',
  password_invalid: 'permission-denied',
  password_weak: 'invalid-argument',
  email_not_sent: 'unavailable',
  already_member: 'already-exists',
  invitation_invalid: 'not-found',
  owner_required: 'failed-precondition',
  shop_name_mismatch: 'invalid-argument',
  region_locked: 'failed-precondition',
} satisfies RefusalCodes;
