import { createTestEmail, waitForSignInCode } from '@chairday/backend/test/support';
import { openApp, type AppPage } from '../browser/open-app';

/** Each callable of the journey may start cold. */
const STEP_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 240_000;

async function signInWithCode(email: string): Promise<AppPage> {
  const app = await openApp();
  app.page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await app.type('E-mail', email);
  await app.press('button', 'Send me a code');
  await app.find('heading', 'Check your e-mail').waitFor();
  await app.type('Sign-in code', await waitForSignInCode(email));
  return app;
}

async function createShop(app: AppPage): Promise<void> {
  await app.type('Shop name', 'Corner Cuts');
  await app.press('button', 'Create shop');
}

async function addService(app: AppPage): Promise<void> {
  await app.press('button', 'Add your services');
  await app.press('button', 'Add service');
  await app.type(/^Name$/, 'Haircut');
  await app.type('Price', '25');
  await app.press('button', /^Save$/);
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.press('button', /^Back$/);
}

async function addWorker(app: AppPage): Promise<void> {
  await app.press('button', 'Add your team');
  await app.type(/^Name$/, 'Sam');
  await app.press('button', /^Save$/);
  await app.page.getByText('2 of 3 done').waitFor();
}

/** Selects a Tuesday in the middle of the next month, which is open and in the future whenever the test runs. */
async function selectFutureTuesday(app: AppPage): Promise<void> {
  await app.press('button', 'Next month');
  const calendar = app.page.getByRole('dialog').filter({ hasText: 'Pick a date' });
  await calendar
    .getByRole('button', { name: /^Tuesday/ })
    .nth(2)
    .click();
  await calendar.waitFor({ state: 'hidden' });
}

async function bookGuest(app: AppPage): Promise<void> {
  await app.press('button', 'Take your first appointment');
  await app.press('button', 'New guest');
  await app.type(/^Name$/, 'Ana Diaz');
  await app.type('Phone', '+49 151 00000142');
  await app.press('button', 'Continue');
  await app.press('button', /^Calendar$/);
  await selectFutureTuesday(app);
  await app.press('button', /^10:00$/);
  await app.press('button', /^Book .*10:00/);
}

test(
  'a new user sets up a shop and books a guest, who appears on a second device without a reload',
  async () => {
    const email = createTestEmail();
    const app = await signInWithCode(email);
    await createShop(app);
    await addService(app);
    await addWorker(app);
    const secondApp = await signInWithCode(email);
    await secondApp.press('button', 'Corner Cuts');
    await secondApp.press('tab', 'Schedule');
    await secondApp.press('button', 'pick a date');
    await selectFutureTuesday(secondApp);
    await secondApp.page.getByText('Nothing booked yet').waitFor();

    await bookGuest(app);

    await secondApp.find('button', /^Ana Diaz, 10:00\W+10:30, Haircut, Sam, Confirmed/).waitFor();
    expect([...app.consoleErrors, ...secondApp.consoleErrors]).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
