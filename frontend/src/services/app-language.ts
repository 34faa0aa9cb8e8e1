import type { Language } from '@chairday/domain';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { getDeviceLanguage } from '../i18n';
import { usePreferencesStore } from '../stores/preferences';

/** Null follows the phone. Native views take their direction at launch, so a change of direction reloads the app. */
export async function changeAppLanguage(language: Language | null): Promise<void> {
  const isRtl = (language ?? getDeviceLanguage()) === 'ar';
  I18nManager.allowRTL(isRtl || language === null);
  I18nManager.forceRTL(language === 'ar');
  // The store resolves once the choice is in storage, where the reloaded app reads it.
  await usePreferencesStore.setState({ language });
  if (isRtl !== I18nManager.getConstants().isRTL) await reloadAppAsync();
}
