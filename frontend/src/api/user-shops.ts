import {
  acceptInvitationOperation,
  createShopOperation,
  declineInvitationOperation,
  listInvitationsOperation,
  memberSchema,
  parseStoredDocument,
  type ReceivedInvitation,
  type ResponseOf,
} from '@chairday/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { collectionGroup, getDocs, query, where } from 'firebase/firestore/lite';
import type { Membership } from '../hooks/use-shop';
import { useServices } from '../services/app-services';
import { selectShop, useSessionUser } from '../stores/session';
import { callOperation, type RequestInput } from './call-operation';
import type { FirebaseClient } from './firebase-client';
import { READ_TIMEOUT_MS } from './read-documents';
import { awaitRequest } from './request-errors';
import { readShop } from './shop';

const USER_QUERY_KEY = 'user';

async function readMemberships(firebase: FirebaseClient, userId: string): Promise<Membership[]> {
  const membersQuery = query(collectionGroup(firebase.liteFirestore, 'members'), where('user_id', '==', userId));
  const { docs } = await awaitRequest(getDocs(membersQuery), READ_TIMEOUT_MS);
  const members = docs
    .map((document) => parseStoredDocument(memberSchema, document))
    .sort((first, second) => first.created_at - second.created_at);
  return Promise.all(members.map(async (member) => ({ member, shop: await readShop(firebase, member.shop_id) })));
}

/** Not cached, here and below: a shop that the user has just left must not show again. */
export function useUserShopsQuery(): UseQueryResult<Membership[]> {
  const { firebase } = useServices();
  const userId = useSessionUser().id;
  return useQuery({
    queryKey: [USER_QUERY_KEY, userId, 'shops'],
    gcTime: 0,
    enabled: userId !== '',
    queryFn: () => readMemberships(firebase, userId),
  });
}

export function useReceivedInvitationsQuery(): UseQueryResult<ReceivedInvitation[]> {
  const { firebase } = useServices();
  const userId = useSessionUser().id;
  return useQuery({
    queryKey: [USER_QUERY_KEY, userId, 'invitations'],
    gcTime: 0,
    enabled: userId !== '',
    queryFn: async () => (await callOperation(firebase, listInvitationsOperation, {})).invitations,
  });
}

/** Accepting opens the shop. */
export function useAnswerInvitationMutation(shopId: string): UseMutationResult<unknown, Error, 'accept' | 'decline'> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer) => {
      const operation = answer === 'accept' ? acceptInvitationOperation : declineInvitationOperation;
      return callOperation(firebase, operation, { shop_id: shopId });
    },
    onSettled: async (_response, error, answer) => {
      if (error === null && answer === 'accept') selectShop(shopId);
      else await queryClient.invalidateQueries({ queryKey: [USER_QUERY_KEY] });
    },
  });
}

/** Opens the new shop. */
export function useCreateShopMutation(): UseMutationResult<
  ResponseOf<typeof createShopOperation>,
  Error,
  RequestInput<typeof createShopOperation>
> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => callOperation(firebase, createShopOperation, request),
    onSuccess: ({ shop_id }) => selectShop(shop_id),
    // A call that timed out may have created the shop.
    onError: () => void queryClient.invalidateQueries({ queryKey: [USER_QUERY_KEY] }),
  });
}
