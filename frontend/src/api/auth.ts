import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';
import { useServices } from '../services/app-services';
import { setSessionUser } from '../stores/session';

/** Mirrors the signed-in Firebase user into the session store. */
export function useAuthSubscription(): void {
  const { auth } = useServices().firebase;
  useEffect(
    () => onAuthStateChanged(auth, (user) => setSessionUser(user && { id: user.uid, email: user.email ?? '' })),
    [auth],
  );
}
