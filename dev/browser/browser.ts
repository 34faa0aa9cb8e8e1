import { chromium, type Browser } from 'playwright-core';
import { findChromium } from '../servers/prerequisites';

let browser: Promise<Browser> | undefined;

/** One headless Chromium for the whole process, launched on first use. */
export function getBrowser(): Promise<Browser> {
  return (browser ??= chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    handleSIGINT: false,
  }));
}

export async function closeBrowser(): Promise<void> {
  const closingBrowser = browser;
  browser = undefined;
  await (await closingBrowser)?.close();
}
