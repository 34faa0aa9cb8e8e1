import type { QueryClient, QueryKey } from '@tanstack/react-query';

interface SortedDocument {
  id: string;
  sort: number;
}

/** Adds or replaces `documents` in the cached list at `queryKey`, which is ordered by `sort`. */
export function storeSortedDocuments(
  queryClient: QueryClient,
  queryKey: QueryKey,
  documents: readonly SortedDocument[],
): void {
  queryClient.setQueryData<SortedDocument[]>(queryKey, (cached) =>
    cached
      ?.filter(({ id }) => !documents.some((document) => document.id === id))
      .concat(documents)
      .sort((first, second) => first.sort - second.sort),
  );
}
