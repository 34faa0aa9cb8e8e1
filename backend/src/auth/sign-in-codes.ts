import { CODE_LOCK_MS, MAX_CODE_FAILURE_COUNT, Refusal } from '@chairday/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { createHmac } from 'node:crypto';
import * as z from 'zod';
import type { Dependencies } from '../platform/dependencies';
import { createConverter } from '../platform/firestore';
import { getRequiredSetting } from '../platform/settings';

const codeStateSchema = z.object({
  /** Null when there is no usable code. */
  code: z.object({ hash: z.string(), expires_at: z.number() }).nullable(),
  failure_count: z.number(),
  /** CODE_LOCK_MS after the latest failure: the count returns to 0, which also ends a lock. */
  failures_expire_at: z.number(),
  /** For the collection's TTL policy. */
  expires_at: z.number(),
});
type StoredCodeState = z.output<typeof codeStateSchema>;
export type CodeState = Omit<StoredCodeState, 'expires_at'>;

const EMPTY_STATE: CodeState = { code: null, failure_count: 0, failures_expire_at: 0 };

// Keyed, because a million codes are too few to hide behind a plain hash.
function createKeyedHash({ settings }: Dependencies, text: string): string {
  return createHmac('sha256', getRequiredSetting(settings, 'SIGN_IN_CODE_SECRET')).update(text).digest('hex');
}

export function hashCode(dependencies: Dependencies, email: string, code: string): string {
  return createKeyedHash(dependencies, `code:${code}:${email}`);
}

function getStateReference(dependencies: Dependencies, email: string): DocumentReference<StoredCodeState> {
  return dependencies.db
    .collection('sign_in_codes')
    .withConverter(createConverter(codeStateSchema))
    .doc(createKeyedHash(dependencies, `email:${email}`));
}

export function assertNotLocked(state: CodeState): void {
  if (state.failure_count < MAX_CODE_FAILURE_COUNT) return;
  throw new Refusal('code_locked', `${MAX_CODE_FAILURE_COUNT} wrong codes lock the address for ${CODE_LOCK_MS} ms`, {
    retry_at: state.failures_expire_at,
  });
}

/** The state of `email` at `dependencies.now`, without what has expired. Throws `code_locked` during a lock. */
export async function readCodeState(
  transaction: Transaction,
  dependencies: Dependencies,
  email: string,
): Promise<CodeState> {
  const { now } = dependencies;
  const stored = (await transaction.get(getStateReference(dependencies, email))).data() ?? EMPTY_STATE;
  const state = {
    code: stored.code && stored.code.expires_at > now ? stored.code : null,
    failure_count: stored.failures_expire_at > now ? stored.failure_count : 0,
    failures_expire_at: stored.failures_expire_at,
  };
  assertNotLocked(state);
  return state;
}

/** A null `state` deletes the document. */
export function writeCodeState(
  transaction: Transaction,
  dependencies: Dependencies,
  email: string,
  state: CodeState | null,
): void {
  const reference = getStateReference(dependencies, email);
  if (state === null) transaction.delete(reference);
  else transaction.set(reference, { ...state, expires_at: dependencies.now + CODE_LOCK_MS });
}
