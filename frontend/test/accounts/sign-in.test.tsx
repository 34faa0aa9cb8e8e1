import { MINUTE_MS } from '@chairday/domain';
import { screen } from '@testing-library/react-native';
import {
  createLiveTestShop,
  createTestEmail,
  createTestUser,
  getLiveProject,
  renderApp,
  signInWithPassword,
  waitForSignInCode,
  waitUntil,
  type RenderedApp,
  type TestUser,
} from '../support';
import { hasOfflineCopy } from './stored-copy';

async function submitPassword(app: RenderedApp, { email, password }: TestUser): Promise<void> {
  await app.press('button', 'Use a password');
  await app.type('E-mail', email);
  await app.type('Password', password);
  await app.press('button', 'Sign in');
}

test('a password sign-in leads to the shop picker, and a restart opens the picked shop', async () => {
  const { owner } = await createLiveTestShop();
  const app = await renderApp();
  await submitPassword(app, owner);
  await app.press('button', /Test Barbers/);
  await screen.findByRole('tab', { name: 'Dashboard' });

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('a cold start opens the shop before the sign-in service answers', async () => {
  const app = await renderApp({ testShop: await createLiveTestShop() });
  await waitUntil(hasOfflineCopy);
  const sendRequest = globalThis.fetch;
  const heldRequests: (() => void)[] = [];
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (...request) => new Promise((resolve) => heldRequests.push(() => resolve(sendRequest(...request)))),
    );

  try {
    await app.restart();

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
    expect(app.services.firebase.auth.currentUser).toBeNull();
  } finally {
    fetchSpy.mockRestore();
    for (const releaseRequest of heldRequests) releaseRequest();
  }
});

test('the password of an unverified account reads as a wrong one', async () => {
  const user = await createTestUser(getLiveProject(), { emailVerified: false });
  const app = await renderApp();

  await submitPassword(app, user);

  expect(await screen.findByText(/That e-mail and password do not match/)).toBeOnTheScreen();
});

test('a request without a reply times out, and Retry sends the code', async () => {
  const app = await renderApp({ beforeLaunch: (network) => network.functions.setMode('drop') });
  await app.type('E-mail', createTestEmail());
  await app.press('button', 'Send me a code');
  await screen.findByText('The server took too long to answer. Try again.', {}, { timeout: 40_000 });
  app.network.functions.setMode('open');

  await app.press('button', 'Retry');

  expect(await screen.findByRole('heading', { name: 'Check your e-mail' })).toBeOnTheScreen();
});

test('a new password needs an e-mailed code when the sign-in is not fresh', async () => {
  const testShop = await createLiveTestShop();
  const { email } = testShop.owner;
  const app = await renderApp({ testShop });
  await app.press('tab', 'Shop');
  await app.press('button', /Account/);
  await app.press('button', /Set a password/);
  await app.type('New password', 'another-password');
  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 5 * MINUTE_MS);

  await app.press('button', 'Save password');
  await screen.findByRole('heading', { name: 'Confirm it is you' });
  clock.mockRestore();
  await app.type('Sign-in code', await waitForSignInCode(email));

  await screen.findByText('Password saved');
  await expect(signInWithPassword({ email, password: 'another-password' })).resolves.toHaveProperty('idToken');
});

test('signing out while offline erases the offline copy', async () => {
  const app = await renderApp({ testShop: await createLiveTestShop() });
  await app.press('tab', 'Shop');
  await app.press('button', /Account/);
  await waitUntil(hasOfflineCopy);
  app.network.setOffline(true);

  await app.press('button', /Sign out/);
  await app.press('button', /^Sign out$/);

  await screen.findByRole('button', { name: 'Send me a code' });
  await waitUntil(async () => !(await hasOfflineCopy()));
});
