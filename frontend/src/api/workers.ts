import type { Worker } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

/** Every worker in display order, inactive ones included. */
export function useWorkersQuery(): UseQueryResult<Worker[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'workers'),
    queryFn: () => readDocuments(scope, 'workers', [orderBy('sort')]),
  });
}
