import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { clearSelectedShops, useSessionStore } from '../stores/session';
import { eraseOfflineCopies } from './offline-copy';

/**
 * Erases all shop data from memory and storage whenever no shop is open. That covers every way out of a shop:
 * switching, leaving, removal, deletion, sign-out, and a sign-in that Firebase revoked while the app was closed.
 */
export function useClosedShopCleanup(isShopClosed: boolean): void {
  const queryClient = useQueryClient();
  const isSignedOut = useSessionStore((state) => state.user === null);

  useEffect(() => {
    if (!isShopClosed) return;
    queryClient.removeQueries({ queryKey: ['shops'] });
    queryClient.getMutationCache().clear();
    for (const userId of Object.keys(useSessionStore.getState().shopIdsByUser)) void eraseOfflineCopies(userId);
    if (isSignedOut) clearSelectedShops();
  }, [isShopClosed, isSignedOut, queryClient]);
}
