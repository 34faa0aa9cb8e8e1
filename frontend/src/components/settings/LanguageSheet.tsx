import { languageSchema, type Language } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n';
import { changeAppLanguage } from '../../services/app-language';
import { usePreferencesStore } from '../../stores/preferences';
import { OptionSheet, type Option } from '../ui';

export const LANGUAGE_OPTIONS: Option<Language>[] = languageSchema.options.map((value) => ({
  value,
  title: LANGUAGE_NAMES[value],
}));

/** Chooses the app's language on this phone. */
export function LanguageSheet(): ReactNode {
  const { t } = useTranslation();
  const language = usePreferencesStore((preferences) => preferences.language);
  return (
    <OptionSheet<Language | null>
      title={t('account.language')}
      subtitle={t('account.languageRestart')}
      options={[{ value: null, title: t('account.followPhone') }, ...LANGUAGE_OPTIONS]}
      value={language}
      onSelect={(choice) => void changeAppLanguage(choice)}
    />
  );
}
