import * as z from 'zod';
import { emailSchema, emptySchema, idSchema } from '../platform/field-schemas';
import { defineOperation } from '../platform/operation';
import { languageSchema } from '../shop/shop';
import { signInCodeSchema } from './sign-in';

export const INVITATION_LIFETIME_DAYS = 14;
/** Open invitations count as members. */
export const MAX_MEMBERS_PER_SHOP = 20;
export const MAX_SHOPS_PER_USER = 20;

export const requestCodeOperation = defineOperation({
  name: 'requestCode',
  access: 'public',
  request: z.object({ email: emailSchema, language: languageSchema.default('en') }),
  response: emptySchema,
});

export const verifyCodeOperation = defineOperation({
  name: 'verifyCode',
  access: 'public',
  request: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: z.object({ token: z.string() }),
});

export const deleteAccountOperation = defineOperation({
  name: 'deleteAccount',
  access: 'user',
  request: emptySchema,
  response: emptySchema,
});

/** Also resends: an address has one invitation per shop, and each call renews it. */
export const inviteMemberOperation = defineOperation({
  name: 'inviteMember',
  access: 'owner',
  request: z.object({ email: emailSchema }),
  response: z.object({ is_email_sent: z.boolean() }),
});

export const revokeInvitationOperation = defineOperation({
  name: 'revokeInvitation',
  access: 'owner',
  request: z.object({ invitation_id: idSchema }),
  response: emptySchema,
});

const receivedInvitationSchema = z.object({ shop_id: z.string(), shop_name: z.string() });
export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;

export const listInvitationsOperation = defineOperation({
  name: 'listInvitations',
  access: 'user',
  request: emptySchema,
  response: z.object({ invitations: z.array(receivedInvitationSchema) }),
});

export const acceptInvitationOperation = defineOperation({
  name: 'acceptInvitation',
  access: 'user',
  request: z.object({ shop_id: idSchema }),
  response: emptySchema,
});

export const declineInvitationOperation = defineOperation({
  name: 'declineInvitation',
  access: 'user',
  request: z.object({ shop_id: idSchema }),
  response: emptySchema,
});

export const removeMemberOperation = defineOperation({
  name: 'removeMember',
  access: 'owner',
  request: z.object({ user_id: idSchema }),
  response: emptySchema,
});

/** The caller becomes a manager. */
export const transferOwnershipOperation = defineOperation({
  name: 'transferOwnership',
  access: 'owner',
  request: z.object({ user_id: idSchema }),
  response: emptySchema,
});

export const leaveShopOperation = defineOperation({
  name: 'leaveShop',
  access: 'member',
  request: emptySchema,
  response: emptySchema,
});
