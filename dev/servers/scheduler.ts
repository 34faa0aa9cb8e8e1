import { sendDueMessages } from '@chairday/backend/src/notifications/send-due-messages';
import { connectToProject } from '@chairday/backend/test/support';
import type { LocalEnvironment } from '../environments';
import type { RunningServer } from './child-server';
import { getFunctionSettings } from './function-settings';

const INTERVAL_MS = 60_000;

/** Stands in for Cloud Scheduler: the Functions emulator runs no scheduled function, so no reminder would be sent. */
export function startScheduler(environment: LocalEnvironment, publicHost?: string): RunningServer {
  const project = connectToProject(environment.projectId, environment);
  const settings = { ...project.settings, ...getFunctionSettings(environment, publicHost).parameters };
  const timer = setInterval(() => {
    sendDueMessages(() => ({ ...project, settings, now: Date.now() })).catch((error: unknown) =>
      console.error(`sendDueMessages failed. ${String(error)}`),
    );
  }, INTERVAL_MS);
  return {
    stop: () => {
      clearInterval(timer);
      return Promise.resolve();
    },
  };
}
