export const CLIENT_COUNT = 10;

/** Runs `task` for each of `items`, in order, with at most `CLIENT_COUNT` running at once. */
export async function runConcurrently<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<unknown>,
): Promise<void> {
  const queue = items.values();
  const runners = Array.from({ length: CLIENT_COUNT }, async () => {
    for (const item of queue) await task(item);
  });
  await Promise.all(runners);
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
