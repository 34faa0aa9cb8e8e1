// Hermes has no Intl.PluralRules. The polyfill leaves a runtime that has it unchanged.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { languageSchema, type Language } from '@chairday/domain';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ar } from './ar';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', ar: 'العربية' };

/** The first of the phone's languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map((locale) => languageSchema.safeParse(locale.languageCode).data);
  return languages.find((language) => language !== undefined) ?? 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr }, ar: { translation: ar } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders values as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export { i18next };
