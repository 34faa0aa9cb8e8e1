import {
  addSuggestedServicesOperation,
  deleteCategoryOperation,
  ITEM_COLLECTIONS,
  orderCategories,
  reorderCategoriesOperation,
  saveCategoryOperation,
  saveProductOperation,
  saveServiceOperation,
  setCatalogItemStateOperation,
  type CatalogItem,
  type Category,
  type Product,
  type Service,
  type ShopDocuments,
} from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';
import { storeSortedDocuments } from './sorted-lists';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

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

export function useSaveCategoryMutation(): ShopMutation<typeof saveCategoryOperation> {
  return useShopMutation(saveCategoryOperation, {
    invalidates: ['categories'],
    updateCache: (category, queryClient, scope) =>
      storeSortedDocuments(queryClient, getShopQueryKey(scope, 'categories'), [category]),
  });
}

export function useDeleteCategoryMutation(): ShopMutation<typeof deleteCategoryOperation> {
  return useShopMutation(deleteCategoryOperation, { invalidates: ['categories'] });
}

export function useReorderCategoriesMutation(): ShopMutation<typeof reorderCategoriesOperation> {
  return useShopMutation(reorderCategoriesOperation, {
    invalidates: ['categories'],
    updateOptimistically: ({ kind, ids }, queryClient, scope) => {
      const queryKey = getShopQueryKey(scope, 'categories');
      const cached = queryClient.getQueryData<Category[]>(queryKey)?.filter((category) => category.kind === kind);
      storeSortedDocuments(queryClient, queryKey, orderCategories(cached ?? [], ids));
    },
  });
}

export function useSaveServiceMutation(): ShopMutation<typeof saveServiceOperation> {
  return useShopMutation(saveServiceOperation, {
    invalidates: ['services', 'categories', 'workers'],
    updateCache: (service, queryClient, scope) =>
      storeSortedDocuments(queryClient, getShopQueryKey(scope, 'services'), [service]),
  });
}

export function useSaveProductMutation(): ShopMutation<typeof saveProductOperation> {
  return useShopMutation(saveProductOperation, {
    invalidates: ['products', 'categories'],
    updateCache: (product, queryClient, scope) =>
      storeSortedDocuments(queryClient, getShopQueryKey(scope, 'products'), [product]),
  });
}

export function useSetCatalogItemStateMutation(): ShopMutation<typeof setCatalogItemStateOperation> {
  return useShopMutation(setCatalogItemStateOperation, {
    invalidates: ['services', 'products'],
    updateOptimistically: ({ kind, id, available, archived }, queryClient, scope) => {
      const queryKey = getShopQueryKey(scope, ITEM_COLLECTIONS[kind]);
      // A reload that started before this change would overwrite it.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<CatalogItem[]>(queryKey, (cached) =>
        cached?.map((item) => (item.id === id ? { ...item, available, archived } : item)),
      );
    },
  });
}

export function useAddSuggestedServicesMutation(): ShopMutation<typeof addSuggestedServicesOperation> {
  return useShopMutation(addSuggestedServicesOperation, {
    invalidates: ['services', 'categories', 'workers'],
    updateCache: (services, queryClient, scope) =>
      storeSortedDocuments(queryClient, getShopQueryKey(scope, 'services'), services),
  });
}
