import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

type Falsy = false | null | undefined;

/** Polls `readValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil<Value>(
  readValue: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = 45_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await readValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`The condition was not met within ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
