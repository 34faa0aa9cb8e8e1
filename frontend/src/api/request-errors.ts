import { Refusal, refusalDetailsSchema, type RefusalReason } from '@chairday/domain';
import { FirebaseError } from 'firebase/app';

const REASONS_BY_CODE: Record<string, RefusalReason> = {
  'permission-denied': 'not_permitted',
  unauthenticated: 'not_signed_in',
  'functions/unauthenticated': 'not_signed_in',
  'functions/deadline-exceeded': 'timeout',
};

/** Converts an SDK error. The SDKs report a failed connection under several codes, `functions/internal` among them. */
function toRefusal(error: FirebaseError): Refusal {
  const details = refusalDetailsSchema.safeParse('details' in error ? error.details : undefined).data;
  return new Refusal(details?.reason ?? REASONS_BY_CODE[error.code] ?? 'unreachable', error.message, details);
}

/** Awaits a Firebase request. It rejects with a `Refusal` when the request fails or outlasts `timeoutMs`. */
export async function awaitRequest<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Refusal('timeout', `No response within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw error instanceof FirebaseError ? toRefusal(error) : error;
  } finally {
    clearTimeout(timer);
  }
}
