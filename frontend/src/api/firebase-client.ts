import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  /** For listeners only. */
  firestore: Firestore;
  /** For one-shot reads: it does not share the listeners' stream, so it works while that is blocked. */
  liteFirestore: LiteFirestore;
  functions: Functions;
}
