import { appendFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { LocalEnvironment } from '../environments';
import { CACHE_DIRECTORY } from '../paths';

// The emulator reports index usage per project and cannot list its projects, so tests record the ones they use.
function getRegistryPath(environment: LocalEnvironment): string {
  return path.join(CACHE_DIRECTORY, environment.name, 'project-ids.txt');
}

export function recordProjectId(environment: LocalEnvironment, projectId: string): void {
  appendFileSync(getRegistryPath(environment), `${projectId}\n`);
}

export function listProjectIds(environment: LocalEnvironment): string[] {
  const registryPath = getRegistryPath(environment);
  const recordedIds = existsSync(registryPath) ? readFileSync(registryPath, 'utf8').trim().split('\n') : [];
  return [...new Set([environment.projectId, ...recordedIds])];
}

export function clearProjectIds(environment: LocalEnvironment): void {
  rmSync(getRegistryPath(environment), { force: true });
}
