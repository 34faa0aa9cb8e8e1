import { getDatesInterval, type TimeBlock } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { useShop } from '../hooks/use-shop';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

/** The blocks that overlap the dates from `firstDate` to `lastDate`. */
export function useTimeBlocksQuery(firstDate: string, lastDate: string): UseQueryResult<TimeBlock[]> {
  const scope = useShopScope();
  const { start, end } = getDatesInterval(firstDate, lastDate, useShop().timezone);
  return useQuery({
    queryKey: getShopQueryKey(scope, 'time_blocks', firstDate, lastDate),
    queryFn: () =>
      readDocuments(scope, 'time_blocks', [where('end', '>', new Date(start)), where('start', '<', new Date(end))]),
  });
}
