import {
  ACTIVE_STATUSES,
  LIMITS,
  Refusal,
  type RequestOf,
  type saveWorkerOperation,
  type setWorkerActiveOperation,
  type setWorkingHoursOperation,
  type Worker,
} from '@chairday/domain';
import { Timestamp, type Query, type Transaction } from 'firebase-admin/firestore';
import { assertOwnMedia, removeMedia } from '../media/attachments';
import type { MemberContext, ShopContext } from '../platform/dependencies';
import { getRequiredData, getShopCollection, readRequiredDocuments, type ShopScope } from '../platform/firestore';
import { assertWithinLimit, readNextSort } from '../platform/ordered-collection';

export function queryActiveWorkers(scope: ShopScope): Query<Worker> {
  return getShopCollection(scope, 'workers').where('active', '==', true);
}

/** A worker keeps its archived services, so that appointments for them can still be moved. */
async function resolveServiceIds(
  transaction: Transaction,
  scope: ShopScope,
  requestedIds: readonly string[],
  storedIds: readonly string[],
): Promise<string[]> {
  const serviceIds = [...new Set([...requestedIds, ...storedIds])];
  const services = await readRequiredDocuments(transaction, getShopCollection(scope, 'services'), serviceIds);
  return services.filter((service) => service.archived || requestedIds.includes(service.id)).map(({ id }) => id);
}

export async function handleSaveWorker(
  context: MemberContext,
  request: RequestOf<typeof saveWorkerOperation>,
): Promise<Worker> {
  const workers = getShopCollection(context, 'workers');
  const reference = workers.doc(request.id);

  const { saved, previousPhotoUrl } = await context.db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored === undefined) await assertWithinLimit(queryActiveWorkers(context), LIMITS.workersPerShop);
    if (request.photo_url !== null && request.photo_url !== stored?.photo_url) {
      assertOwnMedia(context, request.photo_url);
    }
    const worker = {
      ...request,
      active: stored?.active ?? true,
      sort: stored?.sort ?? (await readNextSort(workers)),
      service_ids: await resolveServiceIds(transaction, context, request.service_ids, stored?.service_ids ?? []),
    };
    transaction.set(reference, worker);
    return { saved: worker, previousPhotoUrl: stored?.photo_url ?? null };
  });

  if (previousPhotoUrl !== null && previousPhotoUrl !== saved.photo_url) await removeMedia(context, [previousPhotoUrl]);
  return saved;
}

/** The query is part of the transaction, so a concurrent booking either appears in it or finds the worker inactive. */
async function assertNoUpcomingAppointments(
  transaction: Transaction,
  context: ShopContext,
  workerId: string,
): Promise<void> {
  const upcoming = await transaction.get(
    getShopCollection(context, 'appointments')
      .where('worker_id', '==', workerId)
      .where('status', 'in', ACTIVE_STATUSES)
      .where('start', '>', Timestamp.fromMillis(context.now))
      .limit(1),
  );
  if (!upcoming.empty) {
    throw new Refusal('worker_has_appointments', `Worker ${workerId} has a pending or confirmed future appointment`);
  }
}

export function handleSetWorkerActive(
  context: MemberContext,
  { id, active }: RequestOf<typeof setWorkerActiveOperation>,
): Promise<Worker> {
  const reference = getShopCollection(context, 'workers').doc(id);
  return context.db.runTransaction(async (transaction) => {
    const worker = getRequiredData(await transaction.get(reference));
    if (worker.active === active) return worker;
    if (active) await assertWithinLimit(queryActiveWorkers(context), LIMITS.workersPerShop);
    else await assertNoUpcomingAppointments(transaction, context, id);
    transaction.update(reference, { active });
    return { ...worker, active };
  });
}

export function handleSetWorkingHours(
  context: MemberContext,
  request: RequestOf<typeof setWorkingHoursOperation>,
): Promise<Worker[]> {
  const workers = getShopCollection(context, 'workers');
  const workerIds = request.workers.map((worker) => worker.id);
  return context.db.runTransaction(async (transaction) => {
    const stored = await readRequiredDocuments(transaction, workers, workerIds);
    const changed = stored.map((worker, index) => ({ ...worker, ...request.workers[index] }));
    for (const worker of changed) transaction.set(workers.doc(worker.id), worker);
    return changed;
  });
}
