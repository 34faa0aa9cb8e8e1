import { composeMessageOperation, resolveFailedMessageOperation, retryMessageOperation } from '@chairday/domain';
import type { ShopResource } from './shop-scope';
import { useShopMutation, type ShopMutation } from './use-shop-mutation';

/** Longer than the server waits for the gateway and the mail server. */
const RETRY_TIMEOUT_MS = 45_000;
const MESSAGE_RESOURCES: ShopResource[] = ['appointments', 'notification_logs'];

export function useRetryMessageMutation(): ShopMutation<typeof retryMessageOperation> {
  return useShopMutation(retryMessageOperation, { invalidates: MESSAGE_RESOURCES, timeoutMs: RETRY_TIMEOUT_MS });
}

export function useComposeMessageMutation(): ShopMutation<typeof composeMessageOperation> {
  return useShopMutation(composeMessageOperation, { invalidates: [] });
}

export function useResolveFailedMessageMutation(): ShopMutation<typeof resolveFailedMessageOperation> {
  return useShopMutation(resolveFailedMessageOperation, { invalidates: MESSAGE_RESOURCES });
}
