import { rmSync } from 'node:fs';
import { bundleFunctions } from '@chairday/backend/scripts/bundle-functions';
import { LOOPBACK_HOST, type LocalEnvironment } from '../environments';
import { clearProjectIds } from '../indexes/project-registry';
import { startInbox } from '../inbox/start-inbox';
import { DATA_DIRECTORY } from '../paths';
import { addServer, exitWithError } from '../scripts/run-script';
import { getFunctionsDirectory, startEmulators } from './emulators';
import { rebuildFunctions, watchFunctions } from './functions-watcher';
import { startMetro } from './metro';
import { assertEmulatorPrerequisites, assertPortIsFree } from './prerequisites';

interface LocalServerOptions {
  environment: LocalEnvironment;
  includesMetro: boolean;
  /** False bundles the functions and leaves their port to the caller. The default is true. */
  includesFunctions?: boolean;
  /** This machine's address on the local network. Without it, every server binds to loopback. */
  lanHost?: string;
}

async function prepareFunctions(environment: LocalEnvironment): Promise<void> {
  const functionsDirectory = getFunctionsDirectory(environment);
  if (environment.name === 'test') {
    rmSync(functionsDirectory, { recursive: true, force: true });
    await bundleFunctions(functionsDirectory);
  } else {
    addServer(watchFunctions(functionsDirectory));
    await rebuildFunctions(functionsDirectory);
  }
}

/** Starts the emulators, the inbox and optionally Metro. They stop when the script exits. */
export async function startLocalServers(options: LocalServerOptions): Promise<void> {
  const { environment, includesMetro, includesFunctions = true, lanHost } = options;
  const bindHost = lanHost === undefined ? LOOPBACK_HOST : '0.0.0.0';
  assertEmulatorPrerequisites();
  for (const [serverName, port] of Object.entries(environment.ports)) {
    await assertPortIsFree(serverName, bindHost, port);
  }

  clearProjectIds(environment);
  await prepareFunctions(environment);
  addServer(await startInbox({ host: bindHost, httpPort: environment.ports.inbox, smtpPort: environment.ports.smtp }));
  const childServers = [
    startEmulators({
      environment,
      bindHost,
      includesFunctions,
      publicHost: lanHost ?? LOOPBACK_HOST,
      dataDirectory: environment.name === 'development' ? DATA_DIRECTORY : undefined,
      onCrash: exitWithError,
    }),
  ];
  if (includesMetro) {
    childServers.push(startMetro({ environment, lanHost, onCrash: exitWithError }));
  }
  childServers.forEach(addServer);
  await Promise.all(childServers.map((server) => server.ready));
}
