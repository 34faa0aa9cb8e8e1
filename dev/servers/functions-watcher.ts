import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { bundleFunctions } from '@chairday/backend/scripts/bundle-functions';
import { watch } from 'chokidar';
import { ROOT_DIRECTORY } from '../paths';
import type { RunningServer } from './child-server';

const DEBOUNCE_MS = 300;

/** Each reload restarts every function's process, so frequent saves can be batched with this setting. */
const MIN_RELOAD_INTERVAL_MS = Number(process.env.CHAIRDAY_RELOAD_INTERVAL_MS ?? 0);

function logWithTime(message: string): void {
  console.log(`${new Date().toTimeString().slice(0, 8)} ${message}`);
}

/** Returns whether the bundle changed. A compile error is printed, and the previous bundle keeps running. */
export async function rebuildFunctions(outputDirectory: string): Promise<boolean> {
  try {
    const hasChanged = await bundleFunctions(outputDirectory);
    if (hasChanged) logWithTime('Functions rebuilt.');
    return hasChanged;
  } catch (error) {
    logWithTime(`Functions not rebuilt. ${error instanceof Error ? error.message : String(error)}`);
    return false;
  }
}

export function watchFunctions(outputDirectory: string): RunningServer {
  let isRebuildQueued = false;
  let queue = Promise.resolve();

  function queueRebuild(): void {
    if (isRebuildQueued) return;
    isRebuildQueued = true;
    queue = queue.then(async () => {
      await sleep(DEBOUNCE_MS);
      isRebuildQueued = false;
      if (await rebuildFunctions(outputDirectory)) await sleep(MIN_RELOAD_INTERVAL_MS);
    });
  }

  const sourceDirectories = ['backend/src', 'domain/src'].map((directory) => path.join(ROOT_DIRECTORY, directory));
  const watcher = watch(sourceDirectories, { ignoreInitial: true, ignored: /\.test\.tsx?$/ }).on('all', queueRebuild);
  return { stop: () => watcher.close() };
}
