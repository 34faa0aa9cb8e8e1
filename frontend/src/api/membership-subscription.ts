import { memberSchema, parseStoredDocument, shopSchema } from '@chairday/domain';
import { useQueryClient } from '@tanstack/react-query';
import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';
import type * as z from 'zod';
import type { Membership } from '../hooks/use-shop';
import { useServices } from '../services/app-services';
import { getShopQueryKey } from './shop-scope';

/** Keeps the open shop and the user's role current. A removal reloads the membership, and that read is refused. */
export function useMembershipSubscription(shopId: string, userId: string): void {
  const { firestore } = useServices().firebase;
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = getShopQueryKey({ shopId }, 'shop');
    const reloadMembership = (): void => void queryClient.invalidateQueries({ queryKey, exact: true });

    function watchDocument<Part extends keyof Membership>(
      part: Part,
      path: string,
      schema: z.ZodType<Membership[Part]>,
    ): () => void {
      return onSnapshot(
        doc(firestore, path),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          if (!snapshot.exists()) {
            reloadMembership();
            return;
          }
          const value = parseStoredDocument(schema, snapshot);
          queryClient.setQueryData<Membership>(
            queryKey,
            (membership) => membership && { ...membership, [part]: value },
          );
        },
        reloadMembership,
      );
    }

    const unsubscribeFromShop = watchDocument('shop', `shops/${shopId}`, shopSchema);
    const unsubscribeFromMember = watchDocument('member', `shops/${shopId}/members/${userId}`, memberSchema);
    return () => {
      unsubscribeFromShop();
      unsubscribeFromMember();
    };
  }, [firestore, queryClient, shopId, userId]);
}
