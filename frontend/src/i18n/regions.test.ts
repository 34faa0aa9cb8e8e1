import { getCalendars, getLocales } from 'expo-localization';
import { applyCountry, formatZoneOffset, suggestRegion } from './regions';

function setPhoneSettings(regionCode: string | null, timeZone: string): void {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  jest.mocked(getLocales).mockReturnValueOnce([{ ...locale, regionCode }]);
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...calendar, timeZone }]);
}

test.each([
  ['GB', 'Europe/London', { country: 'GB', timezone: 'Europe/London', currency: 'GBP', week_start: 1 }],
  ['US', 'Europe/Berlin', { country: 'DE', timezone: 'Europe/Berlin', currency: 'EUR' }],
  ['FR', 'Africa/Nouakchott', { country: 'MR', currency: 'MRU' }],
  ['IN', 'Asia/Calcutta', { country: 'IN', currency: 'INR' }],
  ['JP', 'GMT+09:00', { country: 'JP', timezone: 'Asia/Tokyo', currency: 'JPY' }],
  [null, 'UTC', { country: 'US', timezone: 'America/New_York', currency: 'USD' }],
])('suggestRegion for a phone in region %s and zone %s', (regionCode, timeZone, expected) => {
  setPhoneSettings(regionCode, timeZone);

  expect(suggestRegion()).toMatchObject(expected);
});

test.each([
  ['KW', { timezone: 'Asia/Kuwait', currency: 'KWD' }],
  ['SE', { timezone: 'Europe/Stockholm', currency: 'SEK' }],
  ['ES', { timezone: 'Europe/Madrid', currency: 'EUR' }],
])('applyCountry selects the zone and currency of %s', (country, expected) => {
  const region = { country: 'GB', timezone: 'Europe/London', currency: 'GBP', week_start: 1 };

  expect(applyCountry(region, country)).toMatchObject(expected);
});

test('formatZoneOffset shows a negative half-hour offset', () => {
  expect(formatZoneOffset('America/St_Johns', Date.parse('2026-01-15'))).toBe('UTC−03:30');
});
