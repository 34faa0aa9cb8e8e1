import * as z from 'zod';
import { createIssue, emptySchema, idSchema } from '../platform/field-schemas';
import { LIMITS } from '../platform/limits';
import { defineOperation } from '../platform/operation';
import { customerDetailsSchema, customerSchema } from './customer';
import { columnMappingSchema, IMPORT_LIMITS, importPreviewSchema } from './customer-import';

const MAX_BASE64_LENGTH = Math.ceil(IMPORT_LIMITS.byteCount / 3) * 4;

export const saveCustomerOperation = defineOperation({
  name: 'saveCustomer',
  access: 'member',
  request: z.object({
    customer_id: idSchema,
    details: customerDetailsSchema,
    /** The details on which the edit is based. Null creates the customer. */
    expected_details: customerDetailsSchema.nullable(),
  }),
  response: customerSchema,
});

export const setCustomerBlockedOperation = defineOperation({
  name: 'setCustomerBlocked',
  access: 'member',
  request: z.object({ customer_id: idSchema, online_booking_blocked: z.boolean() }),
  response: emptySchema,
});

export const mergeCustomersOperation = defineOperation({
  name: 'mergeCustomers',
  access: 'member',
  request: z
    .object({ kept_id: idSchema, removed_id: idSchema })
    .refine((request) => request.kept_id !== request.removed_id, createIssue('duplicate_item', 'removed_id')),
  response: emptySchema,
});

export const eraseCustomerOperation = defineOperation({
  name: 'eraseCustomer',
  access: 'member',
  request: z.object({ customer_id: idSchema }),
  response: emptySchema,
});

/** Reads a file and stores nothing. */
export const previewCustomerImportOperation = defineOperation({
  name: 'previewCustomerImport',
  access: 'member',
  request: z.object({
    file_name: z.string().max(LIMITS.urlLength),
    content_base64: z.string().max(MAX_BASE64_LENGTH),
    /** Null recognises the columns. */
    mapping: columnMappingSchema.nullable(),
  }),
  response: importPreviewSchema,
});

/** Stores one batch of a preview's new customers. */
export const importCustomersOperation = defineOperation({
  name: 'importCustomers',
  access: 'member',
  request: z.object({ customers: z.array(customerDetailsSchema).min(1).max(IMPORT_LIMITS.customersPerRequest) }),
  response: z.object({ created_count: z.number() }),
});
