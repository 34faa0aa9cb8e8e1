import { FUNCTIONS_REGION } from '@chairday/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClient } from './firebase-client';

export function createReleaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
