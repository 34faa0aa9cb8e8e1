import { readFileSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listDocuments, waitUntil } from '@chairday/backend/test/support';
import { openApp } from '../../browser/open-app';
import { PICTURE_DIRECTORY } from '../../demo-shop/seed-stories';
import { createStoryShop, openStories, pickFiles } from '../../media/story-shop';

async function openStoryShop(storyCount) {
  const testShop = await createStoryShop(storyCount);
  const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });
  await openStories(app);
  return { testShop, app };
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

function waitForFirstStory(testShop) {
  return waitUntil(async () => (await listDocuments(testShop, 'story_items'))[0]);
}

/** A demo picture with an EXIF segment that contains `marker`. */
function writePhotoWithMetadata(marker) {
  const photo = readFileSync(path.join(PICTURE_DIRECTORY, 'bob.jpg'));
  const payload = Buffer.from(`Exif\0\0${marker}`);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'chairday-')), 'photo.jpg');
  writeFileSync(filePath, Buffer.concat([photo.subarray(0, 2), segmentHeader, payload, photo.subarray(2)]));
  return filePath;
}

test.each([
  ['en', /^Photo 3 of 3/, /^Photo 1 of 3/],
  ['ar', /^صورة 3 من 3/, /^صورة 1 من 3/],
])('dragging the last story onto the first stores the new order (%s)', async (language, lastName, firstName) => {
  const { testShop, app } = await openStoryShop(3);
  await app.changeLanguage(language);
  await app.find('button', lastName).waitFor();
  await app.network.waitForIdle();
  const [source, target] = [
    await getCenter(app.find('button', lastName)),
    await getCenter(app.find('button', firstName)),
  ];

  await app.page.mouse.move(...source);
  await app.page.mouse.down();
  await app.page.waitForTimeout(1500);
  await app.page.mouse.move(...target, { steps: 20 });
  await app.page.waitForTimeout(1000);
  await app.page.mouse.up();

  const storyIds = await waitUntil(async () => {
    const stories = (await listDocuments(testShop, 'story_items')).sort((first, second) => first.sort - second.sort);
    return stories[0].id !== 'skin-fade' && stories.map((story) => story.id);
  });
  expect(storyIds).toEqual(['curls', 'skin-fade', 'bob']);
});

test("an uploaded photo carries none of the original's metadata", async () => {
  const { testShop, app } = await openStoryShop(0);
  await pickFiles(app, 'Add photos or videos', [writePhotoWithMetadata('GPSLatitude 52.52')]);
  const { media_url } = await waitForFirstStory(testShop);
  const bytes = Buffer.from(await (await fetch(media_url)).arrayBuffer());
  expect(bytes.subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
  expect(bytes.includes('GPSLatitude')).toBe(false);
});

test('an uploaded video plays in the viewer', async () => {
  const { app } = await openStoryShop(0);
  await pickFiles(app, 'Add photos or videos', ['pompadour.mp4']);
  await app.press('button', /^Video 1 of 1/);
  const position = await waitUntil(() => app.page.locator('video').evaluate((video) => video.currentTime));
  expect(position).toBeGreaterThan(0);
});
