import type * as z from 'zod';
import { createIssue, createTextSchema, urlSchema } from '../platform/field-schemas';
import { createOptionalInputSchema } from '../platform/input-schemas';
import { LIMITS } from '../platform/limits';
import { shopSchema, type Shop } from './shop';

export type SocialNetwork = keyof Shop['social'];

export const SOCIAL_NETWORKS: readonly SocialNetwork[] = shopSchema.shape.social.keyof().options;

const PROFILE_URL_PREFIXES: Record<SocialNetwork, string | null> = {
  instagram: 'https://www.instagram.com/',
  facebook: 'https://www.facebook.com/',
  tiktok: 'https://www.tiktok.com/@',
  website: null,
};
const HANDLE_PATTERN = /^@?(\w[\w.-]{0,49})$/;
/** An optional http(s) scheme, then a host with a dot and no credentials. */
const ADDRESS_PATTERN = /^(https?:\/\/)?([^\s/:@.?#\\]+(?:\.[^\s/:@.?#\\]+)+(?::\d+)?(?:[/?#]\S*)?)$/i;

/** The http(s) address that a handle or an address stands for, or null when `text` is neither. */
export function parseSocialLink(network: SocialNetwork, text: string): string | null {
  const prefix = PROFILE_URL_PREFIXES[network];
  const handle = HANDLE_PATTERN.exec(text)?.[1];
  if (prefix !== null && handle !== undefined) return prefix + handle;
  const [, scheme = 'https://', address] = ADDRESS_PATTERN.exec(text) ?? [];
  return address === undefined ? null : (urlSchema.safeParse(scheme.toLowerCase() + address).data ?? null);
}

/** The shortest text that `parseSocialLink` reads back as `url`. */
export function formatSocialLink(network: SocialNetwork, url: string): string {
  const prefix = PROFILE_URL_PREFIXES[network];
  const shortText = prefix === null ? url.replace(/^https:\/\//, '') : `@${url.slice(prefix.length)}`;
  return parseSocialLink(network, shortText) === url ? shortText : url;
}

export function createSocialLinkInputSchema(network: SocialNetwork): z.ZodType<string | null, string> {
  return createOptionalInputSchema(
    createTextSchema(LIMITS.urlLength)
      .refine((text) => parseSocialLink(network, text) !== null, createIssue('invalid_link'))
      .transform((text) => parseSocialLink(network, text)),
  );
}
