import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createLiveTestShop, readDocument, renderApp, waitUntil, writeTestDocument } from '../support';

async function openStories(app) {
  await app.press('tab', 'Shop');
  await app.press('button', /^Stories/);
  await screen.findByRole('button', { name: 'Photo 3 of 3' });
}

async function openShopWithThreeStories() {
  const testShop = await createLiveTestShop();
  for (const [sort, id] of ['a', 'b', 'c'].entries()) {
    const url = `https://media.example/${id}.jpg`;
    await writeTestDocument(testShop, 'story_items', {
      id,
      kind: 'photo',
      media_url: url,
      thumb_url: url,
      sort,
      created_at: Date.now(),
    });
  }
  const app = await renderApp({ testShop });
  await openStories(app);
  return { testShop, app };
}

async function reopenAfterMove(app, testShop) {
  await waitUntil(async () => (await readDocument(testShop, 'story_items', 'c')).sort === 0);
  await app.restart();
  await openStories(app);
}

function listShownFileNames() {
  return [1, 2, 3].map((position) => {
    const tile = screen.getByRole('button', { name: `Photo ${position} of 3` });
    return within(tile).UNSAFE_getByType(Image).props.source.split('/').at(-1);
  });
}

// Nothing is laid out under Jest, so this reports the drop to the grid. dev/test/stories performs the drag itself.
test('the order after dropping the last story first is kept when the app reopens', async () => {
  const { testShop, app } = await openShopWithThreeStories();

  act(() => screen.UNSAFE_getAllByProps({ dragActivationDelay: 300 })[0].props.onDragEnd({ fromIndex: 2, toIndex: 0 }));
  await reopenAfterMove(app, testShop);

  expect(listShownFileNames()).toEqual(['c.jpg', 'a.jpg', 'b.jpg']);
});

test('the order after "Move to first" is kept when the app reopens', async () => {
  const { testShop, app } = await openShopWithThreeStories();

  await app.press('button', 'Options for Photo 3 of 3');
  await app.press('button', 'Move to first');
  await reopenAfterMove(app, testShop);

  expect(listShownFileNames()).toEqual(['c.jpg', 'a.jpg', 'b.jpg']);
});
