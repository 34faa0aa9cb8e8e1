import { customerMessageSchema, notifiedStateSchema, type NotifiedState } from '@chairday/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { createConverter, type ShopScope } from '../platform/firestore';

const changedAppointmentSchema = z.object({
  appointment_id: z.string(),
  /** The appointment's version after the change. */
  version: z.number(),
  /** What the customer knew before the change. It applies when no notified state is stored. */
  baseline: notifiedStateSchema,
});
export type ChangedAppointment = z.output<typeof changedAppointmentSchema>;

/** One request's effects on customers and members. Creating it fires the trigger, which turns it into messages. */
const outboxEntrySchema = z.object({
  id: z.string(),
  changes: z.array(changedAppointmentSchema),
  alert_ids: z.array(z.string()),
  /** The customer to invite to the portal. */
  customer_id: z.string().nullable(),
  /** The member who changed the appointments, or null when a customer did. */
  actor_id: z.string().nullable(),
  deliver_at: z.number(),
});
export type OutboxEntry = z.output<typeof outboxEntrySchema>;

/** A lease moves `deliver_at` to its expiry, so the query for due messages also finds abandoned ones. */
const leaseFields = { id: z.string(), deliver_at: z.number(), attempt_count: z.number() };

const queuedCustomerMessageSchema = customerMessageSchema.extend({
  ...leaseFields,
  /** Whether an online booking caused the message, which subjects its SMS to rate limits. */
  is_online: z.boolean(),
});
export type QueuedCustomerMessage = z.output<typeof queuedCustomerMessageSchema>;

const queuedAlertSchema = z.object({
  ...leaseFields,
  kind: z.literal('member_alert'),
  alert_id: z.string(),
  user_id: z.string(),
});
export type QueuedAlert = z.output<typeof queuedAlertSchema>;

export type QueuedMessage = QueuedCustomerMessage | QueuedAlert;

/** A message whose lease has expired this many times is given up. */
export const MAX_ATTEMPT_COUNT = 3;

export const ENTRY_COLLECTION = 'outbox';
export const MESSAGE_COLLECTION = 'outbox_messages';
export const NOTIFIED_STATE_COLLECTION = 'notified_states';

const entryConverter = createConverter(outboxEntrySchema);
const messageConverter = createConverter<QueuedMessage>(z.union([queuedCustomerMessageSchema, queuedAlertSchema]));
const notifiedStateConverter = createConverter(notifiedStateSchema);

export function getEntryCollection({ db, shop }: ShopScope): CollectionReference<OutboxEntry> {
  return db.collection(`shops/${shop.id}/${ENTRY_COLLECTION}`).withConverter(entryConverter);
}

export function getMessageCollection({ db, shop }: ShopScope): CollectionReference<QueuedMessage> {
  return db.collection(`shops/${shop.id}/${MESSAGE_COLLECTION}`).withConverter(messageConverter);
}

/** The state that each appointment's customer was last told, by appointment id. */
export function getNotifiedStateCollection({ db, shop }: ShopScope): CollectionReference<NotifiedState> {
  return db.collection(`shops/${shop.id}/${NOTIFIED_STATE_COLLECTION}`).withConverter(notifiedStateConverter);
}
