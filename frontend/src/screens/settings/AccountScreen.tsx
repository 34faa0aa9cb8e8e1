import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountExitCard } from '../../components/settings/AccountExitCard';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { LanguageSheet } from '../../components/settings/LanguageSheet';
import { PasswordSheet } from '../../components/settings/PasswordSheet';
import { ShopExitRow } from '../../components/settings/ShopExitRow';
import { SwitchShopRow } from '../../components/settings/SwitchShopRow';
import { Avatar, ListCard, ListRow, openSheet, Screen, Section } from '../../components/ui';
import { useMember, useShop } from '../../hooks/use-shop';
import { LANGUAGE_NAMES } from '../../i18n';
import { usePreferencesStore } from '../../stores/preferences';
import type { ColorScheme } from '../../theme';

function SignInCard(): ReactNode {
  const { t } = useTranslation();
  const { email, role } = useMember();
  const { name } = useShop();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={email} size={36} />}
        title={email}
        subtitle={t('account.roleAt', { role: t(`account.roles.${role}`), name })}
      />
      <ListRow
        icon="lock-closed-outline"
        title={t('account.password.title')}
        subtitle={t('account.password.hint')}
        requiresConnection
        onPress={() => openSheet(<PasswordSheet />)}
      />
    </ListCard>
  );
}

function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { language, colorScheme } = usePreferencesStore();
  return (
    <Section title={t('account.preferences')}>
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t('account.language')}
          subtitle={language === null ? t('account.followPhone') : LANGUAGE_NAMES[language]}
          onPress={() => openSheet(<LanguageSheet />)}
        />
        <ChoiceRow<ColorScheme | null>
          icon="contrast-outline"
          title={t('account.theme.title')}
          options={[
            { value: null, icon: 'phone-portrait-outline', title: t('account.followPhone') },
            { value: 'light', icon: 'sunny-outline', title: t('account.theme.light') },
            { value: 'dark', icon: 'moon-outline', title: t('account.theme.dark') },
          ]}
          value={colorScheme}
          onChange={(choice) => usePreferencesStore.setState({ colorScheme: choice })}
        />
      </ListCard>
    </Section>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.title')}>
      <SignInCard />
      <PreferencesSection />
      <Section title={t('account.shops')}>
        <ListCard>
          <SwitchShopRow />
          <ShopExitRow />
        </ListCard>
      </Section>
      <AccountExitCard />
    </Screen>
  );
}
