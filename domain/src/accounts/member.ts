import * as z from 'zod';

export const roleSchema = z.enum(['owner', 'manager']);
export type Role = z.output<typeof roleSchema>;

/** The document id is `user_id`. */
export const memberSchema = z.object({
  id: z.string(),
  shop_id: z.string(),
  user_id: z.string(),
  email: z.string(),
  role: roleSchema,
  push_token: z.string().nullable(),
  notifications_read_at: z.number(),
  created_at: z.number(),
});
export type Member = z.output<typeof memberSchema>;

export const invitationSchema = z.object({
  id: z.string(),
  shop_id: z.string(),
  email: z.string(),
  created_at: z.number(),
  expires_at: z.number(),
});
export type Invitation = z.output<typeof invitationSchema>;
