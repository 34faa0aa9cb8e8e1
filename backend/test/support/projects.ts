import { randomUUID } from 'node:crypto';
import { getTestEnvironment, LOOPBACK_HOST } from '@chairday/dev/environments';
import { recordProjectId } from '@chairday/dev/indexes/project-registry';
import { getFunctionSettings } from '@chairday/dev/servers/function-settings';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../../src/platform/dependencies';
import { parseSettings } from '../../src/platform/settings';

/** An emulator project: what a handler depends on, without the clock. */
export type TestProject = Omit<Dependencies, 'now'>;

/** Jest loads this module once per test file, so each file has an empty project of its own. */
export const ISOLATED_PROJECT_ID = `demo-isolated-${randomUUID().slice(0, 8)}`;

export function connectToProject(projectId: string, environment = getTestEnvironment()): TestProject {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${environment.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${environment.ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const existingApp = getApps().find(({ name }) => name === projectId);
  if (!existingApp) recordProjectId(environment, projectId);
  const app = existingApp ?? initializeApp({ projectId }, projectId);
  const { parameters, secrets } = getFunctionSettings(environment);
  return { db: getFirestore(app), auth: getAuth(app), settings: parseSettings({ ...parameters, ...secrets }) };
}

/** For calling handlers in process. No function is deployed in this project, so no trigger fires. */
export function getIsolatedProject(): TestProject {
  return connectToProject(ISOLATED_PROJECT_ID);
}

/** The project of the emulated functions and the app. Triggers fire here. */
export function getLiveProject(): TestProject {
  return connectToProject(getTestEnvironment().projectId);
}
