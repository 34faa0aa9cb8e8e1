import { isRefusal, type Operation, type ResponseOf } from '@chairday/domain';
import { httpsCallable } from 'firebase/functions';
import type * as z from 'zod';
import type { FirebaseClient } from './firebase-client';
import { awaitRequest } from './request-errors';

const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 4;

export type RequestInput<Definition extends Operation> = z.input<Definition['request']>;

/** Calls the operation's callable, and repeats a call that lost a lock. Rejects with a `Refusal`. */
export async function callOperation<Definition extends Operation>(
  firebase: FirebaseClient,
  operation: Definition,
  request: RequestInput<Definition> & { shop_id?: string },
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<ResponseOf<Definition>> {
  const callable = httpsCallable(firebase.functions, operation.name, { timeout: timeoutMs });
  const responseSchema: Definition['response'] = operation.response;
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return responseSchema.parse((await awaitRequest(callable(request), timeoutMs)).data);
    } catch (error) {
      if (!isRefusal(error, 'contention') || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
