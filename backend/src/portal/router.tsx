import { idSchema, Refusal, type Shop } from '@chairday/domain';
import { logger } from 'firebase-functions/logger';
import type { PublicContext } from '../platform/dependencies';
import { getShopsCollection } from '../platform/firestore';
import { toRefusal } from '../platform/request-errors';
import { getSlugsCollection } from '../shops/slugs';
import { routeBookingLink } from './booking-routes';
import { routeCustomerLink } from './customer-routes';
import { routeNewBooking } from './new-booking-route';
import { ErrorPage } from './pages/ErrorPage';
import { ShopPage } from './pages/ShopPage';
import {
  createPortalContext,
  createSiteContext,
  type PortalContext,
  type PortalRequest,
  type SiteContext,
} from './portal-context';
import { createPageResponse, type PortalResponse } from './responses';
import { readShopContent } from './shop-content';

const MAX_URL_LENGTH = 2000;
const MAX_BODY_LENGTH = 4000;

export interface RawRequest {
  method: string;
  /** The path and query, relative to `PORTAL_URL`. */
  url: string;
  body: string;
}

async function findShop({ db }: SiteContext, slug: string): Promise<Shop | undefined> {
  if (!idSchema.safeParse(slug).success) return undefined;
  const shopId = (await getSlugsCollection(db).doc(slug.toLowerCase()).get()).data()?.shop_id;
  return shopId === undefined ? undefined : (await getShopsCollection(db).doc(shopId).get()).data();
}

async function routeShop(context: PortalContext, request: PortalRequest, segments: string[]): Promise<PortalResponse> {
  const [section, token = '', ...rest] = segments;
  if (section === undefined) return createPageResponse(context, <ShopPage content={await readShopContent(context)} />);
  if (section === 'book' && token === '') return routeNewBooking(context, request, null);
  if (section === 'b') return routeBookingLink(context, request, token, rest);
  if (section === 'c') return routeCustomerLink(context, request, token, rest);
  throw new Refusal('not_found', 'The path names no page');
}

function createErrorResponse(context: SiteContext | PortalContext, error: unknown): PortalResponse {
  const refusal = toRefusal(error);
  if (refusal === null) logger.error('A portal request failed', error);
  if (refusal?.reason === 'not_found') return createPageResponse(context, <ErrorPage kind="notFound" />, 404);
  if (refusal === null || refusal.reason === 'contention') {
    return createPageResponse(context, <ErrorPage kind="unavailable" />, refusal === null ? 500 : 503);
  }
  if (refusal.reason === 'rate_limited') return createPageResponse(context, <ErrorPage kind="refused" />, 429);
  return createPageResponse(context, <ErrorPage kind="outdated" />, refusal.reason === 'invalid_input' ? 400 : 409);
}

export async function handlePortalRequest(
  publicContext: PublicContext,
  { method, url, body }: RawRequest,
): Promise<PortalResponse> {
  let context: SiteContext | PortalContext = createSiteContext(publicContext);
  try {
    if (url.length > MAX_URL_LENGTH || body.length > MAX_BODY_LENGTH || !['GET', 'HEAD', 'POST'].includes(method)) {
      throw new Refusal('invalid_input', 'The request is too long, or its method is not GET, HEAD or POST');
    }
    const [path = '', query = ''] = url.split('?');
    const [slug = '', ...segments] = path.split('/').filter((segment) => segment !== '');
    const font = slug === '_fonts' ? (await import('./fonts')).findFontResponse(segments.join('/')) : null;
    if (font) return font;

    const shop = await findShop(context, slug);
    if (shop === undefined) throw new Refusal('not_found', 'The path names no shop');
    const portalContext = createPortalContext(context, shop);
    context = portalContext;
    const request = { isPost: method === 'POST', query: new URLSearchParams(query), form: new URLSearchParams(body) };
    return await routeShop(portalContext, request, segments);
  } catch (error) {
    return createErrorResponse(context, error);
  }
}
