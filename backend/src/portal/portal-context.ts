import {
  createMoneyFormatter,
  createTimeFormatter,
  getShopLocale,
  type Language,
  type Shop,
  type TimeFormatter,
} from '@chairday/domain';
import type { PublicContext, ShopContext } from '../platform/dependencies';
import { getRequiredSetting } from '../platform/settings';
import { MESSAGES, type Messages } from './messages';

/** What any page needs, the ones without a shop included. */
export interface SiteContext extends PublicContext {
  /** The path of `PORTAL_URL`, which every link starts with. */
  rootPath: string;
  language: Language;
  messages: Messages;
}

export interface PortalContext extends SiteContext, ShopContext, TimeFormatter {
  shopPath: string;
  formatMoney: (amountMinor: number) => string;
}

export interface PortalRequest {
  isPost: boolean;
  query: URLSearchParams;
  /** The fields of a submitted form. */
  form: URLSearchParams;
}

export function createSiteContext(context: PublicContext): SiteContext {
  const rootPath = new URL(getRequiredSetting(context.settings, 'PORTAL_URL')).pathname.replace(/\/$/, '');
  return { ...context, rootPath, language: 'en', messages: MESSAGES.en };
}

export function createPortalContext(context: SiteContext, shop: Shop): PortalContext {
  const locale = getShopLocale(shop);
  return {
    ...context,
    ...createTimeFormatter({ locale, timeZone: shop.timezone }),
    shop,
    language: shop.language,
    messages: MESSAGES[shop.language],
    shopPath: `${context.rootPath}/${shop.slug}`,
    formatMoney: createMoneyFormatter(shop.currency, locale),
  };
}
