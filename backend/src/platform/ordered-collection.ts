import { Refusal } from '@chairday/domain';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { listData } from './firestore';

/** Throws `limit_reached` when `addedCount` more documents would make `query` match more than `limit`. */
export async function assertWithinLimit<Value>(query: Query<Value>, limit: number, addedCount = 1): Promise<void> {
  const { count } = (await query.count().get()).data();
  if (count + addedCount > limit) {
    throw new Refusal('limit_reached', `${count} of at most ${limit} documents exist`, { limit });
  }
}

/** The `sort` value that puts a new document last. */
export async function readNextSort<Value extends { sort: number }>(
  collection: CollectionReference<Value>,
): Promise<number> {
  const [last] = listData(await collection.orderBy('sort', 'desc').limit(1).get());
  return last === undefined ? 0 : last.sort + 1;
}
