import {
  ACTIVE_STATUSES,
  eraseCustomerOperation,
  mergeCustomersOperation,
  saveCustomerOperation,
  setCustomerBlockedOperation,
  type Appointment,
  type Customer,
} from '@chairday/domain';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { limit, where } from 'firebase/firestore/lite';
import { readDocument, readDocuments } from './read-documents';
import { listPageItems, readPage, usePagedQuery, type Page, type PagedQuery, type SortedQuery } from './read-pages';
import { getShopQueryKey, useShopScope, type ShopResource, type ShopScope } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

const VISIT_PAGE_SIZES = { upcoming: 3, past: 8 };
const MAX_SAME_PHONE_COUNT = 6;
const HISTORY_TIMEOUT_MS = 60_000;

/** The customers, and everything that holds a copy of a customer's name. */
const CUSTOMER_RESOURCES: ShopResource[] = [
  'customers',
  'appointments',
  'appointment_events',
  'member_alerts',
  'notification_logs',
  'sales',
];

function getDetailKey(scope: ShopScope, customerId: string | null): QueryKey {
  return getShopQueryKey(scope, 'customers', 'detail', customerId);
}

/** Starts from a loaded list's copy when there is one. Reads nothing while `customerId` is null. */
export function useCustomerQuery(customerId: string | null): UseQueryResult<Customer> {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(scope, customerId),
    queryFn: customerId === null ? skipToken : () => readDocument(scope, 'customers', customerId),
    initialDataUpdatedAt: 0,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Customer>>>({
          queryKey: getShopQueryKey(scope, 'customers', 'list'),
          type: 'active',
        })
        .flatMap(([, list]) => (list ? listPageItems(list) : []))
        .find((customer) => customer.id === customerId),
  });
}

/** Other customers with the phone of `customer`: a second record of them, or their family. */
export function useSamePhoneCustomersQuery({ id, phone }: Customer): UseQueryResult<Customer[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'customers', 'phone', phone),
    queryFn:
      phone === null
        ? skipToken
        : () => readDocuments(scope, 'customers', [where('phone', '==', phone), limit(MAX_SAME_PHONE_COUNT)]),
    select: (customers) => customers.filter((customer) => customer.id !== id),
  });
}

export type VisitPeriod = keyof typeof VISIT_PAGE_SIZES;

function createVisitsQuery(customerId: string, period: VisitPeriod): SortedQuery<'appointments'> {
  const now = new Date();
  const periodFilters =
    period === 'past'
      ? [where('start', '<=', now)]
      : [where('status', 'in', ACTIVE_STATUSES), where('start', '>', now)];
  return {
    name: 'appointments',
    filters: [where('customer_id', '==', customerId), ...periodFilters],
    sortField: 'start',
    direction: period === 'past' ? 'desc' : 'asc',
    getSortValue: (appointment) => new Date(appointment.start),
  };
}

/** The appointments nearest to now come first. */
export function useCustomerVisitsQuery(customerId: string, period: VisitPeriod): PagedQuery<Appointment> {
  const scope = useShopScope();
  return usePagedQuery(getShopQueryKey(scope, 'customers', 'visits', customerId, period), (cursor) =>
    readPage(scope, createVisitsQuery(customerId, period), { cursor, pageSize: VISIT_PAGE_SIZES[period] }),
  );
}

export function useSaveCustomerMutation(): ShopMutation<typeof saveCustomerOperation> {
  return useShopMutation(saveCustomerOperation, {
    invalidates: CUSTOMER_RESOURCES,
    handledErrors: ['customer_exists', 'outdated_copy'],
    updateCache: (customer, queryClient, scope) =>
      void queryClient.setQueryData(getDetailKey(scope, customer.id), customer),
  });
}

export function useSetCustomerBlockedMutation(): ShopMutation<typeof setCustomerBlockedOperation> {
  return useShopMutation(setCustomerBlockedOperation, {
    invalidates: ['customers'],
    updateOptimistically: ({ customer_id, online_booking_blocked }, queryClient, scope) =>
      void queryClient.setQueryData<Customer>(
        getDetailKey(scope, customer_id),
        (customer) => customer && { ...customer, online_booking_blocked },
      ),
  });
}

export function useMergeCustomersMutation(): ShopMutation<typeof mergeCustomersOperation> {
  return useShopMutation(mergeCustomersOperation, { invalidates: CUSTOMER_RESOURCES, timeoutMs: HISTORY_TIMEOUT_MS });
}

export function useEraseCustomerMutation(): ShopMutation<typeof eraseCustomerOperation> {
  return useShopMutation(eraseCustomerOperation, { invalidates: CUSTOMER_RESOURCES, timeoutMs: HISTORY_TIMEOUT_MS });
}
