import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { createTestMember, type TestShop, type TestUser } from '@chairday/backend/test/support';
import type { Page } from 'playwright-core';
import { findAccessibilityProblems } from '../browser/accessibility';
import { openApp, PHONE_VIEWPORT, type AppPage } from '../browser/open-app';
import { getMiddayDemoShop } from '../demo-shop/midday-demo-shop';
import { ROOT_DIRECTORY } from '../paths';
import type { Scenario } from './scenario';

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const STATE_TIMEOUT_MS = 45_000;

type ReadState = 'loaded' | 'loading' | 'error';

async function savePicture(page: Page, name: string): Promise<void> {
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}.png`);
  await page.screenshot({ path: filePath });
  console.log(path.relative(ROOT_DIRECTORY, filePath));
}

async function waitForText(page: Page, pattern: RegExp): Promise<void> {
  await page.getByText(pattern).filter({ visible: true }).first().waitFor({ timeout: STATE_TIMEOUT_MS });
}

function isVariantSelected(variant: string): boolean {
  return process.env.CHAIRDAY_VARIANTS?.split(',').includes(variant) ?? true;
}

/** Each variant changes the open page, which costs far less than running the scenario again. */
function listVariants(app: AppPage, { isMain, tallHeight, start }: Scenario): Record<string, () => Promise<void>> {
  const { page, network } = app;
  const isInShop = start !== 'signed-out' && start !== 'shop-picker';
  const goOffline = async (): Promise<void> => {
    await network.setOffline(true);
    await waitForText(page, /^Offline/);
  };
  return {
    ...(tallHeight !== undefined && { tall: () => page.setViewportSize({ ...PHONE_VIEWPORT, height: tallHeight }) }),
    ...(isMain && {
      dark: () => page.emulateMedia({ colorScheme: 'dark' }),
      fr: () => app.changeLanguage('fr'),
      ar: () => app.changeLanguage('ar'),
      small: () => page.setViewportSize(SMALL_PHONE_VIEWPORT),
    }),
    ...(isMain && isInShop && { offline: goOffline }),
  };
}

async function captureVariants(app: AppPage, scenario: Scenario, name: string): Promise<void> {
  for (const [variant, applyVariant] of Object.entries(listVariants(app, scenario))) {
    if (!isVariantSelected(variant)) continue;
    await applyVariant();
    await app.network.waitForIdle();
    await savePicture(app.page, `${name}.${variant}`);
    await app.page.emulateMedia({ colorScheme: 'light' });
    // The preview misses a colour scheme change that arrives during another render.
    if (variant === 'dark') await app.network.waitForIdle();
    await app.page.setViewportSize(PHONE_VIEWPORT);
    await app.changeLanguage('en');
  }
}

async function getManager(scenario: Scenario, testShop: TestShop): Promise<TestUser> {
  return scenario.createShop ? createTestMember(testShop, 'manager') : (await getMiddayDemoShop()).manager;
}

async function openScenario(scenario: Scenario, testShop: TestShop, state: ReadState): Promise<AppPage> {
  const { start, collections = [] } = scenario;
  const user = start === 'manager' ? await getManager(scenario, testShop) : testShop.owner;
  return openApp({
    user: start === 'signed-out' ? undefined : user,
    shopId: start === 'signed-out' || start === 'shop-picker' ? undefined : testShop.shop.id,
    beforeLoad: async (network) => {
      if (state === 'loading') await network.delayReads(collections);
      if (state === 'error') await network.failReads(collections);
    },
  });
}

async function captureState(scenario: Scenario, name: string, state: ReadState): Promise<string[]> {
  const testShop = await (scenario.createShop ?? getMiddayDemoShop)();
  const app = await openScenario(scenario, testShop, state);
  try {
    await scenario.run?.(app, testShop);
    if (state === 'error') await waitForText(app.page, /^(Retry|Try again)$/);
    await app.network.waitForIdle();
    await savePicture(app.page, name);
    const accessibilityProblems = await findAccessibilityProblems(app.page);
    if (state === 'loaded') await captureVariants(app, scenario, name);
    return [...accessibilityProblems, ...app.consoleErrors];
  } catch (error) {
    await savePicture(app.page, `${name}.failed`);
    return [stripVTControlCharacters(String(error)), ...app.consoleErrors];
  } finally {
    await app.close();
  }
}

/** Writes the scenario's pictures, and returns the problems found. */
export async function captureScenario(scenario: Scenario, name: string): Promise<string[]> {
  const problems = await captureState(scenario, name, 'loaded');
  for (const state of ['loading', 'error'] as const) {
    if (scenario.collections && isVariantSelected(state))
      problems.push(...(await captureState(scenario, `${name}.${state}`, state)));
  }
  return [...new Set(problems)];
}
