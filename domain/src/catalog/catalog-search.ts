import { normalizeName } from '../customers/customer-search';
import type { CatalogItem, Category } from './catalog';

export interface CatalogGroup {
  category: Category;
  items: CatalogItem[];
}

/**
 * The items that are not archived, by category. With `searchText`, only those whose name or category contains each of
 * its words, ignoring case and accents, and only categories that have such an item.
 */
export function groupCatalogItems(
  categories: readonly Category[],
  items: readonly CatalogItem[],
  searchText: string,
): CatalogGroup[] {
  const searchTerm = normalizeName(searchText);
  const isMatch = (text: string): boolean => searchTerm.split(' ').every((word) => normalizeName(text).includes(word));
  return categories
    .map((category) => ({
      category,
      items: items.filter(
        (item) => !item.archived && item.category_id === category.id && isMatch(`${item.name} ${category.name}`),
      ),
    }))
    .filter((group) => searchTerm === '' || group.items.length > 0);
}
