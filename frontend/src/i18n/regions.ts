import {
  getUtcOffsetMs,
  isTimeZone,
  listCountryTimeZones,
  MINUTE_MS,
  toClockTime,
  type Language,
  type ShopRegion,
} from '@chairday/domain';
import { getCalendars, getLocales } from 'expo-localization';
import regionData from './region-data.json';

const FALLBACK_REGION: ShopRegion = { country: 'US', timezone: 'America/New_York', currency: 'USD', week_start: 0 };

export interface RegionName {
  code: string;
  name: string;
}

/** Sorted by name. `dev/scripts/generate-region-data.ts` writes the data. */
export function listRegionNames(kind: 'countries' | 'currencies', language: Language): RegionName[] {
  const { compare } = new Intl.Collator(language);
  return regionData[kind]
    .map((entry) => ({ code: entry.code, name: entry[language] }))
    .sort((first, second) => compare(first.name, second.name));
}

export function getRegionName(kind: 'countries' | 'currencies', code: string, language: Language): string {
  return regionData[kind].find((entry) => entry.code === code)?.[language] ?? code;
}

/** "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "UTC+05:30" */
export function formatZoneOffset(timeZone: string, now: number): string {
  const offsetMin = getUtcOffsetMs(now, timeZone) / MINUTE_MS;
  return `UTC${offsetMin < 0 ? '−' : '+'}${toClockTime(Math.abs(offsetMin))}`;
}

/** `region` in `country`, with that country's currency. The zone stays when the country has it. */
export function applyCountry(region: ShopRegion, country: string): ShopRegion {
  const zones = listCountryTimeZones(country);
  const currency = regionData.countries.find((entry) => entry.code === country)?.currency ?? region.currency;
  const timezone = zones.includes(region.timezone) ? region.timezone : (zones[0] ?? region.timezone);
  return { ...region, country, currency, timezone };
}

/** The phone's zone says more about where it is than its region setting, which often follows the language. */
export function suggestRegion(): ShopRegion {
  const { regionCode } = getLocales()[0];
  const { timeZone, firstWeekday } = getCalendars()[0];
  const deviceZone = timeZone !== null && isTimeZone(timeZone) ? timeZone : null;
  const countries = regionData.countries.map((entry) => entry.code);
  const zoneCountries = countries.filter(
    (code) => deviceZone !== null && listCountryTimeZones(code).includes(deviceZone),
  );
  const candidates = zoneCountries.length > 0 ? zoneCountries : countries;
  const country = candidates.find((code) => code === regionCode) ?? zoneCountries[0] ?? FALLBACK_REGION.country;
  const region = applyCountry(FALLBACK_REGION, country);
  return {
    ...region,
    timezone: deviceZone?.includes('/') ? deviceZone : region.timezone,
    // expo-localization counts Sunday as 1.
    week_start: firstWeekday === null ? 1 : firstWeekday - 1,
  };
}
