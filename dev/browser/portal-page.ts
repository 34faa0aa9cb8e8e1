import { randomInt } from 'node:crypto';
import type { Shop } from '@chairday/domain';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { getFunctionUrl, getTestEnvironment } from '../environments';
import { getBrowser } from './browser';
import { PHONE_VIEWPORT } from './open-app';

export function getPortalUrl(shop: Pick<Shop, 'slug'>, path = ''): string {
  return `${getFunctionUrl(getTestEnvironment(), 'portal')}/${shop.slug}${path}`;
}

/** Gives the page a client address of its own, as the platform's front end would, so that tests share no rate limit. */
export async function setClientAddress(page: Page): Promise<void> {
  await page.setExtraHTTPHeaders({ 'X-Forwarded-For': `2001:db8::${randomInt(0xffff).toString(16)}` });
}

/** Opens `url` on a customer's phone. */
export async function openPortal(url: string, options: BrowserContextOptions = {}): Promise<Page> {
  const page = await (await getBrowser()).newPage({ viewport: PHONE_VIEWPORT, hasTouch: true, ...options });
  await setClientAddress(page);
  await page.goto(url);
  return page;
}

export async function fillGuestDetails(page: Page, name: string, phone: string): Promise<void> {
  await page.locator('input[name=name]').fill(name);
  await page.locator('input[name=phone]').fill(phone);
}
