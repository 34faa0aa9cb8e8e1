import { FUNCTIONS_REGION } from '@chairday/domain';
import type { FirebaseClient } from '@chairday/frontend/src/api/firebase-client';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { EMULATOR_API_KEY, getServerUrl, LOOPBACK_HOST, type LocalEnvironment } from './environments';

interface EmulatorClientOptions {
  environment: LocalEnvironment;
  persistence: Persistence;
  host?: string;
  /** Ports that replace the emulators' own, so that a test can put a proxy in between. */
  ports?: { listenStream?: number; reads?: number; functions?: number };
}

export function createEmulatorClient(options: EmulatorClientOptions): FirebaseClient {
  const { environment, persistence, host = LOOPBACK_HOST, ports = {} } = options;
  const app = initializeApp({ projectId: environment.projectId, apiKey: EMULATOR_API_KEY });

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getServerUrl(environment, 'auth', host), { disableWarnings: true });

  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.listenStream ?? environment.ports.firestore);

  const liteFirestore = lite.getFirestore(app);
  lite.connectFirestoreEmulator(liteFirestore, host, ports.reads ?? environment.ports.firestore);

  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, host, ports.functions ?? environment.ports.functions);

  return { app, auth, firestore, liteFirestore, functions };
}
