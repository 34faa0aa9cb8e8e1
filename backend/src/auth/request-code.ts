import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  Refusal,
  type requestCodeOperation,
  type RequestOf,
  type ResponseOf,
} from '@chairday/domain';
import { randomInt } from 'node:crypto';
import type { PublicContext } from '../platform/dependencies';
import { consumeRateLimits } from '../platform/rate-limit';
import { sendAccountEmail, SIGN_IN_EMAILS } from './account-email';
import { hashCode, readCodeState, writeCodeState } from './sign-in-codes';

/** Never looks the account up, so neither the reply nor its timing depends on whether one exists. */
export async function handleRequestCode(
  context: PublicContext,
  { email, language }: RequestOf<typeof requestCodeOperation>,
): Promise<ResponseOf<typeof requestCodeOperation>> {
  await consumeRateLimits(context, [
    { key: `request-code:${email}`, maxCount: 5, windowMs: 15 * MINUTE_MS },
    { key: `request-code-daily:${email}`, maxCount: 20, windowMs: DAY_MS },
    { key: `request-code-client:${context.clientAddress}`, maxCount: 100, windowMs: HOUR_MS },
  ]);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await context.db.runTransaction(async (transaction) => {
    const state = await readCodeState(transaction, context, email);
    const storedCode = { hash: hashCode(context, email, code), expires_at: context.now + CODE_LIFETIME_MS };
    writeCodeState(transaction, context, email, { ...state, code: storedCode });
  });

  const isSent = await sendAccountEmail(context.settings, email, language, SIGN_IN_EMAILS[language](code));
  if (!isSent) throw new Refusal('email_not_sent', 'The mail server did not accept the sign-in e-mail');
  return {};
}
