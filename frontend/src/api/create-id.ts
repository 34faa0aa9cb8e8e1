import { randomUUID } from 'expo-crypto';

/** An id for a new document or change. A form creates it once, so that a retry stores nothing twice. */
export function createId(): string {
  return randomUUID();
}
