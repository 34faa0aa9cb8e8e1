import { randomInt } from 'node:crypto';
import { createRandomToken } from '@chairday/backend/src/portal/access-tokens';
import { createTestPhone, type BookableShop } from '@chairday/backend/test/support';
import { getFunctionUrl, getTestEnvironment } from '../environments';

export interface PortalRequest {
  /** Relative to the portal's address, starting with the shop's slug. */
  path: string;
  query?: Record<string, string>;
  /** Makes the request a POST. */
  form?: Record<string, string>;
}

export interface PortalReply {
  status: number;
  html: string;
  /** The target of a redirect, in the form of `PortalRequest.path`. */
  redirectPath: string | undefined;
}

/** Each request names another client address, from the documentation range, as different customers would. */
export async function sendPortalRequest(
  { path, query, form }: PortalRequest,
  environment = getTestEnvironment(),
): Promise<PortalReply> {
  const response = await fetch(`${getFunctionUrl(environment, 'portal')}/${path}?${new URLSearchParams(query)}`, {
    method: form ? 'POST' : 'GET',
    headers: { connection: 'close', 'x-forwarded-for': `2001:db8::${randomInt(0x10000).toString(16)}` },
    body: form && new URLSearchParams(form),
    redirect: 'manual',
  });
  const redirectPath = response.headers.get('location')?.split('/portal/')[1];
  return { status: response.status, html: await response.text(), redirectPath };
}

/** The submitted form of a guest who books the shop's service with its worker. */
export function createGuestBooking(
  { shop, service, worker }: BookableShop,
  start: number,
  guest: { name?: string; phone?: string } = {},
): Required<PortalRequest> {
  return {
    path: `${shop.slug}/book`,
    query: { service: service.id, worker: worker.id, start: String(start) },
    form: { submission: createRandomToken(), name: 'Nora Berg', phone: createTestPhone(), ...guest },
  };
}
