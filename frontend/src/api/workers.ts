import { saveWorkerOperation, setWorkerActiveOperation, setWorkingHoursOperation, type Worker } from '@chairday/domain';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'firebase/firestore/lite';
import type { HandledErrors } from './query-client';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';
import { storeSortedDocuments } from './sorted-lists';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

export function readWorkers(scope: ShopScope): Promise<Worker[]> {
  return readDocuments(scope, 'workers', [orderBy('sort')]);
}

/** Every worker in display order, inactive ones included. */
export function useWorkersQuery(): UseQueryResult<Worker[]> {
  const scope = useShopScope();
  return useQuery({ queryKey: getShopQueryKey(scope, 'workers'), queryFn: () => readWorkers(scope) });
}

function storeWorkers(saved: Worker | Worker[], queryClient: QueryClient, scope: ShopScope): void {
  storeSortedDocuments(queryClient, getShopQueryKey(scope, 'workers'), [saved].flat());
}

export function useSaveWorkerMutation(): ShopMutation<typeof saveWorkerOperation> {
  return useShopMutation(saveWorkerOperation, { invalidates: ['workers'], updateCache: storeWorkers });
}

export function useSetWorkerActiveMutation(
  handledErrors?: HandledErrors,
): ShopMutation<typeof setWorkerActiveOperation> {
  return useShopMutation(setWorkerActiveOperation, {
    invalidates: ['workers'],
    updateCache: storeWorkers,
    handledErrors,
  });
}

export function useSetWorkingHoursMutation(): ShopMutation<typeof setWorkingHoursOperation> {
  return useShopMutation(setWorkingHoursOperation, { invalidates: ['workers'], updateCache: storeWorkers });
}
