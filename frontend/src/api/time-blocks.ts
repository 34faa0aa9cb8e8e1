import {
  compareByStart,
  deleteTimeBlockOperation,
  getDatesInterval,
  saveTimeBlockOperation,
  type Interval,
  type TimeBlock,
} from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { useShop } from '../hooks/use-shop';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

export function readTimeBlocks(scope: ShopScope, { start, end }: Interval): Promise<TimeBlock[]> {
  return readDocuments(scope, 'time_blocks', [where('end', '>', new Date(start)), where('start', '<', new Date(end))]);
}

/** The blocks that overlap the dates from `firstDate` to `lastDate`. */
export function useTimeBlocksQuery(firstDate: string, lastDate: string): UseQueryResult<TimeBlock[]> {
  const scope = useShopScope();
  const interval = getDatesInterval(firstDate, lastDate, useShop().timezone);
  return useQuery({
    queryKey: getShopQueryKey(scope, 'time_blocks', firstDate, lastDate),
    queryFn: () => readTimeBlocks(scope, interval),
  });
}

/** The blocks for all workers that have not ended, by start. */
export function useClosuresQuery(): UseQueryResult<TimeBlock[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'time_blocks', 'upcoming-closures'),
    queryFn: async () => {
      const constraints = [where('worker_id', '==', null), where('end', '>', new Date())];
      return (await readDocuments(scope, 'time_blocks', constraints)).sort(compareByStart);
    },
  });
}

export function useSaveTimeBlockMutation(): ShopMutation<typeof saveTimeBlockOperation> {
  return useShopMutation(saveTimeBlockOperation, { invalidates: ['time_blocks'] });
}

export function useDeleteTimeBlockMutation(): ShopMutation<typeof deleteTimeBlockOperation> {
  return useShopMutation(deleteTimeBlockOperation, { invalidates: ['time_blocks'] });
}
