import * as z from 'zod';
import { workingHoursSchema } from '../scheduling/working-hours';

export const SCHEMA_VERSION = 1;

export const languageSchema = z.enum(['en', 'fr', 'ar']);
export type Language = z.output<typeof languageSchema>;

export const confirmModeSchema = z.enum(['auto', 'manual']);

/** An http(s) address, or null when the shop has none. */
const socialLinkSchema = z.string().nullable();

export const shopSchema = z.object({
  id: z.string(),
  schema_version: z.number(),
  name: z.string(),
  slug: z.string(),
  country: z.string(),
  timezone: z.string(),
  currency: z.string(),
  language: languageSchema,
  week_start: z.number(),
  opening_hours: workingHoursSchema,
  about: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  banner_url: z.string().nullable(),
  social: z.object({
    instagram: socialLinkSchema,
    facebook: socialLinkSchema,
    tiktok: socialLinkSchema,
    website: socialLinkSchema,
  }),
  confirm_mode: confirmModeSchema,
  /** Message customers on confirm, reschedule and cancel. */
  notify_on_change: z.boolean(),
  /** Alert members by push on a new booking or a cancellation. */
  notify_members: z.boolean(),
  /** Hours before the start at which a reminder is sent. Null disables reminders. */
  reminder_hours: z.number().nullable(),
  online_booking_enabled: z.boolean(),
  online_booking_days_ahead: z.number(),
  /** Customers can reschedule or cancel until this many hours before the start. */
  online_change_cutoff_hours: z.number(),
  created_at: z.number(),
});
export type Shop = z.output<typeof shopSchema>;

/** The locale of text that customers receive. Digits are Latin in every language, as phone numbers are. */
export function getShopLocale(shop: Pick<Shop, 'language' | 'country'>): string {
  return `${shop.language}-${shop.country}-u-ca-gregory-nu-latn`;
}

export const DEFAULT_SHOP_SETTINGS = {
  about: '',
  address: '',
  phone: null,
  banner_url: null,
  social: { instagram: null, facebook: null, tiktok: null, website: null },
  confirm_mode: 'auto',
  notify_on_change: true,
  notify_members: true,
  reminder_hours: 24,
  online_booking_enabled: true,
  online_booking_days_ahead: 60,
  online_change_cutoff_hours: 2,
} satisfies Partial<Shop>;
