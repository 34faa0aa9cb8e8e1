import { isRefusal } from '@chairday/domain';
import NetInfo from '@react-native-community/netinfo';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useShop } from '../../hooks/use-shop';
import { resetConnectionStore, useConnectionStore } from '../../stores/connection';
import { useShopScope, type ShopScope } from '../shop-scope';
import { listenToDate } from './listeners';
import { reloadShop } from './reload-shop';
import { ShopSync } from './ShopSync';

// The poll is the reachability test. NetInfo's own would send requests to a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns a function that stops it. */
function startSync(queryClient: QueryClient, scope: ShopScope): () => void {
  const sync = new ShopSync(queryClient, scope);
  sync.monitor.start();
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) sync.monitor.dispatch('network_lost');
    else void sync.monitor.poll();
  });
  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
    const hasFailed = event.type === 'updated' && event.action.type === 'error';
    if (hasFailed && isRefusal(event.mutation.state.error, 'unreachable', 'timeout')) void sync.monitor.poll();
  });
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromMutations();
    sync.stop();
  };
}

/** Follows the open shop's changes while the app is in the foreground, and reloads on each return to it. */
export function useShopSync(): void {
  const queryClient = useQueryClient();
  const scope = useShopScope();

  useEffect(() => {
    let stopSync: (() => void) | null = startSync(queryClient, scope);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        stopSync?.();
        stopSync = null;
      } else if (appState === 'active' && stopSync === null) {
        stopSync = startSync(queryClient, scope);
        void reloadShop(queryClient, scope);
      }
    });
    return () => {
      subscription.remove();
      stopSync?.();
      resetConnectionStore();
    };
  }, [queryClient, scope]);
}

/** Listens to the appointments and blocks of `date` while the connection is live. */
export function useDateListener(date: string | null): void {
  const queryClient = useQueryClient();
  const scope = useShopScope();
  const { timezone } = useShop();
  const isLive = useConnectionStore((store) => store.state === 'live');

  useEffect(() => {
    if (isLive && date !== null) return listenToDate(queryClient, scope, date, timezone);
  }, [queryClient, scope, date, timezone, isLive]);
}
