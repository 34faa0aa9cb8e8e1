import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST, type LocalEnvironment } from '../environments';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { startChildServer, type ChildServer } from './child-server';
import { getFunctionSettings } from './function-settings';

const PROBLEM_PATTERN = /^(⚠|!|>|Error)/;
const EXPECTED_WARNING_PATTERN =
  /not currently authenticated|"node" version|outdated version|pubsub emulator|MOTD|Java version|"callable-request-verification"|Received SIGINT|upon receiving signal|eventarc unable|tasks unable|unable to start on port|Env variable override|Emulator UI is not starting/;

interface EmulatorOptions {
  environment: LocalEnvironment;
  bindHost: string;
  publicHost: string;
  includesFunctions: boolean;
  /** Data is imported from and exported to this directory. Without it, the emulators start empty. */
  dataDirectory?: string;
  onCrash: (error: Error) => void;
}

/** Not under `.cache`: the emulator ignores changes below a directory whose name starts with a dot. */
export function getFunctionsDirectory(environment: LocalEnvironment): string {
  return path.join(ROOT_DIRECTORY, 'dev/dist', environment.name);
}

function writeDotenvFile(filePath: string, values: Record<string, string>): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}="${value}"\n`);
  writeFileSync(filePath, lines.join(''));
}

/** The CLI takes hosts and ports only from a config file, which must lie above every path that it names. */
function writeEmulatorConfig({ environment, bindHost }: EmulatorOptions): string {
  const { ports } = environment;
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${environment.name}.local.json`);
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: path.relative(ROOT_DIRECTORY, getFunctionsDirectory(environment)) },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST },
      ui: { enabled: false },
      // Handler tests use further project ids, in which no trigger fires.
      singleProjectMode: false,
    },
  };
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

function getDataArguments(dataDirectory: string | undefined): string[] {
  if (dataDirectory === undefined) return [];
  const hasExport = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'));
  return [...(hasExport ? ['--import', dataDirectory] : []), '--export-on-exit', dataDirectory];
}

export function startEmulators(options: EmulatorOptions): ChildServer {
  const { environment } = options;
  const functionsDirectory = getFunctionsDirectory(environment);
  const { parameters, secrets } = getFunctionSettings(environment, options.publicHost);
  const logDirectory = path.join(CACHE_DIRECTORY, environment.name);
  for (const directory of [functionsDirectory, logDirectory]) mkdirSync(directory, { recursive: true });
  writeDotenvFile(path.join(functionsDirectory, '.env.local'), parameters);
  writeDotenvFile(path.join(functionsDirectory, '.secret.local'), secrets);

  return startChildServer({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      ...['--only', options.includesFunctions ? 'auth,firestore,functions' : 'auth,firestore'],
      ...['--project', environment.projectId],
      ...['--config', writeEmulatorConfig(options)],
      ...getDataArguments(options.dataDirectory),
    ],
    workingDirectory: logDirectory,
    environmentVariables: {
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    readyPattern: /All emulators ready/,
    onOutputLine: (line) => {
      if (PROBLEM_PATTERN.test(line) && !EXPECTED_WARNING_PATTERN.test(line)) console.log(line);
    },
    onCrash: options.onCrash,
  });
}
