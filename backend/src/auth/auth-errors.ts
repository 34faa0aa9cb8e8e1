import { FirebaseAuthError } from 'firebase-admin/auth';

export function hasAuthCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

/** A rejection handler that resolves to null for an account that does not exist. */
export function ignoreMissingUser(error: unknown): null {
  if (hasAuthCode(error, 'auth/user-not-found')) return null;
  throw error;
}
