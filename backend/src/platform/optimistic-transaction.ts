// For documents that many requests write. With read locks, those requests would abort each other, and each would wait
// for the SDK's backoff of about a second. So they are read outside the transaction, and written with a precondition.
import { Refusal } from '@chairday/domain';
import { GrpcStatus, type DocumentSnapshot, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { encodeFields, hasGrpcCode } from './firestore';

/** Each failed attempt means that another request has committed. */
const MAX_ATTEMPT_COUNT = 10;

/** Stores `fields`, and fails the whole commit if the document has changed since `snapshot` was read. */
export function writeIfUnchanged<Value extends object>(
  transaction: Transaction,
  snapshot: DocumentSnapshot<Value>,
  fields: Value,
): void {
  const { ref, updateTime } = snapshot;
  if (updateTime === undefined) transaction.create(ref, fields);
  else transaction.update(ref, encodeFields(fields), { lastUpdateTime: updateTime });
}

/** Runs `task` again at once when a `writeIfUnchanged` of its transaction fails. */
export async function runOptimisticTransaction<Result>(
  db: Firestore,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await db.runTransaction(task);
    } catch (error) {
      if (!hasGrpcCode(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS)) throw error;
      if (attemptCount < MAX_ATTEMPT_COUNT) continue;
      // A missing index has the same status code, so the cause must reach the log.
      logger.warn(`A transaction failed ${attemptCount} times`, error);
      throw new Refusal('contention', `A document changed during each of ${attemptCount} attempts`);
    }
  }
}
