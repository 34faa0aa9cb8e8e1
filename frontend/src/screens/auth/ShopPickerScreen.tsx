import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedInvitationsQuery, useUserShopsQuery } from '../../api/user-shops';
import { InvitationCard } from '../../components/auth/InvitationCard';
import { RequestError } from '../../components/auth/RequestError';
import { AccountExitCard } from '../../components/settings/AccountExitCard';
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryContent,
  Screen,
  Section,
} from '../../components/ui';
import type { Membership } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';
import type { OnboardingRoutes } from '../../navigation/onboarding-routes';
import { selectShop } from '../../stores/session';

function ShopList({ memberships }: { memberships: Membership[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {memberships.map(({ shop, member }) => (
        <ListRow
          key={shop.id}
          leading={<Avatar name={shop.name} photoUrl={shop.banner_url} size={48} />}
          title={shop.name}
          subtitle={joinDetails(t(`account.roles.${member.role}`), shop.address)}
          onPress={() => selectShop(shop.id)}
        />
      ))}
    </ListCard>
  );
}

export function ShopPickerScreen({ navigation }: NativeStackScreenProps<OnboardingRoutes, 'ShopPicker'>): ReactNode {
  const { t } = useTranslation();
  const shopsQuery = useUserShopsQuery();
  const invitationsQuery = useReceivedInvitationsQuery();
  const invitations = invitationsQuery.data ?? [];
  const isFirstShop = shopsQuery.data?.length === 0;
  const hasNoChoice = isFirstShop && invitationsQuery.data?.length === 0;
  const reloadChoices = (): Promise<unknown> => Promise.all([shopsQuery.refetch(), invitationsQuery.refetch()]);

  // Only once: going back shows this screen, to wait for an invitation or to sign out.
  const hasRedirectedRef = useRef(false);
  useEffect(() => {
    if (!hasNoChoice || hasRedirectedRef.current) return;
    hasRedirectedRef.current = true;
    navigation.navigate('CreateShop', { isFirstShop: true });
  }, [hasNoChoice, navigation]);

  function renderShops(memberships: Membership[]): ReactNode {
    if (memberships.length > 0) return <ShopList memberships={memberships} />;
    if (invitationsQuery.isPending) return <ListSkeleton rowCount={2} />;
    return (
      invitations.length === 0 && (
        <EmptyState illustration="chair" title={t('auth.picker.empty')} message={t('auth.picker.emptyMessage')} />
      )
    );
  }

  return (
    <Screen
      title={t('auth.picker.title')}
      actions={
        <IconButton
          icon="refresh"
          label={t('auth.picker.refresh')}
          isDisabled={invitationsQuery.isFetching}
          onPress={() => void reloadChoices()}
        />
      }
      onRefresh={reloadChoices}
      footer={
        <Button
          icon="add"
          variant={hasNoChoice ? 'primary' : 'secondary'}
          label={t('auth.picker.create')}
          onPress={() => navigation.navigate('CreateShop', { isFirstShop })}
        />
      }
    >
      <QueryContent query={{ ...shopsQuery, refetch: reloadChoices }} skeleton={<ListSkeleton rowCount={2} />}>
        {renderShops}
      </QueryContent>
      {invitations.length > 0 && (
        <Section title={t('auth.picker.invitations')}>
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.shop_id} invitation={invitation} />
          ))}
        </Section>
      )}
      {shopsQuery.isSuccess && invitationsQuery.isError && (
        <Section title={t('auth.picker.invitations')}>
          <RequestError error={invitationsQuery.error} onRetry={() => void invitationsQuery.refetch()} />
        </Section>
      )}
      <Section title={t('account.title')}>
        <AccountExitCard offersDeletion={isFirstShop} />
      </Section>
    </Screen>
  );
}
