import * as z from 'zod';
import { emailSchema, nameSchema, notesSchema } from '../platform/field-schemas';
import { createSearchTokens, normalizeName } from './customer-search';
import { customerSummarySchema, summarizeCustomer } from './customer-summary';
import { phoneSchema } from './phone';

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

/** What a member types or imports. */
export const customerDetailsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  email: emailSchema.nullable(),
  notes: notesSchema,
});
export type CustomerDetails = z.output<typeof customerDetailsSchema>;

export function getCustomerDetails({ name, phone, email, notes }: CustomerDetails): CustomerDetails {
  return { name, phone, email, notes };
}

/** `customer` with `details`, and with the search fields that follow from them. */
export function applyCustomerDetails(customer: Customer, details: CustomerDetails, now: number): Customer {
  return { ...customer, ...getCustomerDetails(details), ...createSearchFields(details), updated_at: now };
}

function createSearchFields({ name, phone }: CustomerDetails): Pick<Customer, 'normalized_name' | 'search_tokens'> {
  return { normalized_name: normalizeName(name), search_tokens: createSearchTokens(name, phone) };
}

export type CustomerFields = Pick<Customer, 'id' | 'name' | 'phone' | 'email' | 'notes' | 'is_guest'>;

export function createCustomer(fields: CustomerFields, now: number): Customer {
  return {
    ...fields,
    portal_enabled: false,
    online_booking_blocked: false,
    ...createSearchFields(fields),
    summary: summarizeCustomer([], now),
    created_at: now,
    updated_at: now,
  };
}
