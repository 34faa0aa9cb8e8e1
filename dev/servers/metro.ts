import path from 'node:path';
import { getFunctionUrl, type LocalEnvironment } from '../environments';
import { ROOT_DIRECTORY } from '../paths';
import { startChildServer, type ChildServer } from './child-server';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers or opening a debugger window. */
export const EXPO_ENVIRONMENT_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface MetroOptions {
  environment: LocalEnvironment;
  lanHost: string | undefined;
  onCrash: (error: Error) => void;
}

export function startMetro({ environment, lanHost, onCrash }: MetroOptions): ChildServer {
  return startChildServer({
    name: 'Metro',
    command: process.execPath,
    args: [
      // `--localhost` binds the first address of "localhost", and the other servers are on 127.0.0.1.
      '--dns-result-order=ipv4first',
      EXPO_CLI_PATH,
      'start',
      lanHost === undefined ? '--localhost' : '--lan',
      ...['--port', String(environment.ports.metro)],
    ],
    workingDirectory: path.join(ROOT_DIRECTORY, 'dev'),
    environmentVariables: {
      ...EXPO_ENVIRONMENT_VARIABLES,
      EXPO_PUBLIC_LOCAL_ENVIRONMENT: environment.name,
      EXPO_PUBLIC_PORTAL_URL: getFunctionUrl(environment, 'portal', lanHost),
    },
    readyPattern: /Waiting on/,
    onOutputLine: (line) => {
      if (environment.name === 'development') console.log(line);
    },
    onCrash,
  });
}
