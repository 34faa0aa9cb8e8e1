import { deleteShopOperation, shopSchema, updateShopOperation, type Shop } from '@chairday/domain';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { limit } from 'firebase/firestore/lite';
import type { Membership } from '../hooks/use-shop';
import { useServices } from '../services/app-services';
import type { FirebaseClient } from './firebase-client';
import { readDocument, readDocumentAtPath, readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

export function readShop(firebase: FirebaseClient, shopId: string): Promise<Shop> {
  return readDocumentAtPath(firebase, `shops/${shopId}`, shopSchema);
}

export function useMembershipQuery(shopId: string, userId: string): UseQueryResult<Membership> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: getShopQueryKey({ shopId }, 'shop'),
    queryFn: async () => {
      const [shop, member] = await Promise.all([
        readShop(firebase, shopId),
        readDocument({ firebase, shopId }, 'members', userId),
      ]);
      return { shop, member };
    },
  });
}

function setCachedShop(shop: Shop, queryClient: QueryClient, scope: ShopScope): void {
  queryClient.setQueryData<Membership>(
    getShopQueryKey(scope, 'shop'),
    (membership) => membership && { ...membership, shop },
  );
}

/** Pass only the fields to change. */
export function useUpdateShopMutation(): ShopMutation<typeof updateShopOperation> {
  return useShopMutation(updateShopOperation, { invalidates: ['shop'], updateCache: setCachedShop });
}

/** For a change of zone or currency, which also converts prices and time blocks. */
export function useUpdateRegionMutation(): ShopMutation<typeof updateShopOperation> {
  return useShopMutation(updateShopOperation, {
    invalidates: ['shop', 'services', 'products', 'time_blocks'],
    updateCache: setCachedShop,
  });
}

/** Whether the shop has an appointment or a sale, which fixes its time zone and currency. */
export function useIsRegionLockedQuery(): UseQueryResult<boolean> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'shop', 'is-region-locked'),
    staleTime: 0,
    queryFn: async () => {
      const [appointments, sales] = await Promise.all([
        readDocuments(scope, 'appointments', [limit(1)]),
        readDocuments(scope, 'sales', [limit(1)]),
      ]);
      return appointments.length + sales.length > 0;
    },
  });
}

export function useDeleteShopMutation(): ShopMutation<typeof deleteShopOperation> {
  return useShopMutation(deleteShopOperation, { invalidates: ['shop'], handledErrors: 'all' });
}
