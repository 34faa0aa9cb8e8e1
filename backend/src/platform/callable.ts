import {
  idSchema,
  REFUSAL_CODES,
  type Operation,
  type RequestOf,
  type ResponseOf,
  type ShopOperation,
} from '@chairday/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/v2/https';
import * as z from 'zod';
import { authorizeMember, authorizeUser } from './authorization';
import { createDependencies, type MemberContext, type PublicContext, type UserContext } from './dependencies';
import { parseRequest, toRefusal } from './request-errors';
import type { SecretName } from './settings';

type Handler<Context, Definition extends Operation> = (
  context: Context,
  request: RequestOf<Definition>,
) => Promise<ResponseOf<Definition>>;

type Options = Pick<CallableOptions, 'memory' | 'timeoutSeconds'> & { secrets?: SecretName[] };
type Callable = CallableFunction<unknown, Promise<unknown>>;

const shopRequestSchema = z.object({ shop_id: idSchema });

function createCallable<Context, Definition extends Operation>(
  operation: Definition,
  createContext: (call: CallableRequest<unknown>) => Context | Promise<Context>,
  handler: Handler<Context, Definition>,
  options: Options,
): Callable {
  return onCall(options, async (call: CallableRequest<unknown>) => {
    try {
      const context = await createContext(call);
      return await handler(context, parseRequest<Definition['request']>(operation.request, call.data));
    } catch (error) {
      const refusal = toRefusal(error);
      if (refusal === null) throw error;
      const { reason, message, details } = refusal;
      throw new HttpsError(REFUSAL_CODES[reason], message, { ...details, reason });
    }
  });
}

/** Google's front end appends the caller's address to `X-Forwarded-For`; earlier entries are caller-supplied. */
export function getClientAddress(request: Pick<CallableRequest['rawRequest'], 'header' | 'ip'>): string {
  return request.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}

export function createPublicCallable<Definition extends Operation<'public'>>(
  operation: Definition,
  handler: Handler<PublicContext, Definition>,
  options: Options = {},
): Callable {
  const createContext = (call: CallableRequest<unknown>): PublicContext => ({
    ...createDependencies(),
    clientAddress: getClientAddress(call.rawRequest),
  });
  return createCallable(operation, createContext, handler, options);
}

export function createUserCallable<Definition extends Operation<'user'>>(
  operation: Definition,
  handler: Handler<UserContext, Definition>,
  options: Options = {},
): Callable {
  return createCallable(operation, (call) => authorizeUser(createDependencies(), call.auth?.token), handler, options);
}

export function createShopCallable<Definition extends ShopOperation>(
  operation: Definition,
  handler: Handler<MemberContext, Definition>,
  options: Options = {},
): Callable {
  const createContext = (call: CallableRequest<unknown>): Promise<MemberContext> => {
    const context = authorizeUser(createDependencies(), call.auth?.token);
    return authorizeMember(context, parseRequest(shopRequestSchema, call.data).shop_id, operation.access);
  };
  return createCallable(operation, createContext, handler, options);
}
