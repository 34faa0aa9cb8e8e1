import type { RefusalCodes } from '../platform/refusal-code';

export const TEAM_REFUSAL_CODES = {
  worker_has_appointments: 'failed-precondition',
} satisfies RefusalCodes;
