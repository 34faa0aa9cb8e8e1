import { MINUTE_MS } from '@chairday/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import type { Dependencies, ShopContext } from '../platform/dependencies';
import { createConverter, getShopsCollection, hasGrpcCode, listData, type ShopScope } from '../platform/firestore';
import { deliverMessage } from './deliver-message';
import { getEntryCollection, type OutboxEntry } from './outbox';
import { resolveEntry } from './resolve-entry';

export const MAX_RUN_DURATION_MS = 4 * MINUTE_MS;
const LOCK_DURATION_MS = MAX_RUN_DURATION_MS + MINUTE_MS;
const POLL_INTERVAL_MS = 1000;
const MAX_ENTRY_COUNT = 20;

const lockConverter = createConverter(z.object({ expires_at: z.number() }));

/** Null when the shop was deleted. */
export async function readShopContext(dependencies: Dependencies, shopId: string): Promise<ShopContext | null> {
  const shop = (await getShopsCollection(dependencies.db).doc(shopId).get()).data();
  return shop ? { ...dependencies, shop } : null;
}

/** A failure of one message does not stop the others. Its lease expires, and the scheduled job repeats it. */
export async function deliverMessages(context: ShopContext, messageIds: readonly string[]): Promise<void> {
  const deliveries = messageIds.map((messageId) =>
    deliverMessage(context, messageId).catch((error: unknown) =>
      logError(`Message ${messageId} of shop ${context.shop.id} was interrupted`, error),
    ),
  );
  await Promise.all(deliveries);
}

/** Resolves the due entries in order, since an earlier one sets the notified state that a later one compares with. */
export async function deliverDueEntries(context: ShopContext): Promise<void> {
  const dueEntries = getEntryCollection(context).where('deliver_at', '<=', new Date(context.now));
  const messageIds: string[] = [];
  for (const entry of listData(await dueEntries.orderBy('deliver_at').limit(MAX_ENTRY_COUNT).get())) {
    messageIds.push(...(await resolveEntry(context, entry)));
  }
  await deliverMessages(context, messageIds);
}

async function findNextEntry(scope: ShopScope): Promise<OutboxEntry | undefined> {
  return listData(await getEntryCollection(scope).orderBy('deliver_at').limit(1).get())[0];
}

/** Runs `task` unless another invocation holds the shop's lock, and returns whether it ran. */
async function runWithLock({ db, now }: Dependencies, shopId: string, task: () => Promise<void>): Promise<boolean> {
  const lock = db.doc(`shops/${shopId}/locks/outbox`).withConverter(lockConverter);
  const stored = (await lock.get()).data();
  if (stored && stored.expires_at > now) return false;
  // Not a transaction: concurrent ones would wait for each other, which is what the lock is meant to avoid.
  const fields = { expires_at: now + LOCK_DURATION_MS };
  try {
    await (stored ? lock.set(fields) : lock.create(fields));
  } catch (error) {
    if (hasGrpcCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
  await task().finally(() => lock.delete());
  return true;
}

async function drainOutbox(getDependencies: () => Dependencies, scope: ShopScope, deadline: number): Promise<void> {
  for (let entry = await findNextEntry(scope); entry; entry = await findNextEntry(scope)) {
    const dependencies = getDependencies();
    if (dependencies.now > deadline) return;
    if (entry.deliver_at > dependencies.now) {
      await sleep(Math.min(entry.deliver_at - dependencies.now, POLL_INTERVAL_MS));
      continue;
    }
    const context = await readShopContext(dependencies, scope.shop.id);
    if (context) await deliverDueEntries(context);
    else await getEntryCollection(scope).doc(entry.id).delete();
  }
}

/**
 * The trigger's handler. One invocation per shop waits for undo windows and delivers, and the others return at once.
 * The lock only limits the number of waiting invocations: transactions and leases prevent duplicates.
 */
export async function dispatchOutbox(getDependencies: () => Dependencies, shopId: string): Promise<void> {
  const { db, now } = getDependencies();
  const scope = { db, shop: { id: shopId } };
  const deadline = now + MAX_RUN_DURATION_MS;
  // The check repeats after the release, for an entry whose own invocation found the lock still held.
  while (getDependencies().now <= deadline && (await findNextEntry(scope))) {
    if (!(await runWithLock(getDependencies(), shopId, () => drainOutbox(getDependencies, scope, deadline)))) return;
  }
}
