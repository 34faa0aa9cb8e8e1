import { shopSchema } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Membership } from '../hooks/use-shop';
import { useServices } from '../services/app-services';
import { readDocument, readDocumentAtPath } from './read-documents';
import { getShopQueryKey } from './shop-scope';

export function useMembershipQuery(shopId: string, userId: string): UseQueryResult<Membership> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: getShopQueryKey({ shopId }, 'shop'),
    queryFn: async () => {
      const [shop, member] = await Promise.all([
        readDocumentAtPath(firebase, `shops/${shopId}`, shopSchema),
        readDocument({ firebase, shopId }, 'members', userId),
      ]);
      return { shop, member };
    },
  });
}
