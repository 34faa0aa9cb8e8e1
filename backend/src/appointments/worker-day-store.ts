// Slot documents use optimistic concurrency. With read locks, concurrent requests for one worker's day would abort
// each other, and each would wait for the SDK's backoff of about a second.
import { getWorkerDayId, summarizeWorkerDay, type Appointment, type WorkerDaySlots } from '@chairday/domain';
import { FieldPath, GrpcStatus, type Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { encodeFields, getShopCollection, hasGrpcCode } from '../platform/firestore';

export interface StoredWorkerDays {
  days: WorkerDaySlots[];
  /** By document id. A day without a document has none. */
  updateTimes: Map<string, Timestamp | undefined>;
}

/** Reads the slot document of each of `appointments`, without a lock. */
export async function readWorkerDays(
  context: ShopContext,
  appointments: readonly Appointment[],
): Promise<StoredWorkerDays> {
  const emptyDays = [...new Map(appointments.map((item) => [getWorkerDayId(item), item]))].map(
    ([id, { worker_id, date }]) => ({ id, worker_id, date, rows: [] }),
  );
  const collection = getShopCollection(context, 'worker_day_slots');
  const snapshots = await Promise.all(emptyDays.map((day) => collection.doc(day.id).get()));
  return {
    days: emptyDays.map((emptyDay, index) => snapshots[index]?.data() ?? emptyDay),
    updateTimes: new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.updateTime])),
  };
}

/** Writes `day` and its statistics. The whole transaction fails if the document has changed since `lastUpdateTime`. */
export function writeWorkerDay(
  transaction: Transaction,
  context: ShopContext,
  day: WorkerDaySlots,
  lastUpdateTime: Timestamp | undefined,
): void {
  const reference = getShopCollection(context, 'worker_day_slots').doc(day.id);
  if (lastUpdateTime === undefined) transaction.create(reference, day);
  else transaction.update(reference, encodeFields(day), { lastUpdateTime });

  const workers = { [day.worker_id]: summarizeWorkerDay(day.rows, context.shop.timezone) };
  // mergeFields replaces this worker's entry whole, without reading the entries of other workers.
  transaction.set(
    getShopCollection(context, 'daily_stats').doc(day.date),
    { date: day.date, workers },
    { mergeFields: ['date', new FieldPath('workers', day.worker_id)] },
  );
}

/** Whether a commit failed on the precondition of `writeWorkerDay`. */
export function isStaleWorkerDayError(error: unknown): boolean {
  return hasGrpcCode(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS);
}
