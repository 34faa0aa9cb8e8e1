import {
  createHandlerContext,
  createLiveBookableShop,
  createTestAppointment,
  createTestCustomer,
  createTestEmail,
  createTestProduct,
  getShopInstant,
  waitForSignInCode,
} from '@chairday/backend/test/support';
import { findAccessibilityProblems } from '../browser/accessibility';
import { openApp, type AppPage } from '../browser/open-app';
import { seedStories } from '../demo-shop/seed-stories';

const TEST_TIMEOUT_MS = 240_000;

/** A button, the screens and sheets that open from what it opens, and the button that leaves. */
interface View {
  /** The menu to open first, when the button is in one. */
  menuName?: RegExp;
  buttonName: RegExp;
  exitName: 'Back' | 'Close';
  children: View[];
}

function defineScreen(buttonName: RegExp, ...children: View[]): View {
  return { buttonName, exitName: 'Back', children };
}

function defineSheet(buttonName: RegExp, ...children: View[]): View {
  return { buttonName, exitName: 'Close', children };
}

const VIEWS_BY_TAB: Record<string, View[]> = {
  Dashboard: [
    defineScreen(/^Notifications/),
    defineSheet(/^Walk-in$/),
    defineSheet(/^Book$/, defineSheet(/^New guest/)),
  ],
  Schedule: [
    defineSheet(/^Mia Keller, /, defineSheet(/^Edit$/), defineSheet(/see history/)),
    defineSheet(/pick a date/),
    defineSheet(/^Find an appointment/),
    defineSheet(/^Options for Marco/),
  ],
  Customers: [
    defineScreen(/^Jonas Weber/, defineScreen(/^Edit customer/)),
    { ...defineScreen(/^Import customers/), menuName: /^Import and export/ },
  ],
  Stats: [defineScreen(/^Payments/, defineSheet(/^Jonas Weber/)), defineScreen(/^Earnings/)],
  Shop: [
    defineSheet(/^Show QR code/),
    defineScreen(/^Team/, defineScreen(/^Marco/, defineSheet(/^Add an absence/), defineSheet(/^Monday/))),
    defineScreen(/^Catalog/, defineSheet(/^Classic cut/)),
    defineScreen(/^Opening hours/, defineSheet(/^Add a closure/)),
    defineScreen(/^Stories/, { ...defineScreen(/^Photo 1/), exitName: 'Close' }),
    defineScreen(/^About and links/),
    defineScreen(/^Booking rules/),
    defineScreen(/^Members/, defineSheet(/^Invite a manager/)),
    defineScreen(/^Language and region/),
    defineScreen(/^Account/),
  ],
};

async function openFixtureShop(): Promise<AppPage> {
  const testShop = await createLiveBookableShop();
  const customer = await createTestCustomer(testShop, { name: 'Mia Keller' });
  await createTestProduct(testShop, {});
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00'), status: 'completed' });
  await createTestAppointment(testShop, { customer, start: getShopInstant(testShop, '14:00'), status: 'pending' });
  await seedStories(createHandlerContext(testShop), 2);
  return openApp({ user: testShop.owner, shopId: testShop.shop.id });
}

async function listProblems(app: AppPage, viewName: string): Promise<string[]> {
  await app.network.waitForIdle();
  return (await findAccessibilityProblems(app.page)).map((problem) => `${viewName}: ${problem}`);
}

/** Presses the last match, because the topmost screen or sheet is last in the document. */
function pressTopmostButton(app: AppPage, name: RegExp | string): Promise<void> {
  return app.page.getByRole('button', { name, exact: true }).last().click();
}

async function visitViews(app: AppPage, views: View[]): Promise<string[]> {
  const problems: string[] = [];
  const dialogs = app.page.getByRole('dialog', { includeHidden: true });
  for (const { menuName, buttonName, exitName, children } of views) {
    const dialogCount = await dialogs.count();
    if (menuName) await pressTopmostButton(app, menuName);
    await pressTopmostButton(app, buttonName);
    problems.push(...(await listProblems(app, buttonName.source)), ...(await visitViews(app, children)));
    await pressTopmostButton(app, exitName);
    await dialogs.nth(dialogCount).waitFor({ state: 'detached' });
  }
  return problems;
}

test(
  'every control on the tabs, the stack screens and the main sheets has a role and a name',
  async () => {
    const app = await openFixtureShop();
    const problems: string[] = [];

    for (const [tabName, views] of Object.entries(VIEWS_BY_TAB)) {
      await app.press('tab', tabName);
      problems.push(...(await listProblems(app, tabName)), ...(await visitViews(app, views)));
    }

    expect(problems).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

test(
  'every control on the screens before a shop opens has a role and a name',
  async () => {
    const app = await openApp();
    const email = createTestEmail();
    await app.type('E-mail', email);
    const problems = [
      ...(await listProblems(app, 'Sign in')),
      ...(await visitViews(app, [defineScreen(/^Use a password/)])),
    ];

    await app.press('button', 'Send me a code');
    await app.find('heading', 'Check your e-mail').waitFor();
    problems.push(...(await listProblems(app, 'Code')));
    await app.type('Sign-in code', await waitForSignInCode(email));
    await app.find('heading', 'Set up your shop').waitFor();
    problems.push(...(await listProblems(app, 'Create shop')));
    await app.press('button', 'Back');
    problems.push(...(await listProblems(app, 'Shop picker')));

    expect(problems).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
