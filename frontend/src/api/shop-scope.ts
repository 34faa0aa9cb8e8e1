import type { ShopCollectionName } from '@chairday/domain';
import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShop } from '../hooks/use-shop';
import { useServices } from '../services/app-services';
import type { FirebaseClient } from './firebase-client';

export interface ShopScope {
  firebase: FirebaseClient;
  shopId: string;
}

/** A collection of the shop, or `shop` for the shop's document and the user's membership. */
export type ShopResource = ShopCollectionName | 'shop';

export function useShopScope(): ShopScope {
  const { firebase } = useServices();
  const shopId = useShop().id;
  return useMemo(() => ({ firebase, shopId }), [firebase, shopId]);
}

/** Every query of a shop has this key shape, so a mutation invalidates by naming the resources that it changes. */
export function getShopQueryKey(
  { shopId }: Pick<ShopScope, 'shopId'>,
  resource: ShopResource,
  ...parameters: unknown[]
): QueryKey {
  return ['shops', shopId, resource, ...parameters];
}
