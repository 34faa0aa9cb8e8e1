import { createLiveTestShop, listDocuments, writeTestDocument, type TestShop } from '@chairday/backend/test/support';
import type { AppPage } from '../../browser/open-app';
import { createStoryShop, openStories, pickFiles } from '../../media/story-shop';
import type { Scenario } from '../scenario';

function pressInStories(name: RegExp): (app: AppPage) => Promise<void> {
  return async (app) => {
    await openStories(app);
    await app.press('button', name);
  };
}

export const scenarios: Scenario[] = [
  { name: 'grid', isMain: true, collections: ['story_items'], createShop: () => createStoryShop(5), run: openStories },
  { name: 'empty', createShop: createLiveTestShop, run: openStories },
  { name: 'menu', createShop: createStoryShop, run: pressInStories(/^Options for Photo 3/) },
  { name: 'viewer', createShop: createStoryShop, run: pressInStories(/^Photo 2/) },
  { name: 'video', createShop: createStoryShop, run: pressInStories(/^Video 4/) },
  {
    name: 'uploading',
    createShop: () => createStoryShop(3),
    run: async (app: AppPage): Promise<void> => {
      await openStories(app);
      await app.network.delayCalls('createMediaUpload');
      await pickFiles(app, 'Add photos or videos', ['beard.jpg', 'pompadour.mp4']);
      await app.find('progressbar', 'Uploading').waitFor();
    },
  },
  {
    name: 'upload-failed',
    createShop: async (): Promise<TestShop> => {
      const testShop = await createStoryShop(3);
      const [story] = await listDocuments(testShop, 'story_items');
      if (story)
        await writeTestDocument(testShop, 'story_items', { ...story, thumb_url: `${story.thumb_url}.missing` });
      return testShop;
    },
    run: async (app: AppPage): Promise<void> => {
      await openStories(app);
      await app.network.failCalls('createMediaUpload');
      await pickFiles(app, 'Add photos or videos', ['beard.jpg']);
      await app.find('button', 'Retry').waitFor();
    },
  },
];
