import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Adds or replaces `documents` in the cached list at `queryKey`, which is ordered by `sort`. */
export function storeSortedDocuments<Document extends { id: string; sort: number }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  documents: readonly Document[],
): void {
  queryClient.setQueryData<Document[]>(queryKey, (cached) =>
    cached
      ?.filter(({ id }) => !documents.some((document) => document.id === id))
      .concat(documents)
      .sort((first, second) => first.sort - second.sort),
  );
}
