import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

/** The part of a react-query result that a screen needs to choose its state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Loaded data stays on screen when a later refetch fails. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}

/** One state for several queries: loaded when all are, and failed when one without data has failed. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const unloaded = entries.map(([, query]) => query).filter((query) => query.data === undefined);
  return {
    data:
      unloaded.length === 0
        ? (Object.fromEntries(entries.map(([key, query]) => [key, query.data])) as Data)
        : undefined,
    error: unloaded.find((query) => query.error)?.error,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
