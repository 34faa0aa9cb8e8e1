import { parseSearchText, type Customer } from '@chairday/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore/lite';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { useShop } from '../hooks/use-shop';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

const RESULT_LIMIT = 30;

/** The first customers that match `searchText`. Blank text gives the customers with the latest activity. */
export function useCustomerSearchQuery(searchText: string): UseQueryResult<Customer[]> {
  const scope = useShopScope();
  const tokens = parseSearchText(useDebouncedValue(searchText), useShop().country);
  return useQuery({
    queryKey: getShopQueryKey(scope, 'customers', 'search', tokens),
    placeholderData: keepPreviousData,
    queryFn: async () => {
      const [firstToken] = tokens;
      const constraints = firstToken
        ? [where('search_tokens', 'array-contains', firstToken), orderBy('normalized_name')]
        : [orderBy('updated_at', 'desc')];
      const customers = await readDocuments(scope, 'customers', [...constraints, limit(RESULT_LIMIT)]);
      return customers.filter((customer) => tokens.every((token) => customer.search_tokens.includes(token)));
    },
  });
}
