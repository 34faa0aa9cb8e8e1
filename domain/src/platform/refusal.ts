import * as z from 'zod';
import { ACCOUNT_REFUSAL_CODES } from '../accounts/refusals';
import { APPOINTMENT_REFUSAL_CODES } from '../appointments/refusals';
import { CATALOG_REFUSAL_CODES } from '../catalog/refusals';
import { CUSTOMER_REFUSAL_CODES } from '../customers/refusals';
import { MEDIA_REFUSAL_CODES } from '../media/refusals';
import { NOTIFICATION_REFUSAL_CODES } from '../notifications/refusals';
import { SALE_REFUSAL_CODES } from '../sales/refusals';
import { TEAM_REFUSAL_CODES } from '../team/refusals';
import type { RefusalCodes } from './refusal-code';

/** Every reason for which a request can be refused, with its callable status code. */
export const REFUSAL_CODES = {
  invalid_input: 'invalid-argument',
  not_signed_in: 'unauthenticated',
  not_permitted: 'permission-denied',
  not_found: 'not-found',
  limit_reached: 'resource-exhausted',
  rate_limited: 'resource-exhausted',
  outdated_copy: 'failed-precondition',
  contention: 'aborted',
  unreachable: 'unavailable',
  timeout: 'unavailable',
  ...ACCOUNT_REFUSAL_CODES,
  ...APPOINTMENT_REFUSAL_CODES,
  ...CATALOG_REFUSAL_CODES,
  ...CUSTOMER_REFUSAL_CODES,
  ...MEDIA_REFUSAL_CODES,
  ...NOTIFICATION_REFUSAL_CODES,
  ...SALE_REFUSAL_CODES,
  ...TEAM_REFUSAL_CODES,
} satisfies RefusalCodes;

export type RefusalReason = keyof typeof REFUSAL_CODES;

function isRefusalReason(value: unknown): value is RefusalReason {
  return typeof value === 'string' && value in REFUSAL_CODES;
}

/** The `details` of a callable error: the reason, and values such as `field` or `limit` that explain it. */
export const refusalDetailsSchema = z.looseObject({ reason: z.custom<RefusalReason>(isRefusalReason) });

/** An expected failure. The server throws it, and the app receives it with the same reason and details. */
export class Refusal extends Error {
  readonly reason: RefusalReason;
  readonly details: Record<string, unknown>;

  constructor(reason: RefusalReason, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

export function isRefusal(error: unknown, ...reasons: RefusalReason[]): error is Refusal {
  return error instanceof Refusal && reasons.includes(error.reason);
}
