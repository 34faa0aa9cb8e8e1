import * as z from 'zod';

/** The maximum length of a time block or an absence. */
export const MAX_TIME_OFF_DAYS = 366;

export const timeBlockSchema = z.object({
  id: z.string(),
  /** Null blocks all workers. */
  worker_id: z.string().nullable(),
  start: z.number(),
  end: z.number(),
  reason: z.string(),
});
export type TimeBlock = z.output<typeof timeBlockSchema>;

export function isBlockForWorker(block: Pick<TimeBlock, 'worker_id'>, workerId: string): boolean {
  return block.worker_id === null || block.worker_id === workerId;
}
