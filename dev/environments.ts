import { FUNCTIONS_REGION } from '@chairday/domain';

export const LOOPBACK_HOST = '127.0.0.1';

/** The Auth emulator accepts any key. */
export const EMULATOR_API_KEY = 'emulator-api-key';

/** One set of local servers. The two sets share no port, so tests can run beside `npm run dev`. */
export interface LocalEnvironment {
  name: 'development' | 'test';
  projectId: string;
  ports: { auth: number; firestore: number; functions: number; inbox: number; smtp: number; metro: number };
}

export const DEVELOPMENT_ENVIRONMENT: LocalEnvironment = {
  name: 'development',
  projectId: 'demo-chairday',
  ports: { auth: 9099, firestore: 8080, functions: 5001, inbox: 8025, smtp: 2525, metro: 8081 },
};

export const TEST_ENVIRONMENT: LocalEnvironment = {
  name: 'test',
  projectId: 'demo-chairday-test',
  ports: { auth: 19099, firestore: 18080, functions: 15001, inbox: 18025, smtp: 12525, metro: 18081 },
};

/** With `CHAIRDAY_ATTACH=1`, tests and screenshots use a running `npm run dev` and start no servers. */
export function isAttached(): boolean {
  return process.env.CHAIRDAY_ATTACH === '1';
}

export function getTestEnvironment(): LocalEnvironment {
  return isAttached() ? DEVELOPMENT_ENVIRONMENT : TEST_ENVIRONMENT;
}

export function getServerUrl(
  environment: LocalEnvironment,
  server: keyof LocalEnvironment['ports'],
  host = LOOPBACK_HOST,
): string {
  return `http://${host}:${environment.ports[server]}`;
}

export function getFunctionUrl(environment: LocalEnvironment, functionName: string, host = LOOPBACK_HOST): string {
  return `${getServerUrl(environment, 'functions', host)}/${environment.projectId}/${FUNCTIONS_REGION}/${functionName}`;
}
