import * as z from 'zod';
import { createSearchTokens, normalizeName } from './customer-search';
import { customerSummarySchema, summarizeCustomer } from './customer-summary';

export const customerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  notes: z.string(),
  is_guest: z.boolean(),
  portal_enabled: z.boolean(),
  online_booking_blocked: z.boolean(),
  normalized_name: z.string(),
  search_tokens: z.array(z.string()),
  summary: customerSummarySchema,
  created_at: z.number(),
  updated_at: z.number(),
});
export type Customer = z.output<typeof customerSchema>;

export type CustomerFields = Pick<Customer, 'id' | 'name' | 'phone' | 'email' | 'notes' | 'is_guest'>;

export function createCustomer(fields: CustomerFields, now: number): Customer {
  return {
    ...fields,
    portal_enabled: false,
    online_booking_blocked: false,
    normalized_name: normalizeName(fields.name),
    search_tokens: createSearchTokens(fields.name, fields.phone),
    summary: summarizeCustomer([], now),
    created_at: now,
    updated_at: now,
  };
}
