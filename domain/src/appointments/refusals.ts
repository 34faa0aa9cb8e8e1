import type { RefusalCodes } from '../platform/refusal-code';

export const APPOINTMENT_REFUSAL_CODES = {
  slot_taken: 'already-exists',
  rule_broken: 'failed-precondition',
  worker_inactive: 'failed-precondition',
  service_not_assigned: 'failed-precondition',
  past_midnight: 'failed-precondition',
  service_unavailable: 'failed-precondition',
  status_final: 'failed-precondition',
  invalid_transition: 'failed-precondition',
  not_started: 'failed-precondition',
  undo_unavailable: 'failed-precondition',
} satisfies RefusalCodes;
