import { getAppBundle } from '../../browser/app-bundle';
import { closeBrowser, getBrowser } from '../../browser/browser';

const COLD_BUNDLE_TIMEOUT_MS = 400_000;

beforeAll(getAppBundle, COLD_BUNDLE_TIMEOUT_MS);

afterEach(async () => {
  const browser = await getBrowser();
  await Promise.all(browser.contexts().map((context) => context.close()));
});

afterAll(closeBrowser);
