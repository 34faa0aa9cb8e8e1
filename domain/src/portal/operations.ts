import * as z from 'zod';
import { customerSchema } from '../customers/customer';
import { idSchema } from '../platform/field-schemas';
import { defineOperation } from '../platform/operation';

/** Turning access on sends the customer their link by SMS; turning it off revokes that link. */
export const setPortalAccessOperation = defineOperation({
  name: 'setPortalAccess',
  access: 'member',
  request: z.object({ customer_id: idSchema, enabled: z.boolean() }),
  response: customerSchema,
});
