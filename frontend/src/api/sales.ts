import { saveSaleOperation, voidSaleOperation, type Sale, type SaleChangeResult } from '@chairday/domain';
import { skipToken, useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import * as live from 'firebase/firestore';
import { where } from 'firebase/firestore/lite';
import { useEffect } from 'react';
import { APPOINTMENT_RESOURCES } from './appointment-changes';
import { storeAppointments } from './appointments';
import { readDocument, readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';
import { invalidateResources, useShopMutation, type ShopMutation } from './use-shop-mutation';

function getDetailKey(scope: ShopScope, saleId: string | null): QueryKey {
  return getShopQueryKey(scope, 'sales', 'detail', saleId);
}

/** Reads nothing while `saleId` is null. */
export function useSaleQuery(saleId: string | null): UseQueryResult<Sale> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getDetailKey(scope, saleId),
    queryFn: saleId === null ? skipToken : () => readDocument(scope, 'sales', saleId),
  });
}

/** The sales of `date`, voided ones included. */
export function useDaySalesQuery(date: string): UseQueryResult<Sale[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'sales', 'date', date),
    queryFn: () => readDocuments(scope, 'sales', [where('date', '==', date)]),
  });
}

/** Reloads sales and totals when any device changes a sale. A sale of products alone has no appointment to signal it. */
export function useSalesListener(): void {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  useEffect(() => {
    const latestChange = live.query(
      live.collection(scope.firebase.firestore, 'shops', scope.shopId, 'sales'),
      live.where('updated_at', '>', new Date()),
      live.orderBy('updated_at', 'desc'),
      live.limit(1),
    );
    const reloadSales = (): void => invalidateResources(queryClient, scope, ['sales', 'daily_stats']);
    const handleSnapshot = (snapshot: live.QuerySnapshot): void => {
      if (!snapshot.empty) reloadSales();
    };
    // After a listener error, the reload shows the cause on screen.
    return live.onSnapshot(latestChange, handleSnapshot, reloadSales);
  }, [queryClient, scope]);
}

type SaleOperation = typeof saveSaleOperation | typeof voidSaleOperation;

/** `onSaved` runs before the new version replaces the form that sent the request, and also after it has closed. */
function useSaleMutation<Definition extends SaleOperation>(
  operation: Definition,
  onSaved: (sale: Sale) => void,
): ShopMutation<Definition> {
  return useShopMutation(operation, {
    invalidates: [...APPOINTMENT_RESOURCES, 'sales'],
    updateCache: ({ sale, appointments }: SaleChangeResult, queryClient, scope) => {
      onSaved(sale);
      queryClient.setQueryData(getDetailKey(scope, sale.id), sale);
      storeAppointments(queryClient, scope, appointments);
    },
  });
}

export function useSaveSaleMutation(onSaved: (sale: Sale) => void): ShopMutation<typeof saveSaleOperation> {
  return useSaleMutation(saveSaleOperation, onSaved);
}

export function useVoidSaleMutation(onSaved: (sale: Sale) => void): ShopMutation<typeof voidSaleOperation> {
  return useSaleMutation(voidSaleOperation, onSaved);
}
