import type { Category, Product, Service, ShopDocuments } from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';

function useCatalogQuery<Name extends 'categories' | 'services' | 'products'>(
  name: Name,
): UseQueryResult<ShopDocuments[Name][]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, name),
    queryFn: () => readDocuments(scope, name, [orderBy('sort')]),
  });
}

export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useCatalogQuery('categories');
}

/** Unavailable and archived services included: filter with `isOffered`. */
export function useServicesQuery(): UseQueryResult<Service[]> {
  return useCatalogQuery('services');
}

/** Unavailable and archived products included: filter with `isOffered`. */
export function useProductsQuery(): UseQueryResult<Product[]> {
  return useCatalogQuery('products');
}
