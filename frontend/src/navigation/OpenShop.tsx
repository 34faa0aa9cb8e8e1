import { isRefusal } from '@chairday/domain';
import { useEffect, type ReactNode } from 'react';
import { useMembershipQuery } from '../api/shop';
import { LiveConnection } from '../components/connection/LiveConnection';
import { PushListener } from '../components/notifications/PushListener';
import { QueryContent, Screen } from '../components/ui';
import { MembershipContext } from '../hooks/use-shop';
import { selectShop } from '../stores/session';
import { NavigationRoot } from './NavigationRoot';
import { ShopStack } from './ShopStack';

/** Loads the shop and the user's membership, then shows the shop's screens. */
export function OpenShop({ shopId, userId }: { shopId: string; userId: string }): ReactNode {
  const membershipQuery = useMembershipQuery(shopId, userId);
  const hasLostAccess = isRefusal(membershipQuery.error, 'not_permitted', 'not_found');

  useEffect(() => {
    if (hasLostAccess) selectShop(null);
  }, [hasLostAccess]);

  if (membershipQuery.data === undefined) {
    return (
      <Screen>
        <QueryContent query={membershipQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <MembershipContext value={membershipQuery.data}>
      <NavigationRoot>
        <ShopStack />
        <LiveConnection />
        <PushListener />
      </NavigationRoot>
    </MembershipContext>
  );
}
