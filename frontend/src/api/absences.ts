import type { Absence } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

/** The absences of all workers that include a date from `firstDate` to `lastDate`. */
export function useAbsencesQuery(firstDate: string, lastDate: string): UseQueryResult<Absence[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'absences', firstDate, lastDate),
    queryFn: () =>
      readDocuments(scope, 'absences', [where('end_date', '>=', firstDate), where('start_date', '<=', lastDate)]),
  });
}
