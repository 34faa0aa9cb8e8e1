import { Refusal } from '@chairday/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { hasGrpcCode } from './firestore';

/** Throws `invalid_input` with the first invalid field's path in `details.field`. */
export function parseRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  const description: unknown = issue?.code === 'custom' ? issue.params?.reason : issue?.message;
  throw new Refusal('invalid_input', `${field || 'request'}: ${String(description)}`, { field });
}

/** The refusal that `error` stands for, or null when it is unexpected. */
export function toRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasGrpcCode(error, GrpcStatus.ABORTED, GrpcStatus.DEADLINE_EXCEEDED)) {
    return new Refusal('contention', 'The transaction lost a lock to another request and can be retried');
  }
  return null;
}
