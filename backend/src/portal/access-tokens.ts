import { DAY_MS, type Appointment, type Customer } from '@chairday/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import * as z from 'zod';
import type { ShopContext } from '../platform/dependencies';
import { createConverter } from '../platform/firestore';
import { hashText } from '../platform/rate-limit';

const TOKEN_BYTE_COUNT = 16;
/** Longer than a booking can be moved ahead, so that a link outlasts a reschedule. */
const TOKEN_LIFETIME_MS = 400 * DAY_MS;

/** The document id is the token's SHA-256 hash. */
const accessTokenSchema = z.object({
  customer_id: z.string(),
  /** The one booking that the token opens, or null for an invited customer's link. */
  appointment_id: z.string().nullable(),
  expires_at: z.number(),
});
export type AccessToken = z.output<typeof accessTokenSchema>;

function getTokenCollection({ db, shop }: ShopContext): CollectionReference<AccessToken> {
  return db.collection(`shops/${shop.id}/access_tokens`).withConverter(createConverter(accessTokenSchema));
}

export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export async function createAccessToken(
  context: ShopContext,
  customerId: string,
  appointment: Pick<Appointment, 'id' | 'start'> | null,
): Promise<string> {
  const token = createRandomToken();
  await getTokenCollection(context)
    .doc(hashText(token))
    .create({
      customer_id: customerId,
      appointment_id: appointment?.id ?? null,
      expires_at: (appointment?.start ?? context.now) + TOKEN_LIFETIME_MS,
    });
  return token;
}

/** Null when the token is unknown, revoked or expired. */
export async function findAccessToken(context: ShopContext, token: string): Promise<AccessToken | null> {
  const accessToken = (await getTokenCollection(context).doc(hashText(token)).get()).data();
  return accessToken && accessToken.expires_at > context.now ? accessToken : null;
}

/** The private page of one booking. Null without a customer, or when `PORTAL_URL` is not set. */
export async function createBookingLink(context: ShopContext, appointment: Appointment): Promise<string | null> {
  const { PORTAL_URL } = context.settings;
  if (PORTAL_URL === undefined || appointment.customer_id === null) return null;
  return `${PORTAL_URL}/${context.shop.slug}/b/${await createAccessToken(context, appointment.customer_id, appointment)}`;
}

/** The page that lists an invited customer's visits. Null when `PORTAL_URL` is not set. */
export async function createCustomerLink(context: ShopContext, customer: Pick<Customer, 'id'>): Promise<string | null> {
  const { PORTAL_URL } = context.settings;
  if (PORTAL_URL === undefined) return null;
  return `${PORTAL_URL}/${context.shop.slug}/c/${await createAccessToken(context, customer.id, null)}`;
}

/** Revokes all of the customer's links, or with `invite_only` those that list their visits. */
export async function revokeCustomerLinks(
  context: ShopContext,
  customerId: string,
  extent: 'all' | 'invite_only' = 'all',
): Promise<void> {
  const snapshot = await getTokenCollection(context).where('customer_id', '==', customerId).get();
  const revoked = snapshot.docs.filter((document) => extent === 'all' || document.data().appointment_id === null);
  await Promise.all(revoked.map((document) => document.ref.delete()));
}
