import { getWorkerDayId, summarizeWorkerDay, type Appointment, type WorkerDaySlots } from '@chairday/domain';
import { FieldPath, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection } from '../platform/firestore';
import { writeIfUnchanged } from '../platform/optimistic-transaction';

interface StoredWorkerDay {
  snapshot: DocumentSnapshot<WorkerDaySlots>;
  /** Without rows when the document does not exist. */
  day: WorkerDaySlots;
}

/** Reads the slot document of each of `appointments`, without a lock. */
export function readWorkerDays(context: ShopContext, appointments: readonly Appointment[]): Promise<StoredWorkerDay[]> {
  const appointmentsByDayId = new Map(appointments.map((appointment) => [getWorkerDayId(appointment), appointment]));
  const storedDays = [...appointmentsByDayId].map(async ([id, { worker_id, date }]) => {
    const snapshot = await getShopCollection(context, 'worker_day_slots').doc(id).get();
    return { snapshot, day: snapshot.data() ?? { id, worker_id, date, rows: [] } };
  });
  return Promise.all(storedDays);
}

/** Writes `days` and their statistics. The commit fails if another request has changed one of `storedDays`. */
export function writeWorkerDays(
  transaction: Transaction,
  context: ShopContext,
  storedDays: StoredWorkerDay[],
  days: WorkerDaySlots[],
): void {
  for (const { snapshot, day: storedDay } of storedDays) {
    const day = days.find(({ id }) => id === storedDay.id) ?? storedDay;
    const workers = { [day.worker_id]: summarizeWorkerDay(day.rows, context.shop.timezone) };
    writeIfUnchanged(transaction, snapshot, day);
    // mergeFields replaces this worker's entry whole, without reading the entries of other workers.
    transaction.set(
      getShopCollection(context, 'daily_stats').doc(day.date),
      { date: day.date, workers },
      { mergeFields: ['date', new FieldPath('workers', day.worker_id)] },
    );
  }
}
