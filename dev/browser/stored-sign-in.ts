import { createTestId, type TestUser } from '@chairday/backend/test/support';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { EMULATOR_API_KEY, getServerUrl, getTestEnvironment } from '../environments';

/** The localStorage entry that Firebase Auth keeps for a signed-in user, so a page starts without the sign-in form. */
export async function createStoredSignIn({ email, password }: TestUser): Promise<{ name: string; value: string }> {
  const app = initializeApp({ apiKey: EMULATOR_API_KEY }, createTestId());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, getServerUrl(getTestEnvironment(), 'auth'), { disableWarnings: true });
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const value = JSON.stringify(user);
  await deleteApp(app);
  return { name: `firebase:authUser:${EMULATOR_API_KEY}:[DEFAULT]`, value };
}
