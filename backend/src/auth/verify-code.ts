import {
  CODE_LOCK_MS,
  HOUR_MS,
  MAX_CODE_FAILURE_COUNT,
  Refusal,
  type RequestOf,
  type ResponseOf,
  type verifyCodeOperation,
} from '@chairday/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import { timingSafeEqual } from 'node:crypto';
import type { PublicContext } from '../platform/dependencies';
import { consumeRateLimits } from '../platform/rate-limit';
import { hasAuthCode, ignoreMissingUser } from './auth-errors';
import { assertNotLocked, hashCode, readCodeState, writeCodeState, type CodeState } from './sign-in-codes';

/** Uses up a right code, and throws `code_invalid` or `code_locked` for any other. */
async function consumeCode(context: PublicContext, email: string, code: string): Promise<void> {
  const hash = Buffer.from(hashCode(context, email, code));
  // The refusal is thrown after the commit: thrown inside, it would roll the failure count back.
  const failedState = await context.db.runTransaction(async (transaction): Promise<CodeState | null> => {
    const state = await readCodeState(transaction, context, email);
    const isRight = state.code !== null && timingSafeEqual(Buffer.from(state.code.hash), hash);
    const failureCount = state.failure_count + 1;
    const nextState = isRight
      ? null
      : {
          code: failureCount < MAX_CODE_FAILURE_COUNT ? state.code : null,
          failure_count: failureCount,
          failures_expire_at: context.now + CODE_LOCK_MS,
        };
    writeCodeState(transaction, context, email, nextState);
    return nextState;
  });
  if (failedState === null) return;
  assertNotLocked(failedState);
  throw new Refusal('code_invalid', 'code is wrong, used or expired');
}

/**
 * Anyone can register a password for an address through the Auth API. Marking that account verified would
 * verify their sign-in too, and security rules do not see token revocation, so it is replaced by one with a new uid.
 */
async function getOrCreateVerifiedUser(auth: Auth, email: string): Promise<UserRecord> {
  const user = await auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (user?.emailVerified) return user;
  if (user) await auth.deleteUser(user.uid).catch(ignoreMissingUser);
  return auth.createUser({ email, emailVerified: true }).catch((error: unknown) => {
    if (!hasAuthCode(error, 'auth/email-already-exists')) throw error;
    throw new Refusal('code_invalid', 'Another request registered email during verification');
  });
}

export async function handleVerifyCode(
  context: PublicContext,
  { email, code }: RequestOf<typeof verifyCodeOperation>,
): Promise<ResponseOf<typeof verifyCodeOperation>> {
  await consumeRateLimits(context, [
    { key: `verify-code-client:${context.clientAddress}`, maxCount: 200, windowMs: HOUR_MS },
  ]);
  await consumeCode(context, email, code);
  const user = await getOrCreateVerifiedUser(context.auth, email);
  if (user.disabled) throw new Refusal('not_permitted', 'The account is disabled');
  return { token: await context.auth.createCustomToken(user.uid) };
}
