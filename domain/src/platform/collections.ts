import type * as z from 'zod';
import { invitationSchema, memberSchema } from '../accounts/member';
import { appointmentSchema } from '../appointments/appointment';
import { appointmentEventSchema } from '../appointments/appointment-event';
import { seriesSchema } from '../appointments/recurrence';
import { workerDaySlotsSchema } from '../appointments/worker-day-slots';
import { categorySchema, productSchema, serviceSchema } from '../catalog/catalog';
import { customerSchema } from '../customers/customer';
import { storyItemSchema } from '../media/story-item';
import { memberAlertSchema } from '../notifications/member-alert';
import { notificationLogSchema } from '../notifications/notification-log';
import { saleSchema } from '../sales/sale';
import { timeBlockSchema } from '../scheduling/time-block';
import { dailyStatsSchema } from '../stats/daily-stats';
import { absenceSchema, workerSchema } from '../team/worker';

const schemas = {
  absences: absenceSchema,
  appointment_events: appointmentEventSchema,
  appointments: appointmentSchema,
  categories: categorySchema,
  customers: customerSchema,
  daily_stats: dailyStatsSchema,
  invitations: invitationSchema,
  member_alerts: memberAlertSchema,
  members: memberSchema,
  notification_logs: notificationLogSchema,
  products: productSchema,
  sales: saleSchema,
  series: seriesSchema,
  services: serviceSchema,
  story_items: storyItemSchema,
  time_blocks: timeBlockSchema,
  worker_day_slots: workerDaySlotsSchema,
  workers: workerSchema,
};

export type ShopCollectionName = keyof typeof schemas;
export type ShopDocuments = { [Name in ShopCollectionName]: z.output<(typeof schemas)[Name]> };

/** The document schema of each collection under `shops/{shopId}`. */
export const SHOP_COLLECTION_SCHEMAS: { [Name in ShopCollectionName]: z.ZodType<ShopDocuments[Name]> } = schemas;
