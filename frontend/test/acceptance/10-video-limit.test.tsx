import { screen } from '@testing-library/react-native';
import { createLiveTestShop, listDocuments, renderApp } from '../support';
import { createStoryServices } from '../support/story-services';

const PHOTO = { kind: 'photo', uri: 'file:///photo.jpg' };
const VIDEO = { kind: 'video', uri: 'file:///video.mov' };

async function addStory(pickResult, { videoDurationS = 10, behavior = 'succeed' } = {}) {
  const testShop = await createLiveTestShop();
  const services = createStoryServices(testShop, pickResult, { videoDurationS });
  services.mediaStore.behavior = behavior;
  const app = await renderApp({ testShop, services });
  await app.press('tab', 'Shop');
  await app.press('button', /^Stories/);
  await app.press('button', 'Add photos or videos');
  return { testShop, app, mediaStore: services.mediaStore };
}

test('a 90-second video is rejected with the length message', async () => {
  const { testShop, mediaStore } = await addStory([VIDEO], { videoDurationS: 90 });

  expect(await screen.findByText('Videos must be 60 seconds or shorter.')).toBeOnTheScreen();
  expect(mediaStore.filesByUrl.size).toBe(0);
  expect(await listDocuments(testShop, 'story_items')).toEqual([]);
});

test('a failed upload saves the story only once Retry succeeds', async () => {
  const { testShop, app, mediaStore } = await addStory([PHOTO], { behavior: 'fail' });
  await screen.findByText('The upload failed.');
  expect(await listDocuments(testShop, 'story_items')).toEqual([]);

  mediaStore.behavior = 'succeed';
  await app.press('button', 'Retry');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('a cancelled upload leaves the stories empty', async () => {
  const { app } = await addStory([VIDEO], { behavior: 'stall' });
  await screen.findByRole('progressbar', { name: 'Uploading' });

  await app.press('button', 'Cancel upload');

  expect(await screen.findByText('Show your best work')).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  await addStory('denied');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
