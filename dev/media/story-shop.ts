import path from 'node:path';
import { createHandlerContext, createLiveTestShop, type TestShop } from '@chairday/backend/test/support';
import type { AppPage } from '../browser/open-app';
import { PICTURE_DIRECTORY, seedStories } from '../demo-shop/seed-stories';

export async function createStoryShop(storyCount?: number): Promise<TestShop> {
  const testShop = await createLiveTestShop();
  await seedStories(createHandlerContext(testShop), storyCount);
  return testShop;
}

export async function openStories(app: AppPage): Promise<void> {
  await app.press('tab', 'Shop');
  await app.press('button', /^Stories/);
}

/** Presses the button that opens the library, and picks demo pictures or absolute paths. */
export async function pickFiles(app: AppPage, buttonName: string, fileNames: string[]): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('button', buttonName)]);
  await chooser.setFiles(fileNames.map((fileName) => path.resolve(PICTURE_DIRECTORY, fileName)));
}
