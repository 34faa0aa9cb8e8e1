import {
  getDatesInterval,
  getWorkerDayId,
  type Absence,
  type Appointment,
  type Interval,
  type TimeBlock,
  type Worker,
  type WorkerDaySlots,
} from '@chairday/domain';
import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import {
  getShopCollection,
  listData,
  readRequiredDocuments,
  readSnapshots,
  type ShopScope,
} from '../platform/firestore';

/** What the free slot rule needs besides the slot documents. */
export interface ScheduleRules {
  workers: Worker[];
  absences: Absence[];
  timeBlocks: TimeBlock[];
}

export function queryAbsences(scope: ShopScope, firstDate: string, lastDate: string): Query<Absence> {
  return getShopCollection(scope, 'absences').where('end_date', '>=', firstDate).where('start_date', '<=', lastDate);
}

export function queryTimeBlocks(scope: ShopScope, { start, end }: Interval): Query<TimeBlock> {
  return getShopCollection(scope, 'time_blocks')
    .where('end', '>', Timestamp.fromMillis(start))
    .where('start', '<', Timestamp.fromMillis(end));
}

/** Reads the slot document of each of `appointments`, which locks those days until the transaction ends. */
export async function readWorkerDays(
  transaction: Transaction,
  scope: ShopScope,
  appointments: readonly Appointment[],
): Promise<WorkerDaySlots[]> {
  const emptyDays = [...new Map(appointments.map((item) => [getWorkerDayId(item), item]))].map(
    ([id, { worker_id, date }]) => ({ id, worker_id, date, rows: [] }),
  );
  const dayIds = emptyDays.map((day) => day.id);
  const snapshots = await readSnapshots(transaction, getShopCollection(scope, 'worker_day_slots'), dayIds);
  return emptyDays.map((emptyDay, index) => snapshots[index]?.data() ?? emptyDay);
}

export async function readScheduleRules(
  transaction: Transaction,
  context: ShopContext,
  appointments: readonly Appointment[],
): Promise<ScheduleRules> {
  const dates = appointments.map((appointment) => appointment.date).sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) return { workers: [], absences: [], timeBlocks: [] };

  const workerIds = [...new Set(appointments.map((appointment) => appointment.worker_id))];
  const [workers, absences, timeBlocks] = await Promise.all([
    readRequiredDocuments(transaction, getShopCollection(context, 'workers'), workerIds),
    transaction.get(queryAbsences(context, firstDate, lastDate)),
    transaction.get(queryTimeBlocks(context, getDatesInterval(firstDate, lastDate, context.shop.timezone))),
  ]);
  return { workers, absences: listData(absences), timeBlocks: listData(timeBlocks) };
}
