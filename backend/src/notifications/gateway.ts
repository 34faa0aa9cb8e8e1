import type { PushData } from '@chairday/domain';
import type { Settings } from '../platform/settings';

const GATEWAY_TIMEOUT_MS = 8000;

type GatewayMessage =
  | { channel: 'sms'; to: string; text: string }
  | { channel: 'push'; to: string; title: string; body: string; data: PushData };

type GatewayError = 'not_configured' | 'rejected' | 'unreachable' | 'timeout';

/** Posts `message` to the operator's SMS and push gateway. Resolves to null when the gateway accepts it. */
export async function postToGateway(
  { GATEWAY_URL, GATEWAY_TOKEN }: Settings,
  idempotencyKey: string,
  message: GatewayMessage,
): Promise<GatewayError | null> {
  if (GATEWAY_URL === undefined || GATEWAY_TOKEN === undefined) return 'not_configured';
  const signal = AbortSignal.timeout(GATEWAY_TIMEOUT_MS);
  try {
    const response = await fetch(GATEWAY_URL, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${GATEWAY_TOKEN}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
      },
      body: JSON.stringify(message),
      // A redirect could lead to an address without TLS.
      redirect: 'error',
      signal,
    });
    await response.body?.cancel();
    if (response.ok) return null;
    return response.status < 500 ? 'rejected' : 'unreachable';
  } catch {
    return signal.aborted ? 'timeout' : 'unreachable';
  }
}
