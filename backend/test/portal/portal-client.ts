import { randomUUID } from 'node:crypto';
import { createRandomToken } from '../../src/portal/access-tokens';
import { handlePortalRequest } from '../../src/portal/router';
import { createBookableShop, createTestPhone, getShopInstant } from '../support';

export const DATE = '2027-06-07';

/** 08:00 on `DATE` in Berlin. */
export const NOW = Date.parse('2027-06-07T06:00:00Z');

/** A bookable shop in Berlin, and requests to its portal at `NOW`. Paths are relative to the shop's page. */
export async function createPortalClient(shopFields = {}) {
  const testShop = await createBookableShop({ timezone: 'Europe/Berlin', ...shopFields });
  const { db, auth, settings, shop, service } = testShop;
  const shopPath = `${new URL(settings.PORTAL_URL).pathname}/${shop.slug}`;
  const getStart = (clockTime, date = DATE) => getShopInstant(testShop, clockTime, date);

  async function send(method, path, form = {}, { now = NOW, clientAddress = randomUUID() } = {}) {
    const request = { method, url: `/${shop.slug}${path}`, body: new URLSearchParams(form).toString() };
    const response = await handlePortalRequest({ db, auth, settings, now, clientAddress }, request);
    return {
      ...response,
      html: String(response.body),
      redirectPath: response.headers.Location?.slice(shopPath.length),
    };
  }

  return {
    testShop,
    getStart,
    get: (path, options?) => send('GET', path, {}, options),
    post: (path, form?, options?) => send('POST', path, form, options),
    bookAsGuest: (start, fields = {}, options?) => {
      const form = { submission: createRandomToken(), name: 'Nora Berg', phone: createTestPhone(), ...fields };
      return send('POST', `/book?service=${service.id}&start=${start}`, form, options);
    },
  };
}
