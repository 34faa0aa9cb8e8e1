import * as z from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Settings that Secret Manager holds. A function lists the ones that it needs. */
export type SecretName = 'SMTP_URL' | 'SIGN_IN_CODE_SECRET' | 'GATEWAY_TOKEN' | 'MEDIA_SECRET_ACCESS_KEY';

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'must use https, except on loopback');

const PRIVATE_NETWORK_PATTERN = /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

/** An address that phones open. A development machine serves it on the local network. */
const publicUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (url) => secureUrlSchema.safeParse(url).success || PRIVATE_NETWORK_PATTERN.test(new URL(url).hostname),
    'must use https, except on a private network',
  )
  .transform((url) => url.replace(/\/+$/, ''));

const settingsSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    SIGN_IN_CODE_SECRET: z.string().min(32),
    GATEWAY_URL: secureUrlSchema,
    GATEWAY_TOKEN: z.string(),
    /** The public address of the `portal` function. */
    PORTAL_URL: publicUrlSchema,
    /** The bucket's S3 address, and the address at which its objects are read. */
    MEDIA_ENDPOINT: secureUrlSchema,
    MEDIA_PUBLIC_URL: publicUrlSchema,
    MEDIA_REGION: z.string(),
    MEDIA_ACCESS_KEY_ID: z.string(),
    MEDIA_SECRET_ACCESS_KEY: z.string(),
  })
  .partial();
export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as not set. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  return settingsSchema.parse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
}

export function getRequiredSetting(settings: Settings, name: keyof Settings): string {
  const value = settings[name];
  if (value === undefined) throw new Error(`The setting ${name} is required and is not set`);
  return value;
}
