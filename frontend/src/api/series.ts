import { compareByStart, type Appointment, type Series } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { readDocument, readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

export interface SeriesWithOccurrences extends Series {
  /** In every status, by start. */
  occurrences: Appointment[];
}

export function useSeriesQuery(seriesId: string): UseQueryResult<SeriesWithOccurrences> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'series', seriesId),
    queryFn: async () => {
      const [series, occurrences] = await Promise.all([
        readDocument(scope, 'series', seriesId),
        readDocuments(scope, 'appointments', [where('series_id', '==', seriesId)]),
      ]);
      return { ...series, occurrences: occurrences.sort(compareByStart) };
    },
  });
}
