import { createHash } from 'node:crypto';
import { createElement, type VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { SiteContextProvider } from './pages/page-context';
import { createStylesheet } from './pages/stylesheet';
import type { PortalContext, SiteContext } from './portal-context';

export interface PortalResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Uint8Array;
}

/** A private link's token is in its URL, so no response may be cached or name its address to another site. */
export const PRIVATE_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

function createContentSecurityPolicy({ settings, rootPath }: SiteContext): string {
  const styleHash = createHash('sha256').update(createStylesheet(rootPath)).digest('base64');
  const mediaSource = settings.MEDIA_PUBLIC_URL === undefined ? "'none'" : new URL(settings.MEDIA_PUBLIC_URL).origin;
  return [
    "default-src 'none'",
    `style-src 'sha256-${styleHash}'`,
    "font-src 'self'",
    `img-src ${mediaSource}`,
    `media-src ${mediaSource}`,
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function createPageResponse(context: SiteContext | PortalContext, page: VNode, status = 200): PortalResponse {
  return {
    status,
    headers: {
      ...PRIVATE_HEADERS,
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': createContentSecurityPolicy(context),
    },
    body: `<!doctype html>${renderToString(createElement(SiteContextProvider, { value: context }, page))}`,
  };
}

/** After a POST, so that reloading the next page submits nothing. */
export function createRedirect(path: string): PortalResponse {
  return { status: 303, headers: { ...PRIVATE_HEADERS, Location: path }, body: '' };
}
