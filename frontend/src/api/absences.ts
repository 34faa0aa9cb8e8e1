import { deleteAbsenceOperation, saveAbsenceOperation, type Absence } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore/lite';
import { useToday } from '../hooks/use-clock';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

const LAST_SUPPORTED_DATE = '2099-12-31';

export function readAbsences(scope: ShopScope, firstDate: string, lastDate: string): Promise<Absence[]> {
  return readDocuments(scope, 'absences', [where('end_date', '>=', firstDate), where('start_date', '<=', lastDate)]);
}

/** The absences of all workers that include a date from `firstDate` to `lastDate`, by end date. */
export function useAbsencesQuery(firstDate: string, lastDate: string): UseQueryResult<Absence[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'absences', firstDate, lastDate),
    queryFn: () => readAbsences(scope, firstDate, lastDate),
  });
}

/** The absences that have not ended. */
export function useUpcomingAbsencesQuery(): UseQueryResult<Absence[]> {
  return useAbsencesQuery(useToday(), LAST_SUPPORTED_DATE);
}

export function useSaveAbsenceMutation(): ShopMutation<typeof saveAbsenceOperation> {
  return useShopMutation(saveAbsenceOperation, { invalidates: ['absences'] });
}

export function useDeleteAbsenceMutation(): ShopMutation<typeof deleteAbsenceOperation> {
  return useShopMutation(deleteAbsenceOperation, { invalidates: ['absences'] });
}
