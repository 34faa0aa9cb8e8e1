import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopHeader } from '../../components/settings/ShopHeader';
import { SwitchShopRow } from '../../components/settings/SwitchShopRow';
import {
  useCatalogSummary,
  useHoursSummary,
  useMembersSummary,
  useProfileSummary,
  useStoriesSummary,
  useTeamSummary,
} from '../../components/settings/use-shop-summaries';
import { ListCard, ListRow, Screen, Section } from '../../components/ui';
import { useMember, useShop } from '../../hooks/use-shop';
import { LANGUAGE_NAMES } from '../../i18n';
import { getZoneCity } from '../../i18n/regions';
import { useShopNavigation } from '../../navigation/routes';

function RunSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  return (
    <Section title={t('settings.tab.run')}>
      <ListCard>
        <ListRow
          icon="people-outline"
          title={t('settings.tab.team')}
          subtitle={useTeamSummary()}
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          icon="cut-outline"
          title={t('settings.tab.catalog')}
          subtitle={useCatalogSummary()}
          onPress={() => navigation.navigate('Catalog')}
        />
        <ListRow
          icon="time-outline"
          title={t('settings.tab.hours')}
          subtitle={useHoursSummary()}
          onPress={() => navigation.navigate('OpeningHours')}
        />
      </ListCard>
    </Section>
  );
}

function ShowSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  return (
    <Section title={t('settings.tab.show')}>
      <ListCard>
        <ListRow
          icon="images-outline"
          title={t('settings.tab.stories')}
          subtitle={useStoriesSummary()}
          onPress={() => navigation.navigate('Stories')}
        />
        <ListRow
          icon="storefront-outline"
          title={t('settings.profile.title')}
          subtitle={useProfileSummary()}
          onPress={() => navigation.navigate('ShopProfile')}
        />
      </ListCard>
    </Section>
  );
}

function MembersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  return (
    <ListRow
      icon="key-outline"
      title={t('settings.members.title')}
      subtitle={useMembersSummary()}
      onPress={() => navigation.navigate('Members')}
    />
  );
}

function SettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const shop = useShop();
  const { role } = useMember();
  return (
    <Section title={t('settings.tab.settings')}>
      <ListCard>
        <ListRow
          icon="checkmark-done-outline"
          title={t('settings.rules.title')}
          subtitle={t(`settings.tab.${shop.online_booking_enabled ? shop.confirm_mode : 'off'}Summary`)}
          onPress={() => navigation.navigate('BookingRules')}
        />
        {role === 'owner' && <MembersRow />}
        <ListRow
          icon="earth-outline"
          title={t('settings.region.title')}
          subtitle={`${LANGUAGE_NAMES[shop.language]} · ${getZoneCity(shop.timezone)} · ${shop.currency}`}
          onPress={() => navigation.navigate('RegionSettings')}
        />
      </ListCard>
    </Section>
  );
}

function UserSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  return (
    <Section title={t('settings.tab.you')}>
      <ListCard>
        <ListRow
          icon="person-outline"
          title={t('account.title')}
          subtitle={useMember().email}
          onPress={() => navigation.navigate('Account')}
        />
        <SwitchShopRow />
      </ListCard>
    </Section>
  );
}

export function ShopScreen(): ReactNode {
  return (
    <Screen>
      <ShopHeader />
      <RunSection />
      <ShowSection />
      <SettingsSection />
      <UserSection />
    </Screen>
  );
}
