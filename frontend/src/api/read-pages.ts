import type { ShopCollectionName, ShopDocuments } from '@chairday/domain';
import { keepPreviousData, useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { documentId, limit, orderBy, startAfter, type QueryConstraint } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import type { ShopScope } from './shop-scope';

const BULK_PAGE_SIZE = 1000;
const BULK_TIMEOUT_MS = 60_000;

/** A query sorted by one field. The document id breaks ties, so no page skips or repeats a document. */
export interface SortedQuery<Name extends ShopCollectionName> {
  name: Name;
  filters: QueryConstraint[];
  sortField: string;
  direction: 'asc' | 'desc';
  getSortValue: (document: ShopDocuments[Name]) => string | Date;
}

/** The sort value and id of the last document read. Null before the first page. */
export type Cursor = [string | Date, string] | null;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor;
}

export async function readPage<Name extends ShopCollectionName>(
  scope: ShopScope,
  { name, filters, sortField, direction, getSortValue }: SortedQuery<Name>,
  { cursor, pageSize, timeoutMs }: { cursor: Cursor; pageSize: number; timeoutMs?: number },
): Promise<Page<ShopDocuments[Name]>> {
  const order = [orderBy(sortField, direction), orderBy(documentId(), direction)];
  // The extra document tells whether another page follows.
  const range = [...(cursor ? [startAfter(...cursor)] : []), limit(pageSize + 1)];
  const documents = await readDocuments(scope, name, [...filters, ...order, ...range], timeoutMs);
  const items = documents.slice(0, pageSize);
  const last = documents.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: last ? [getSortValue(last), last.id] : null };
}

export async function readAllPages<Name extends ShopCollectionName>(
  scope: ShopScope,
  query: SortedQuery<Name>,
): Promise<ShopDocuments[Name][]> {
  const items: ShopDocuments[Name][] = [];
  let cursor: Cursor = null;
  do {
    const page: Page<ShopDocuments[Name]> = await readPage(scope, query, {
      cursor,
      pageSize: BULK_PAGE_SIZE,
      timeoutMs: BULK_TIMEOUT_MS,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

export interface PagedQuery<Item> {
  /** The items of all pages loaded so far. */
  data: Item[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  /** `data` is that of the previous `queryKey`, while the current one loads. */
  isPlaceholderData: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export function listPageItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readItems: (cursor: Cursor) => Promise<Page<Item>>,
  { keepsPreviousData = false } = {},
): PagedQuery<Item> {
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    queryKey,
    queryFn: ({ pageParam }) => readItems(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    select: listPageItems,
  });
  return {
    data: query.data,
    error: query.error,
    refetch: query.refetch,
    isPlaceholderData: query.isPlaceholderData,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
