import { parseSearchText, type Customer } from '@chairday/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore/lite';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { useShop } from '../hooks/use-shop';
import { readDocuments } from './read-documents';
import { readPage, usePagedQuery, type Cursor, type Page, type PagedQuery, type SortedQuery } from './read-pages';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';

const PAGE_SIZE = 30;

export type CustomerFilter = 'all' | 'due';

export const CUSTOMERS_BY_NAME: SortedQuery<'customers'> = {
  name: 'customers',
  filters: [],
  sortField: 'normalized_name',
  direction: 'asc',
  getSortValue: (customer) => customer.normalized_name,
};

/** Firestore filters by the first token only, so pages are read until they hold enough customers with all of them. */
async function readMatches(
  scope: ShopScope,
  tokens: string[],
  cursor: Cursor,
  minCount = PAGE_SIZE,
): Promise<Page<Customer>> {
  const filters = tokens.slice(0, 1).map((token) => where('search_tokens', 'array-contains', token));
  const { items, nextCursor } = await readPage(
    scope,
    { ...CUSTOMERS_BY_NAME, filters },
    { cursor, pageSize: PAGE_SIZE },
  );
  const matches = items.filter((customer) => tokens.every((token) => customer.search_tokens.includes(token)));
  if (nextCursor === null || matches.length >= minCount) return { items: matches, nextCursor };
  const rest = await readMatches(scope, tokens, nextCursor, minCount - matches.length);
  return { items: [...matches, ...rest.items], nextCursor: rest.nextCursor };
}

/** The most recently due come first: they are the likeliest to return. */
function readDueCustomers(scope: ShopScope, cursor: Cursor): Promise<Page<Customer>> {
  const query: SortedQuery<'customers'> = {
    name: 'customers',
    filters: [where('summary.due_at', '<=', new Date())],
    sortField: 'summary.due_at',
    direction: 'desc',
    getSortValue: (customer) => new Date(customer.summary.due_at ?? 0),
  };
  return readPage(scope, query, { cursor, pageSize: PAGE_SIZE });
}

function useSearchTokens(searchText: string): string[] {
  return parseSearchText(useDebouncedValue(searchText), useShop().country);
}

/** The first customers that match `searchText`. Blank text gives the customers with the latest activity. */
export function useCustomerSearchQuery(searchText: string): UseQueryResult<Customer[]> {
  const scope = useShopScope();
  const tokens = useSearchTokens(searchText);
  return useQuery({
    queryKey: getShopQueryKey(scope, 'customers', 'search', tokens),
    placeholderData: keepPreviousData,
    queryFn: async () =>
      tokens.length === 0
        ? readDocuments(scope, 'customers', [orderBy('updated_at', 'desc'), limit(PAGE_SIZE)])
        : (await readMatches(scope, tokens, null)).items,
  });
}

/** A search covers all customers, whatever `filter` is. `kind` names the list that is shown. */
export function useCustomerListQuery(
  searchText: string,
  filter: CustomerFilter,
): PagedQuery<Customer> & { kind: CustomerFilter | 'search' } {
  const scope = useShopScope();
  const tokens = useSearchTokens(searchText);
  const kind = tokens.length > 0 ? 'search' : filter;
  const query = usePagedQuery(
    getShopQueryKey(scope, 'customers', 'list', kind, tokens),
    (cursor) => (kind === 'due' ? readDueCustomers(scope, cursor) : readMatches(scope, tokens, cursor)),
    { keepsPreviousData: kind === 'search' },
  );
  return { ...query, kind };
}
