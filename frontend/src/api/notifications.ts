import { listFailedMessages, type FailedMessage, type MemberAlert } from '@chairday/domain';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { doc, limit, orderBy, updateDoc, where, type QueryConstraint } from 'firebase/firestore/lite';
import { useMember, type Membership } from '../hooks/use-shop';
import { countDocuments, READ_TIMEOUT_MS, readDocuments } from './read-documents';
import { awaitRequest } from './request-errors';
import { getShopQueryKey, useShopScope, type ShopScope } from './shop-scope';

/** The badge shows a larger count as "9+". */
export const MAX_BADGE_COUNT = 9;
/** One message has a log for each channel. */
const LOGS_PER_MESSAGE = 2;

const NEWEST_FIRST = orderBy('created_at', 'desc');

async function readFailedMessages(
  scope: ShopScope,
  maxCount: number,
  constraints: QueryConstraint[] = [],
): Promise<FailedMessage[]> {
  const logs = await readDocuments(scope, 'notification_logs', [
    where('status', '==', 'failed'),
    where('resolution', '==', null),
    ...constraints,
    NEWEST_FIRST,
    limit(maxCount * LOGS_PER_MESSAGE),
  ]);
  return listFailedMessages(logs).slice(0, maxCount);
}

/** The newest `maxCount` alerts that the member did not cause. */
export function useMemberAlertsQuery(maxCount: number): UseQueryResult<MemberAlert[]> {
  const scope = useShopScope();
  const userId = useMember().user_id;
  return useQuery({
    queryKey: getShopQueryKey(scope, 'member_alerts', 'list', userId, maxCount),
    queryFn: () =>
      readDocuments(scope, 'member_alerts', [where('actor_id', '!=', userId), NEWEST_FIRST, limit(maxCount)]),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** The newest `maxCount` failed messages that nobody has resolved. */
export function useFailedMessagesQuery(maxCount: number): UseQueryResult<FailedMessage[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'notification_logs', 'failed', maxCount),
    queryFn: () => readFailedMessages(scope, maxCount),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** The alerts and failed messages since the member last opened Notifications. It stops counting past the badge's limit. */
export function useUnreadCount(): number {
  const scope = useShopScope();
  const { user_id, notifications_read_at } = useMember();
  const isUnread = where('created_at', '>', new Date(notifications_read_at));
  const maxCount = MAX_BADGE_COUNT + 1;
  const { data: alertCount = 0 } = useQuery({
    queryKey: getShopQueryKey(scope, 'member_alerts', 'unread', user_id, notifications_read_at),
    queryFn: () =>
      countDocuments(scope, 'member_alerts', [
        where('actor_id', '!=', user_id),
        isUnread,
        NEWEST_FIRST,
        limit(maxCount),
      ]),
  });
  const { data: failureCount = 0 } = useQuery({
    queryKey: getShopQueryKey(scope, 'notification_logs', 'unread', notifications_read_at),
    queryFn: async () => (await readFailedMessages(scope, maxCount, [isUnread])).length,
  });
  return alertCount + failureCount;
}

/** Takes the `created_at` of the newest row, so the phone's clock is irrelevant. A failure leaves the badge as it is. */
export function useMarkReadMutation(): UseMutationResult<void, Error, number> {
  const scope = useShopScope();
  const queryClient = useQueryClient();
  const userId = useMember().user_id;
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (readAt: number) => {
      const reference = doc(scope.firebase.liteFirestore, 'shops', scope.shopId, 'members', userId);
      return awaitRequest(updateDoc(reference, { notifications_read_at: new Date(readAt) }), READ_TIMEOUT_MS);
    },
    onSuccess: (_result, readAt) => {
      queryClient.setQueryData<Membership>(
        getShopQueryKey(scope, 'shop'),
        (membership) =>
          membership && { ...membership, member: { ...membership.member, notifications_read_at: readAt } },
      );
    },
  });
}
