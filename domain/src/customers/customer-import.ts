import * as z from 'zod';
import { customerDetailsSchema, type CustomerDetails } from './customer';
import { normalizeName } from './customer-search';

export const IMPORT_LIMITS = {
  /** Applies to the file, and to a workbook's content after decompression. */
  byteCount: 10 * 1024 * 1024,
  rowCount: 50_000,
  columnCount: 500,
  customersPerRequest: 250,
} as const;

export const importFieldSchema = z.enum(['name', 'first_name', 'last_name', 'mobile', 'phone', 'email', 'notes']);
export type ImportField = z.output<typeof importFieldSchema>;

export function hasNameField(fields: readonly (ImportField | null)[]): boolean {
  return fields.some((field) => field === 'name' || field === 'first_name' || field === 'last_name');
}

/** How to read a table: the field of each column by index, null for a column that is left out. */
export const columnMappingSchema = z.object({
  has_header: z.boolean(),
  fields: z.array(importFieldSchema.nullable()).max(IMPORT_LIMITS.columnCount),
});
export type ColumnMapping = z.output<typeof columnMappingSchema>;

export const tableLayoutSchema = z.object({
  mapping: columnMappingSchema,
  /** The columns that hold data, each with its first value. */
  columns: z.array(z.object({ index: z.number(), title: z.string(), sample: z.string() })),
  /** The sheet that was read, when the workbook has several with content. */
  sheet_name: z.string().nullable(),
});
export type TableLayout = z.output<typeof tableLayoutSchema>;

const rejectedRowSchema = z.object({
  /** As a spreadsheet shows it. In a vCard file, the position of the card. */
  rowNumber: z.number(),
  reason: z.enum([
    'missing_name',
    'name_too_long',
    'invalid_phone',
    'rounded_phone',
    'notes_too_long',
    'extra_cells',
    'unreadable_card',
  ]),
  /** The start of the row's values, by which the user recognises it. */
  text: z.string(),
});
export type RejectedRow = z.output<typeof rejectedRowSchema>;

export const importPreviewSchema = z.object({
  /** Null for a vCard file. */
  layout: tableLayoutSchema.nullable(),
  new_customers: z.array(customerDetailsSchema),
  duplicates: z.array(customerDetailsSchema.extend({ found_in: z.enum(['shop', 'file']) })),
  rejected_rows: z.array(rejectedRowSchema),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

/** Equal for two records of one person. Families share a phone, so the name is always part of it. */
export function getCustomerIdentity({ name, phone, email, notes }: CustomerDetails): string {
  return `${normalizeName(name) || name}\n${phone ?? email ?? notes}`;
}
