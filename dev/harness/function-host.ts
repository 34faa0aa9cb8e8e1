import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { getServerUrl, LOOPBACK_HOST, type LocalEnvironment } from '../environments';
import type { RunningServer } from '../servers/child-server';
import { getFunctionsDirectory } from '../servers/emulators';
import { getFunctionSettings } from '../servers/function-settings';

const readyMessageSchema = z.object({ port: z.number(), loadDurationMs: z.number() });

export interface FunctionHost extends RunningServer {
  /** The environment with this host's port as its functions port. */
  environment: LocalEnvironment;
  loadDurationMs: number;
  /** Everything that the functions have logged so far. */
  logLines: string[];
  /** Runs a trigger or a scheduled function, and resolves when it returns. */
  sendEvent: (functionName: string, event?: object) => Promise<void>;
}

/**
 * Serves the bundled functions from one process, as one Cloud Functions instance serves concurrent requests.
 * The Functions emulator starts a process for each concurrent call, which would dominate every measurement.
 * No trigger fires unless `sendEvent` is called. A functions port of 0 selects a free one.
 */
export async function startFunctionHost(
  environment: LocalEnvironment,
  settings: Record<string, string> = {},
): Promise<FunctionHost> {
  const { projectId, ports } = environment;
  const { parameters, secrets } = getFunctionSettings(environment);
  const bundlePath = path.join(getFunctionsDirectory(environment), 'index.js');
  const child = fork(path.join(__dirname, 'serve-functions.mjs'), [bundlePath, String(ports.functions)], {
    execArgv: [],
    silent: true,
    env: {
      ...process.env,
      GCLOUD_PROJECT: projectId,
      FIREBASE_CONFIG: JSON.stringify({ projectId }),
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
      METADATA_SERVER_DETECTION: 'none',
      ...parameters,
      ...secrets,
      ...settings,
    },
  });
  const logLines: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    if (stream) createInterface(stream).on('line', (line) => logLines.push(line));
  }

  const closed = once(child, 'close');
  const messages: unknown[] = await Promise.race([once(child, 'message'), closed]);
  const ready = readyMessageSchema.safeParse(messages[0]).data;
  if (!ready) throw new Error(`The function host exited:\n${logLines.join('\n')}`);
  const hostEnvironment = { ...environment, ports: { ...ports, functions: ready.port } };

  return {
    environment: hostEnvironment,
    loadDurationMs: ready.loadDurationMs,
    logLines,
    sendEvent: async (functionName, event = {}) => {
      const response = await fetch(`${getServerUrl(hostEnvironment, 'functions')}/events/${functionName}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', connection: 'close' },
        body: JSON.stringify(event),
      });
      if (!response.ok) throw new Error(`${functionName} answered ${response.status}: ${await response.text()}`);
    },
    stop: async () => {
      child.kill();
      await closed;
    },
  };
}
