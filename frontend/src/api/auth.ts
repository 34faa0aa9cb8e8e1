import {
  deleteAccountOperation,
  MINUTE_MS,
  Refusal,
  requestCodeOperation,
  verifyCodeOperation,
  type RefusalReason,
} from '@chairday/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import { useEffect, useRef } from 'react';
import { showToast } from '../components/ui/toast-store';
import { i18next } from '../i18n';
import { useLanguage } from '../i18n/language-context';
import { useServices } from '../services/app-services';
import { setSessionUser, useSessionUser } from '../stores/session';
import { callOperation } from './call-operation';
import type { FirebaseClient } from './firebase-client';
import { clearPushTokens } from './push-token';
import { awaitRequest } from './request-errors';

const SIGN_IN_TIMEOUT_MS = 15_000;
/** Firebase accepts a password change for 5 minutes after a sign-in. */
const FRESH_SIGN_IN_MS = 4 * MINUTE_MS;

// A wrong password, an unknown address and a disabled account read the same.
const REASONS_BY_AUTH_CODE: Record<string, RefusalReason> = {
  'auth/invalid-credential': 'password_invalid',
  'auth/wrong-password': 'password_invalid',
  'auth/user-not-found': 'password_invalid',
  'auth/user-disabled': 'password_invalid',
  'auth/invalid-email': 'password_invalid',
  'auth/too-many-requests': 'rate_limited',
  'auth/requires-recent-login': 'code_required',
  'auth/user-token-expired': 'not_signed_in',
  'auth/weak-password': 'password_weak',
  'auth/password-does-not-meet-requirements': 'password_weak',
};

/** One timeout covers all the requests of `steps`. */
function awaitAuthSteps(steps: () => Promise<void>): Promise<void> {
  const result = steps().catch((error: unknown) => {
    const reason = error instanceof FirebaseError ? REASONS_BY_AUTH_CODE[error.code] : undefined;
    throw reason === undefined ? error : new Refusal(reason, 'Firebase Authentication refused the request');
  });
  return awaitRequest(result, SIGN_IN_TIMEOUT_MS);
}

function getCurrentUser({ auth }: FirebaseClient): User {
  if (auth.currentUser === null) throw new Refusal('not_signed_in', 'No user is signed in');
  return auth.currentUser;
}

/** Mirrors the signed-in Firebase user into the session store. An unverified account counts as signed out. */
export function useAuthSubscription(): void {
  const { auth } = useServices().firebase;
  useEffect(
    () =>
      onAuthStateChanged(auth, (user) =>
        setSessionUser(user?.emailVerified ? { id: user.uid, email: user.email ?? '' } : null),
      ),
    [auth],
  );
}

/** The variable is the e-mail address. */
export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { firebase } = useServices();
  const language = useLanguage();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (email: string) => callOperation(firebase, requestCodeOperation, { email, language }),
  });
}

/** Returns a function that signs in with a code. A code works once, so a retry reuses the token that it gave. */
function useCodeSignIn(): (email: string, code: string) => Promise<void> {
  const { firebase } = useServices();
  const verifiedRef = useRef<{ code: string; token: string }>(null);
  return async (email, code) => {
    if (verifiedRef.current?.code !== code) {
      verifiedRef.current = { code, ...(await callOperation(firebase, verifyCodeOperation, { email, code })) };
    }
    await signInWithCustomToken(firebase.auth, verifiedRef.current.token);
  };
}

/** The variable is the code. */
export function useCodeSignInMutation(email: string): UseMutationResult<void, Error, string> {
  const signInWithCode = useCodeSignIn();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (code: string) => awaitAuthSteps(() => signInWithCode(email, code)),
  });
}

export function usePasswordSignInMutation(): UseMutationResult<void, Error, { email: string; password: string }> {
  const { auth } = useServices().firebase;
  return useMutation({
    meta: { handledErrors: 'all' },
    gcTime: 0,
    mutationFn: ({ email, password }) =>
      awaitAuthSteps(async () => {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        if (user.emailVerified) return;
        await signOut(auth);
        throw new Refusal('password_invalid', 'The account has not verified its address with a code');
      }),
  });
}

/** Without a `code`, it rejects with `code_required` unless the user has just signed in. */
export function useSetPasswordMutation(): UseMutationResult<void, Error, { password: string; code: string | null }> {
  const { firebase } = useServices();
  const signInWithCode = useCodeSignIn();
  return useMutation({
    meta: { handledErrors: 'all' },
    gcTime: 0,
    mutationFn: ({ password, code }) =>
      awaitAuthSteps(async () => {
        if (code === null) {
          const { claims } = await getCurrentUser(firebase).getIdTokenResult();
          if (Date.now() - Number(claims.auth_time) * 1000 > FRESH_SIGN_IN_MS) {
            throw new Refusal('code_required', `The sign-in is older than ${FRESH_SIGN_IN_MS} ms`);
          }
        } else {
          await signInWithCode(getCurrentUser(firebase).email ?? '', code);
        }
        await updatePassword(getCurrentUser(firebase), password);
      }),
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { firebase } = useServices();
  const userId = useSessionUser().id;
  return useMutation({
    mutationFn: async () => {
      await clearPushTokens(firebase, userId);
      await signOut(firebase.auth);
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { firebase } = useServices();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: async () => {
      await callOperation(firebase, deleteAccountOperation, {});
      await signOut(firebase.auth);
    },
    onSuccess: () => showToast({ message: i18next.t('account.deleteAccount.done') }),
  });
}
