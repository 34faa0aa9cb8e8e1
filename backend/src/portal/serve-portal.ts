import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import { gzipSync } from 'node:zlib';
import { getClientAddress } from '../platform/callable';
import { createDependencies } from '../platform/dependencies';
import { handlePortalRequest } from './router';

/** Adapts the HTTPS function's request and response to the router, which depends on neither. */
export async function servePortal(request: Request, response: Response): Promise<void> {
  const { status, headers, body } = await handlePortalRequest(
    { ...createDependencies(), clientAddress: getClientAddress(request) },
    {
      method: request.method,
      url: request.url,
      body: Buffer.isBuffer(request.rawBody) ? request.rawBody.toString() : '',
    },
  );
  response.status(status).set(headers).vary('Accept-Encoding');
  // Cloud Functions does not compress responses.
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').end(gzipSync(body));
  else response.end(body);
}
