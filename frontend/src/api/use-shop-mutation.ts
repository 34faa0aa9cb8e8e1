import type { ResponseOf, ShopOperation } from '@chairday/domain';
import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { callOperation, type RequestInput } from './call-operation';
import type { HandledErrors } from './query-client';
import { getShopQueryKey, useShopScope, type ShopResource, type ShopScope } from './shop-scope';

export type ShopMutation<Definition extends ShopOperation> = UseMutationResult<
  ResponseOf<Definition>,
  Error,
  RequestInput<Definition>
>;

export interface ShopMutationOptions<Definition extends ShopOperation> {
  /** Reloaded after a failure too: that rolls back an optimistic update, and a timed-out call may have been stored. */
  invalidates: ShopResource[];
  handledErrors?: HandledErrors;
  timeoutMs?: number;
  /** Writes the expected result into the cache before the call. */
  updateOptimistically?: (request: RequestInput<Definition>, queryClient: QueryClient, scope: ShopScope) => void;
  /** Writes the response into the cache, so that screens show it without waiting for the reload. */
  updateCache?: (response: ResponseOf<Definition>, queryClient: QueryClient, scope: ShopScope) => void;
}

export function invalidateResources(
  queryClient: QueryClient,
  scope: ShopScope,
  resources: readonly ShopResource[],
): void {
  for (const resource of resources) void queryClient.invalidateQueries({ queryKey: getShopQueryKey(scope, resource) });
}

export function useShopMutation<Definition extends ShopOperation>(
  operation: Definition,
  options: ShopMutationOptions<Definition>,
): ShopMutation<Definition> {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handledErrors: options.handledErrors },
    mutationFn: (request: RequestInput<Definition>) =>
      callOperation(scope.firebase, operation, { ...request, shop_id: scope.shopId }, options.timeoutMs),
    onMutate: (request) => options.updateOptimistically?.(request, queryClient, scope),
    onSuccess: (response) => options.updateCache?.(response, queryClient, scope),
    onSettled: () => invalidateResources(queryClient, scope, options.invalidates),
  });
}
