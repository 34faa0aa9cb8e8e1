import { EMULATOR_API_KEY, getFunctionUrl, getServerUrl, getTestEnvironment } from '@chairday/dev/environments';
import { Refusal, refusalDetailsSchema, type Operation, type RequestOf, type ResponseOf } from '@chairday/domain';
import * as z from 'zod';
import type { TestUser } from './test-shop';

const callableReplySchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ status: z.string(), message: z.string(), details: z.unknown().optional() }).optional(),
});

export interface CallableClient {
  /** Resolves to the parsed response, or rejects with the server's `Refusal`. */
  call: <Definition extends Operation>(
    operation: Definition,
    request: RequestOf<Definition>,
  ) => Promise<ResponseOf<Definition>>;
  /** Sends `data` as it is, without `shop_id`, and resolves to the reply of the callable protocol. */
  callRaw: (functionName: string, data: unknown) => Promise<z.output<typeof callableReplySchema>>;
}

async function postJson(url: string, body: object, headers: Record<string, string> = {}): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export async function signInWithPassword(
  { email, password }: Omit<TestUser, 'id'>,
  environment = getTestEnvironment(),
): Promise<{ idToken: string; refreshToken: string }> {
  const authUrl = getServerUrl(environment, 'auth');
  const url = `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${EMULATOR_API_KEY}`;
  const reply = await postJson(url, { email, password, returnSecureToken: true });
  return z.object({ idToken: z.string(), refreshToken: z.string() }).parse(reply);
}

/** Calls the emulated functions over HTTP as `user`, or signed out when it is null. `call` adds `shopId`. */
export async function createCallableClient(
  user: TestUser | null,
  shopId?: string,
  environment = getTestEnvironment(),
): Promise<CallableClient> {
  const headers = user
    ? { authorization: `Bearer ${(await signInWithPassword(user, environment)).idToken}` }
    : undefined;

  const callRaw: CallableClient['callRaw'] = async (functionName, data) =>
    callableReplySchema.parse(await postJson(getFunctionUrl(environment, functionName), { data }, headers));

  async function call<Definition extends Operation>(
    operation: Definition,
    request: RequestOf<Definition>,
  ): Promise<ResponseOf<Definition>> {
    const { result, error } = await callRaw(operation.name, { shop_id: shopId, ...request });
    if (!error) return z.parse<Definition['response']>(operation.response, result);
    const details = refusalDetailsSchema.safeParse(error.details).data;
    if (!details) throw new Error(`${operation.name} failed with ${error.status}: ${error.message}`);
    throw new Refusal(details.reason, error.message, details);
  }

  return { call, callRaw };
}
