import type { Member, Shop } from '@chairday/domain';
import { createContext, useContext } from 'react';

export interface Membership {
  shop: Shop;
  member: Member;
}

export const MembershipContext = createContext<Membership | null>(null);

function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (membership === null) throw new Error('useShop and useMember require a MembershipContext provider');
  return membership;
}

/** The open shop. */
export function useShop(): Shop {
  return useMembership().shop;
}

/** The signed-in user's member document in the open shop. */
export function useMember(): Member {
  return useMembership().member;
}
