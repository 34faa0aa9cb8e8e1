import * as z from 'zod';
import { LIMITS } from './limits';

/** Failures of custom rules. The app translates each one; zod's own issue codes cover the rest. */
export type ValidationReason =
  | 'invalid_phone'
  | 'invalid_amount'
  | 'invalid_number'
  | 'invalid_link'
  | 'invalid_choice'
  | 'end_before_start'
  | 'ranges_overlap'
  | 'too_many_ranges'
  | 'range_too_long'
  | 'duplicate_item';

/** Options for `refine` that attach `reason` to the issue, optionally under the field `fieldName`. */
export function createIssue(
  reason: ValidationReason,
  fieldName?: string,
): { params: { reason: ValidationReason }; path: string[] } {
  return { params: { reason }, path: fieldName === undefined ? [] : [fieldName] };
}

/** A document id. Firestore reserves ids that match `__.*__`, so the first character is alphanumeric. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export function createIdListSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, createIssue('duplicate_item'));
}

/** Firestore rejects text that is not valid Unicode, such as half of an emoji that a length limit has cut. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\ud800-\udfff]/gu, '\ufffd');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(replaceLoneSurrogates).trim().max(maxLength);
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const notesSchema = createTextSchema(LIMITS.notesLength);
export const shortTextSchema = createTextSchema(LIMITS.shortTextLength);
export const emailSchema = createTextSchema(LIMITS.emailLength).toLowerCase().min(1).pipe(z.email());
export const urlSchema = z
  .url({ protocol: /^https?$/ })
  .overwrite(replaceLoneSurrogates)
  .max(LIMITS.urlLength);
export const emptySchema = z.object({});
