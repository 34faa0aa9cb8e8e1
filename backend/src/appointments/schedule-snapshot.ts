import {
  getDatesInterval,
  type Absence,
  type Appointment,
  type Interval,
  type TimeBlock,
  type Worker,
} from '@chairday/domain';
import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection, listData, readRequiredDocuments, type ShopScope } from '../platform/firestore';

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
