import type { DailyStats, DateRange } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

/** One document for each date of `range` that has had an appointment or a sale. */
export function useDailyStatsQuery({ firstDate, lastDate }: DateRange): UseQueryResult<DailyStats[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'daily_stats', firstDate, lastDate),
    queryFn: () => readDocuments(scope, 'daily_stats', [where('date', '>=', firstDate), where('date', '<=', lastDate)]),
  });
}
