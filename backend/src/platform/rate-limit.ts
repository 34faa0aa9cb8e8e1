import { Refusal } from '@chairday/domain';
import { createHash } from 'node:crypto';
import * as z from 'zod';
import type { Dependencies } from './dependencies';
import { createConverter } from './firestore';
import { runOptimisticTransaction, writeIfUnchanged } from './optimistic-transaction';

const counterSchema = z.object({ count: z.number(), expires_at: z.number() });

export interface RateLimit {
  /** Names the limit and its subject, such as `request-code:ana@example.com`. Only its hash is stored. */
  key: string;
  maxCount: number;
  windowMs: number;
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Counts one use of every limit in `limits`, or counts none and throws `rate_limited`. */
export async function consumeRateLimits({ db, now }: Dependencies, limits: readonly RateLimit[]): Promise<void> {
  const counters = db.collection('rate_limits').withConverter(createConverter(counterSchema));
  await runOptimisticTransaction(db, async (transaction) => {
    const storedLimits = await Promise.all(
      limits.map(async (limit) => ({ ...limit, snapshot: await counters.doc(hashText(limit.key)).get() })),
    );
    for (const { maxCount, windowMs, snapshot } of storedLimits) {
      const stored = snapshot.data();
      const { count, expires_at } =
        stored && stored.expires_at > now ? stored : { count: 0, expires_at: now + windowMs };
      if (count >= maxCount) {
        throw new Refusal('rate_limited', `More than ${maxCount} requests in ${windowMs} ms`, { retry_at: expires_at });
      }
      writeIfUnchanged(transaction, snapshot, { count: count + 1, expires_at });
    }
  });
}
