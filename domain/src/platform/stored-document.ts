import type * as z from 'zod';

interface StoredTimestamp {
  toMillis: () => number;
}

// The Admin, full and lite SDKs each have their own Timestamp class, so the check is structural.
function isTimestamp(value: object): value is StoredTimestamp {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

function decodeTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return value.toMillis();
  if (Array.isArray(value)) return value.map(decodeTimestamps);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, decodeTimestamps(field)]));
}

/** Validates a Firestore snapshot with `schema`, with timestamps converted to epoch milliseconds. */
export function parseStoredDocument<Value>(
  schema: z.ZodType<Value>,
  snapshot: { id: string; data: () => object | undefined },
): Value {
  return schema.parse(decodeTimestamps({ ...snapshot.data(), id: snapshot.id }));
}
