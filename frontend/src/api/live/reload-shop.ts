import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useShopScope, type ShopScope } from '../shop-scope';

/** Reads again whatever is on screen, and marks the shop's other queries as stale. */
export function reloadShop(queryClient: QueryClient, { shopId }: ShopScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['shops', shopId] });
}

export function useReloadShop(): () => Promise<void> {
  const queryClient = useQueryClient();
  const scope = useShopScope();
  return () => reloadShop(queryClient, scope);
}
