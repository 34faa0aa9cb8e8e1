// Hermes has no Intl.DisplayNames, so the app bundles these names. They come from the CLDR data in Node.js.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { countrySchema, currencySchema, languageSchema, listCountryTimeZones } from '@chairday/domain';
import currenciesByCountry from 'country-to-currency';
import moment from 'moment-timezone';
import { ROOT_DIRECTORY } from '../paths';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'frontend/src/i18n/region-data.json');
/** For a country whose currency is newer than the ISO 4217 table in `currency-codes`. */
const FALLBACK_CURRENCY = 'USD';

function getNames(type: 'region' | 'currency', code: string): Record<string, string | undefined> {
  return Object.fromEntries(
    languageSchema.options.map((language) => [language, new Intl.DisplayNames(language, { type }).of(code)]),
  );
}

/** The zones located in `country`, most populous first. The IANA table also lists neighbours with the same clock. */
function listOwnZones(country: string): string[] {
  const locale: Intl.Locale & { timeZones?: string[]; getTimeZones?: () => string[] | undefined } = new Intl.Locale(
    `und-${country}`,
  );
  const cldrZones = locale.getTimeZones?.() ?? locale.timeZones ?? [];
  const getPopulation = (zone: string): number => moment.tz.zone(zone)?.population ?? 0;
  return listCountryTimeZones(country)
    .filter((timeZone) => cldrZones.includes(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone))
    .sort((first, second) => getPopulation(second) - getPopulation(first));
}

const countries = Object.entries(currenciesByCountry)
  .filter(([code]) => countrySchema.safeParse(code).success && listCountryTimeZones(code).length > 0)
  .map(([code, currency]) => ({
    code,
    currency: currencySchema.safeParse(currency).data ?? FALLBACK_CURRENCY,
    zones: listOwnZones(code),
    ...getNames('region', code),
  }));
const currencies = [...new Set(countries.map((country) => country.currency))]
  .sort()
  .map((code) => ({ code, ...getNames('currency', code) }));

writeFileSync(OUTPUT_PATH, JSON.stringify({ countries, currencies }));
