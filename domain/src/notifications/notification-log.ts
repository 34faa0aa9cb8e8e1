import * as z from 'zod';

export const notificationLogSchema = z.object({
  id: z.string(),
  appointment_id: z.string().nullable(),
  customer_id: z.string().nullable(),
  channel: z.enum(['sms', 'email']),
  kind: z.enum(['confirmed', 'rescheduled', 'cancelled', 'reminder', 'portal_invite']),
  status: z.enum(['sent', 'failed']),
  error: z.string().nullable(),
  created_at: z.number(),
});
export type NotificationLog = z.output<typeof notificationLogSchema>;
