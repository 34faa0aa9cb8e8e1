import path from 'node:path';
import type { LocalEnvironment } from '../environments';
import { ROOT_DIRECTORY } from '../paths';
import { startChildServer, type ChildServer } from './child-server';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers or opening a debugger window. */
export const EXPO_ENVIRONMENT_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface MetroOptions {
  environment: LocalEnvironment;
  isLanEnabled: boolean;
  onCrash: (error: Error) => void;
}

export function startMetro({ environment, isLanEnabled, onCrash }: MetroOptions): ChildServer {
  return startChildServer({
    name: 'Metro',
    command: process.execPath,
    args: [
      // `--localhost` binds the first address of "localhost", and the other servers are on 127.0.0.1.
      '--dns-result-order=ipv4first',
      EXPO_CLI_PATH,
      'start',
      isLanEnabled ? '--lan' : '--localhost',
      ...['--port', String(environment.ports.metro)],
    ],
    workingDirectory: path.join(ROOT_DIRECTORY, 'dev'),
    environmentVariables: { ...EXPO_ENVIRONMENT_VARIABLES, EXPO_PUBLIC_LOCAL_ENVIRONMENT: environment.name },
    readyPattern: /Waiting on/,
    onOutputLine: (line) => {
      if (environment.name === 'development') console.log(line);
    },
    onCrash,
  });
}
