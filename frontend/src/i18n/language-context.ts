import type { Language } from '@chairday/domain';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useIsRtl(): boolean {
  return useLanguage() === 'ar';
}

/** Keeps a phone number, address or amount left-to-right inside right-to-left text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}
