import { isRefusal } from '@chairday/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembershipSubscription } from '../api/membership-subscription';
import { useMembershipQuery } from '../api/shop';
import { LiveConnection } from '../components/connection/LiveConnection';
import { OfflineCopy } from '../components/connection/OfflineCopy';
import { PushListener } from '../components/notifications/PushListener';
import { Button, QueryContent, Screen, showToast } from '../components/ui';
import { MembershipContext } from '../hooks/use-shop';
import { i18next } from '../i18n';
import { selectShop } from '../stores/session';
import { NavigationRoot } from './NavigationRoot';
import { ShopStack } from './ShopStack';

interface OpenShopProps {
  shopId: string;
  userId: string;
}

function ShopContent({ shopId, userId }: OpenShopProps): ReactNode {
  const { t } = useTranslation();
  const membershipQuery = useMembershipQuery(shopId, userId);
  const hasLostAccess = isRefusal(membershipQuery.error, 'not_permitted', 'not_found');
  const name = membershipQuery.data?.shop.name;
  useMembershipSubscription(shopId, userId);

  useEffect(() => {
    if (!hasLostAccess) return;
    if (name !== undefined) showToast({ message: i18next.t('auth.picker.accessEnded', { name }) });
    selectShop(null);
  }, [hasLostAccess, name]);

  if (hasLostAccess) return null;
  if (membershipQuery.data === undefined) {
    const pickerButton = <Button variant="secondary" label={t('auth.picker.title')} onPress={() => selectShop(null)} />;
    return (
      <Screen footer={membershipQuery.isError && pickerButton}>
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

/** Shows the shop's screens from the offline copy or the server, until the user loses access to it. */
export function OpenShop(props: OpenShopProps): ReactNode {
  return (
    <OfflineCopy {...props}>
      <ShopContent {...props} />
    </OfflineCopy>
  );
}
