import { orderCategories, type Category, type Service } from './catalog';
import { groupCatalogItems } from './catalog-search';
import { getSuggestedPrice } from './suggested-menu';

const CATEGORIES: Category[] = ['Hair', 'Beard', 'Colour'].map((name, sort) => ({
  id: name,
  kind: 'service',
  name,
  sort,
}));

function createService(name: string, category_id: string, archived = false): Service {
  return { id: name, name, category_id, archived, available: true, price_minor: 2000, duration_min: 30, sort: 0 };
}

const SERVICES = [
  createService('Dégradé à blanc', 'Hair'),
  createService('Trim', 'Beard'),
  createService('Perm', 'Hair', true),
];

test('orderCategories puts omitted categories last and ignores unknown ids', () => {
  const ordered = orderCategories(CATEGORIES, ['Colour', 'Deleted']);

  expect(ordered.map(({ id, sort }) => `${sort} ${id}`)).toEqual(['0 Colour', '1 Hair', '2 Beard']);
});

test.each([
  ['', ['Hair: Dégradé à blanc', 'Beard: Trim', 'Colour: ']],
  ['BLANC degrade', ['Hair: Dégradé à blanc']],
  ['beard', ['Beard: Trim']],
  ['perm', []],
])('groupCatalogItems for the search text "%s"', (searchText, expected) => {
  const groups = groupCatalogItems(CATEGORIES, SERVICES, searchText);

  expect(groups.map(({ category, items }) => `${category.name}: ${items.map((item) => item.name).join()}`)).toEqual(
    expected,
  );
});

test.each([
  ['haircut', 2650, 2650],
  ['skin-fade', 2650, 3200],
  ['kids-cut', 450, 320],
  ['colour', 9_999_999_999, 9_999_999_999],
] as const)('getSuggestedPrice of %s for a haircut at %i is %i', (key, haircutPriceMinor, expected) => {
  expect(getSuggestedPrice(key, haircutPriceMinor)).toBe(expected);
});
