import { useContext } from 'react';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useLanguage } from '../i18n/language-context';
import { MembershipContext } from './use-shop';

// Constructing Intl formatters is slow on Hermes, so all components share one set.
const formatters = new Map<string, Formatter>();

/** Formats in the user's language, and in the open shop's time zone and currency. Without a shop: UTC and no currency. */
export function useFormatter(): Formatter {
  const language = useLanguage();
  const { timezone = 'UTC', currency = 'XXX' } = useContext(MembershipContext)?.shop ?? {};
  const key = `${language} ${timezone} ${currency}`;
  const formatter = formatters.get(key) ?? createFormatter(language, timezone, currency);
  formatters.set(key, formatter);
  return formatter;
}
