import type { TestUser } from '@chairday/backend/test/support';
import type { Language } from '@chairday/domain';
import type { BrowserContext, Locator, Page } from 'playwright-core';
import { createStoredSession } from '../stored-session';
import { APP_URL, getAppBundle } from './app-bundle';
import { getBrowser } from './browser';
import { PageNetwork } from './PageNetwork';
import { createStoredSignIn } from './stored-sign-in';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ACTION_TIMEOUT_MS = 20_000;
const LAUNCH_TIMEOUT_MS = 60_000;

/** What the browser and Firestore log about a failed request. A refusal is one too, so these are not defects. */
const NETWORK_ERROR_PATTERN =
  /^Failed to load resource|Could not reach Cloud Firestore|WebChannelConnection|RestConnection|RPC_ERROR/;

/** Phone features that React Native for Web lacks and logs an error about. */
const PREVIEW_LIMIT_PATTERN = /^(Invalid style property of "direction"|BackHandler is not supported)/;

type Role = Parameters<Page['getByRole']>[0];

export interface AppPage {
  page: Page;
  network: PageNetwork;
  /** Uncaught exceptions and `console.error` calls so far. */
  consoleErrors: string[];
  /** The first visible control with `role` whose name contains `name`. */
  find: (role: Role, name: string | RegExp) => Locator;
  press: (role: Role, name: string | RegExp) => Promise<void>;
  type: (label: string | RegExp, text: string) => Promise<void>;
  changeLanguage: (language: Language) => Promise<void>;
  close: () => Promise<void>;
}

export interface OpenAppOptions {
  /** Without a user the app starts at Sign in, and without a shop at the Shop picker. */
  user?: TestUser;
  shopId?: string;
  colorScheme?: 'light' | 'dark';
  locale?: string;
  viewport?: typeof PHONE_VIEWPORT;
  /** Injects faults that must apply from the first request. */
  beforeLoad?: (network: PageNetwork) => Promise<void>;
}

async function createPhoneContext(options: OpenAppOptions): Promise<BrowserContext> {
  const { user, shopId, colorScheme = 'light', locale = 'en-GB', viewport = PHONE_VIEWPORT } = options;
  const localStorage = user ? [await createStoredSignIn(user)] : [];
  if (user && shopId !== undefined) localStorage.push(createStoredSession(user.id, shopId));

  const bundle = await getAppBundle();
  const browser = await getBrowser();
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale,
    deviceScaleFactor: 2,
    hasTouch: true,
    storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.route(
    (url) => url.href === bundle.url,
    (route) => route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: bundle.source }),
  );
  // Metro's sockets connect to nothing, so a saved file cannot reload the page.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  return context;
}

function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) =>
    errors.push(`Uncaught ${(error.stack ?? error.message).replaceAll(/\?platform=\S*?(?=:\d)/g, '').slice(0, 600)}`),
  );
  page.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(text) && !PREVIEW_LIMIT_PATTERN.test(text))
      errors.push(`console.error: ${text.slice(0, 600)}`);
  });
  return errors;
}

/** Opens the browser preview as on a phone, and resolves once its first screen has loaded. */
export async function openApp(options: OpenAppOptions = {}): Promise<AppPage> {
  const context = await createPhoneContext(options);
  const page = await context.newPage();
  const network = new PageNetwork(page);
  const consoleErrors = collectConsoleErrors(page);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await options.beforeLoad?.(network);

  await page.goto(APP_URL, { timeout: LAUNCH_TIMEOUT_MS });
  if (consoleErrors.some((error) => error.startsWith('Uncaught'))) {
    throw new Error(`The app failed to start. ${consoleErrors.join('\n')}`);
  }
  await network.waitForIdle();

  const find: AppPage['find'] = (role, name) => page.getByRole(role, { name }).first();
  return {
    page,
    network,
    consoleErrors,
    find,
    press: (role, name) => find(role, name).click(),
    type: (label, text) =>
      page
        .getByRole('textbox', { name: label })
        .or(page.getByRole('searchbox', { name: label }))
        .first()
        .fill(text),
    changeLanguage: (language) => page.evaluate((value) => changePreviewLanguage(value), language),
    close: () => context.close(),
  };
}
