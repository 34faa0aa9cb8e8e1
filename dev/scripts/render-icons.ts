import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { ROOT_DIRECTORY } from '../paths';
import { findChromium } from '../servers/prerequisites';
import { runScript } from './run-script';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/assets');

// Android masks the adaptive and splash icons to their central two thirds, and draws the notification icon in white.
const ICONS = [
  { fileName: 'icon.png', size: 1024, scale: 0.9, background: 'linear-gradient(#1A1F2A, #0B0E14)', filter: 'none' },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.64, background: 'none', filter: 'none' },
  { fileName: 'splash-icon.png', size: 1024, scale: 0.7, background: 'none', filter: 'none' },
  { fileName: 'notification-icon.png', size: 96, scale: 1.25, background: 'none', filter: 'brightness(0) invert(1)' },
];

runScript(async () => {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, scale, background, filter } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; overflow: hidden; background: ${background} }
        svg { display: block; scale: ${scale}; filter: ${filter} }
      </style>${markSvg}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
});
