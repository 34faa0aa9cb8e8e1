import {
  IMPORT_LIMITS,
  importCustomersOperation,
  previewCustomerImportOperation,
  type CustomerDetails,
} from '@chairday/domain';
import { useMutation, useQueryClient, type MutationStatus } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { callOperation } from './call-operation';
import { useShopScope } from './shop-scope';
import { invalidateResources, useShopMutation, type ShopMutation } from './use-shop-mutation';

const PREVIEW_TIMEOUT_MS = 120_000;
const BATCH_TIMEOUT_MS = 60_000;

export function usePreviewImportMutation(): ShopMutation<typeof previewCustomerImportOperation> {
  return useShopMutation(previewCustomerImportOperation, {
    invalidates: [],
    handledErrors: 'all',
    timeoutMs: PREVIEW_TIMEOUT_MS,
  });
}

export interface CustomerImport {
  status: MutationStatus;
  error: Error | null;
  importedCount: number;
  /** After a failure, it continues with the batch that failed. */
  start: () => void;
}

/** Stores `customers` batch by batch. It stops after the current batch when the caller unmounts. */
export function useCustomerImport(customers: CustomerDetails[]): CustomerImport {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  const [importedCount, setImportedCount] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const { status, error, mutate } = useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: async (firstIndex: number) => {
      for (
        let index = firstIndex;
        index < customers.length && isMountedRef.current;
        index += IMPORT_LIMITS.customersPerRequest
      ) {
        const batch = customers.slice(index, index + IMPORT_LIMITS.customersPerRequest);
        await callOperation(
          scope.firebase,
          importCustomersOperation,
          { shop_id: scope.shopId, customers: batch },
          BATCH_TIMEOUT_MS,
        );
        setImportedCount(index + batch.length);
      }
    },
    onSettled: () => invalidateResources(queryClient, scope, ['customers']),
  });
  return { status, error, importedCount, start: () => mutate(importedCount) };
}
