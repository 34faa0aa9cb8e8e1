import { handleDeleteCategory, handleReorderCategories, handleSaveCategory } from '../../src/catalog/categories';
import {
  createHandlerContext,
  createTestCategory,
  createTestProduct,
  createTestService,
  createTestShop,
  listDocuments,
} from '../support';

test('saveCategory puts a new category last', async () => {
  const testShop = await createTestShop();
  await createTestCategory(testShop, { sort: 4 });

  const category = await handleSaveCategory(createHandlerContext(testShop), {
    id: 'beard',
    kind: 'service',
    name: 'Beard',
  });

  expect(category).toEqual({ id: 'beard', kind: 'service', name: 'Beard', sort: 5 });
});

test('saveCategory renames a category in its position', async () => {
  const testShop = await createTestShop();
  await createTestCategory(testShop, { id: 'hair', sort: 4 });

  await handleSaveCategory(createHandlerContext(testShop), { id: 'hair', kind: 'service', name: 'Cuts' });

  expect(await listDocuments(testShop, 'categories')).toEqual([{ id: 'hair', kind: 'service', name: 'Cuts', sort: 4 }]);
});

test('reorderCategories renumbers the categories of one kind', async () => {
  const testShop = await createTestShop();
  await createTestCategory(testShop, { id: 'a', sort: 0 });
  await createTestCategory(testShop, { id: 'b', sort: 1 });
  await createTestCategory(testShop, { id: 'c', sort: 7, kind: 'product' });

  await handleReorderCategories(createHandlerContext(testShop), { kind: 'service', ids: ['b', 'a'] });

  expect((await listDocuments(testShop, 'categories')).map(({ id, sort }) => `${id} ${sort}`)).toEqual([
    'a 1',
    'b 0',
    'c 7',
  ]);
});

test.each([
  ['service', createTestService],
  ['product', createTestProduct],
])('deleteCategory refuses a category that has a %s', async (_kind, createItem) => {
  const testShop = await createTestShop();
  const item = await createItem(testShop, { available: false });

  await expect(handleDeleteCategory(createHandlerContext(testShop), { id: item.category_id })).rejects.toMatchObject({
    reason: 'category_not_empty',
  });
});

test('deleteCategory deletes a category whose items are archived', async () => {
  const testShop = await createTestShop();
  const service = await createTestService(testShop, { archived: true });

  await handleDeleteCategory(createHandlerContext(testShop), { id: service.category_id });

  expect(await listDocuments(testShop, 'categories')).toEqual([]);
});
