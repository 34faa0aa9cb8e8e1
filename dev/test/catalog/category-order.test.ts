import { createLiveBookableShop, createTestCategory, listDocuments } from '@chairday/backend/test/support';
import { openApp } from '../../browser/open-app';

/** From the start of a category's name back to the centre of its drag handle. */
const HANDLE_OFFSET = 22;

test('dragging a category by its handle and saving stores the new order', async () => {
  const testShop = await createLiveBookableShop();
  await createTestCategory(testShop, { id: 'beard', name: 'Beard', sort: 1 });
  const app = await openApp({ user: testShop.owner, shopId: testShop.shop.id });
  await app.press('tab', 'Shop');
  await app.press('button', /^Catalog/);
  await app.press('button', 'Categories');
  const row = app.find('button', /^Beard$/);
  // Hovering waits until the sheet has stopped moving.
  await app.network.waitForIdle();
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  const saveButton = app.find('button', 'Save this order');

  await app.page.mouse.move(x - HANDLE_OFFSET, y + height / 2);
  await app.page.mouse.down();
  await app.page.waitForTimeout(1000);
  await app.page.mouse.move(x - HANDLE_OFFSET, y - height, { steps: 12 });
  await app.page.waitForTimeout(1000);
  await app.page.mouse.up();
  await saveButton.click();

  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await listDocuments(testShop, 'categories')).toMatchObject([
    { name: 'Beard', sort: 0 },
    { name: 'Hair', sort: 1 },
  ]);
});
