import { collectionGroup, getDocs, query, updateDoc, where } from 'firebase/firestore/lite';
import type { FirebaseClient } from './firebase-client';
import { awaitRequest } from './request-errors';

const STORE_TIMEOUT_MS = 10_000;
const CLEAR_TIMEOUT_MS = 4000;

async function writePushTokens(firebase: FirebaseClient, userId: string, token: string | null): Promise<void> {
  const members = await getDocs(
    query(collectionGroup(firebase.liteFirestore, 'members'), where('user_id', '==', userId)),
  );
  const outdated = members.docs.filter((member) => member.get('push_token') !== token);
  await Promise.all(outdated.map((member) => updateDoc(member.ref, { push_token: token })));
}

/** Stores `token` in each of the user's memberships, so that every shop's alerts reach this phone. */
export function storePushTokens(firebase: FirebaseClient, userId: string, token: string): Promise<void> {
  return awaitRequest(writePushTokens(firebase, userId, token), STORE_TIMEOUT_MS);
}

/** Call it before `signOut`. It never rejects, so signing out also works offline. */
export function clearPushTokens(firebase: FirebaseClient, userId: string): Promise<void> {
  return awaitRequest(writePushTokens(firebase, userId, null), CLEAR_TIMEOUT_MS).catch(() => undefined);
}
