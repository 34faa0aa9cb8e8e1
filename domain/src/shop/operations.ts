import * as z from 'zod';
import { countrySchema, phoneSchema } from '../customers/phone';
import { currencySchema } from '../money/money';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  nameSchema,
  shortTextSchema,
  urlSchema,
} from '../platform/field-schemas';
import { LIMITS } from '../platform/limits';
import { defineOperation } from '../platform/operation';
import { workingHoursSchema } from '../scheduling/working-hours';
import { weekdaySchema } from '../time/calendar-date';
import { timeZoneSchema } from '../time/time-zone';
import { confirmModeSchema, languageSchema, shopSchema } from './shop';

export const shopRegionSchema = z.object({
  country: countrySchema,
  timezone: timeZoneSchema,
  currency: currencySchema,
  week_start: weekdaySchema,
});
export type ShopRegion = z.output<typeof shopRegionSchema>;

export const newShopSchema = shopRegionSchema.extend({
  name: nameSchema,
  language: languageSchema,
  opening_hours: workingHoursSchema,
});

/** Every field of a shop that its members can change. */
export const shopSettingsSchema = newShopSchema.extend({
  about: createTextSchema(LIMITS.aboutLength),
  address: shortTextSchema,
  phone: phoneSchema.nullable(),
  banner_url: urlSchema.nullable(),
  social: z.record(shopSchema.shape.social.keyof(), urlSchema.nullable()),
  confirm_mode: confirmModeSchema,
  notify_on_change: z.boolean(),
  notify_members: z.boolean(),
  reminder_hours: z.int().min(1).max(72).nullable(),
  online_booking_enabled: z.boolean(),
  online_booking_days_ahead: z.int().min(1).max(365),
  online_change_cutoff_hours: z.int().min(0).max(168),
});

/** The same `request_id` from the same user gives the same shop, so a retry creates nothing twice. */
export const createShopOperation = defineOperation({
  name: 'createShop',
  access: 'user',
  request: newShopSchema.extend({ request_id: idSchema }),
  response: z.object({ shop_id: z.string() }),
});

/** Changes only the fields that the request has. Leave a key out to keep its value: `undefined` arrives as null. */
export const updateShopOperation = defineOperation({
  name: 'updateShop',
  access: 'member',
  request: shopSettingsSchema.partial(),
  response: shopSchema,
});

/** `name` is the shop's name as the owner typed it. */
export const deleteShopOperation = defineOperation({
  name: 'deleteShop',
  access: 'owner',
  request: z.object({ name: nameSchema }),
  response: emptySchema,
});
