import {
  countDaysBetween,
  createMoneyFormatter,
  createTimeFormatter,
  formatPhone,
  type Interval,
  type Language,
  type TimeFormatter,
} from '@chairday/domain';
import { getCalendars, getLocales } from 'expo-localization';
import { i18next } from '.';
import { isolateLtr } from './language-context';

const RELATIVE_DAY_KEYS: Record<number, 'common.yesterday' | 'common.today' | 'common.tomorrow'> = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

export interface Formatter extends TimeFormatter {
  locale: string;
  formatMoney: (amountMinor: number) => string;
  formatTimeRange: (interval: Interval) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan", with the year when it is not `today`'s. */
  formatDay: (date: string, today: string) => string;
  formatDuration: (durationMin: number) => string;
  formatPhone: (phone: string) => string;
  formatList: (items: readonly string[]) => string;
}

/** The app's language with the phone's region. Digits are Latin in every language, as phone numbers are. */
export function getLocale(language: Language): string {
  const { regionCode } = getLocales()[0];
  return `${language}${regionCode ? `-${regionCode}` : ''}-u-ca-gregory-nu-latn`;
}

function getDeviceHourCycle(): 'h12' | 'h23' | undefined {
  const { uses24hourClock } = getCalendars()[0];
  if (typeof uses24hourClock !== 'boolean') return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

export function createFormatter(language: Language, timeZone: string, currency: string): Formatter {
  const t = i18next.getFixedT(language);
  const locale = getLocale(language);
  const time = createTimeFormatter({ locale, timeZone, hourCycle: getDeviceHourCycle() });

  return {
    ...time,
    locale,
    formatMoney: createMoneyFormatter(currency, locale),
    formatTimeRange: ({ start, end }) => `${time.formatTime(start)} – ${time.formatTime(end)}`,
    formatPhone: (phone) => (language === 'ar' ? isolateLtr(formatPhone(phone)) : formatPhone(phone)),
    formatList: (items) => items.join(t('common.listSeparator')),
    formatDay(date, today) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
      if (key) return t(key);
      return time.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
    },
    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) return t('common.duration.minutes', { minutes });
      return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    },
  };
}
