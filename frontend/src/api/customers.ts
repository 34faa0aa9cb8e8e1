import type { Customer } from '@chairday/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readDocument } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

/** Reads nothing while `customerId` is null. */
export function useCustomerQuery(customerId: string | null): UseQueryResult<Customer> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'customers', 'detail', customerId),
    queryFn: customerId === null ? skipToken : () => readDocument(scope, 'customers', customerId),
  });
}
