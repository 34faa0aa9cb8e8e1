import {
  inviteMemberOperation,
  leaveShopOperation,
  removeMemberOperation,
  revokeInvitationOperation,
  transferOwnershipOperation,
  type Invitation,
  type Member,
} from '@chairday/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'firebase/firestore/lite';
import { readDocuments } from './read-documents';
import { getShopQueryKey, useShopScope } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

/** For the owner only, who is listed first. */
export function useMembersQuery(): UseQueryResult<Member[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'members', 'all'),
    staleTime: 0,
    queryFn: async () => {
      const members = await readDocuments(scope, 'members', [orderBy('email')]);
      return [...members.filter(({ role }) => role === 'owner'), ...members.filter(({ role }) => role !== 'owner')];
    },
  });
}

/** For the owner only. */
export function useSentInvitationsQuery(): UseQueryResult<Invitation[]> {
  const scope = useShopScope();
  return useQuery({
    queryKey: getShopQueryKey(scope, 'invitations'),
    staleTime: 0,
    queryFn: () => readDocuments(scope, 'invitations', [orderBy('email')]),
  });
}

export function useInviteMemberMutation(): ShopMutation<typeof inviteMemberOperation> {
  return useShopMutation(inviteMemberOperation, { invalidates: ['invitations', 'members'], handledErrors: 'all' });
}

export function useRevokeInvitationMutation(): ShopMutation<typeof revokeInvitationOperation> {
  return useShopMutation(revokeInvitationOperation, { invalidates: ['invitations', 'members'] });
}

export function useRemoveMemberMutation(): ShopMutation<typeof removeMemberOperation> {
  return useShopMutation(removeMemberOperation, { invalidates: ['members'] });
}

export function useTransferOwnershipMutation(): ShopMutation<typeof transferOwnershipOperation> {
  return useShopMutation(transferOwnershipOperation, { invalidates: ['shop'] });
}

/** The reload of the membership is then refused, which closes the shop. */
export function useLeaveShopMutation(): ShopMutation<typeof leaveShopOperation> {
  return useShopMutation(leaveShopOperation, { invalidates: ['shop'] });
}
