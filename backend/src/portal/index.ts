import { setPortalAccessOperation } from '@chairday/domain';
import { onRequest } from 'firebase-functions/v2/https';
import { createShopCallable } from '../platform/callable';
import { handleSetPortalAccess } from './set-portal-access';

export const setPortalAccess = createShopCallable(setPortalAccessOperation, handleSetPortalAccess);

// The pages are imported on the first request, so that other functions do not load them.
export const portal = onRequest(async (request, response) => {
  const { servePortal } = await import('./serve-portal');
  await servePortal(request, response);
});
