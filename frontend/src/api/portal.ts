import { setPortalAccessOperation } from '@chairday/domain';
import { getShopQueryKey } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

export function useSetPortalAccessMutation(): ShopMutation<typeof setPortalAccessOperation> {
  return useShopMutation(setPortalAccessOperation, {
    invalidates: ['customers'],
    updateCache: (customer, queryClient, scope) =>
      queryClient.setQueryData(getShopQueryKey(scope, 'customers', 'detail', customer.id), customer),
  });
}
