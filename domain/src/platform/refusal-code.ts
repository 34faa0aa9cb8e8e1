/** The callable status codes that a refusal can use. */
export type RefusalCode =
  | 'aborted'
  | 'already-exists'
  | 'failed-precondition'
  | 'invalid-argument'
  | 'not-found'
  | 'permission-denied'
  | 'resource-exhausted'
  | 'unauthenticated'
  | 'unavailable';

export type RefusalCodes = Record<string, RefusalCode>;
