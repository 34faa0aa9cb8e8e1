import { createLiveBookableShop } from '@chairday/backend/test/support';
import { openApp } from '../browser/open-app';

test('the browser preview opens the last shop without console errors', async () => {
  const { owner, shop } = await createLiveBookableShop();

  const app = await openApp({ user: owner, shopId: shop.id });

  await app.find('tab', 'Schedule').waitFor();
  expect(app.consoleErrors).toEqual([]);
});
