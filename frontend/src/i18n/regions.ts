import { getUtcOffsetMs, isTimeZone, MINUTE_MS, toClockTime, type Language, type ShopRegion } from '@chairday/domain';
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

function findCountry(code: string | null): (typeof regionData.countries)[number] | undefined {
  return regionData.countries.find((country) => country.code === code);
}

/** Every zone with the name of its country. Those of `firstCountry` come first, then the others by country. */
export function listZones(firstCountry: string, language: Language): { zone: string; countryName: string }[] {
  const countries = listRegionNames('countries', language);
  return [
    ...countries.filter(({ code }) => code === firstCountry),
    ...countries.filter(({ code }) => code !== firstCountry),
  ].flatMap(({ code, name }) => (findCountry(code)?.zones ?? []).map((zone) => ({ zone, countryName: name })));
}

/** `region` in another country, with that country's currency. The zone stays when the country has it. */
export function applyCountry(region: ShopRegion, countryCode: string): ShopRegion {
  const { zones = [], currency = region.currency } = findCountry(countryCode) ?? {};
  const timezone = zones.includes(region.timezone) ? region.timezone : (zones[0] ?? region.timezone);
  return { ...region, country: countryCode, currency, timezone };
}

/** The phone's zone says more about where it is than its region setting, which often follows the language. */
export function suggestRegion(): ShopRegion {
  const { timeZone, firstWeekday } = getCalendars()[0];
  const deviceZone = timeZone?.includes('/') && isTimeZone(timeZone) ? timeZone : null;
  const zoneCountry = regionData.countries.find(({ zones }) => deviceZone !== null && zones.includes(deviceZone));
  const country = zoneCountry ?? findCountry(getLocales()[0].regionCode);
  const region = country ? applyCountry(FALLBACK_REGION, country.code) : FALLBACK_REGION;
  // expo-localization counts Sunday as 1.
  return {
    ...region,
    timezone: deviceZone ?? region.timezone,
    week_start: firstWeekday === null ? 1 : firstWeekday - 1,
  };
}
