import {
  createCallableClient,
  type BookableShop,
  type CallableClient,
  type TestUser,
} from '@chairday/backend/test/support';
import type { Operation, RequestOf } from '@chairday/domain';

export interface SampleContext extends BookableShop {
  /** Calls as the shop's owner. */
  call: CallableClient['call'];
  /** Makes `user` the caller of the sample's request, in place of the owner. */
  setCaller: (user: TestUser) => void;
}

export interface PreparedCall {
  client: CallableClient;
  payload: object;
}

/** A request that `operation` accepts. */
export interface OperationSample {
  operation: Operation;
  /** Stores in `testShop` whatever the request refers to. */
  prepareCall: (testShop: BookableShop) => Promise<PreparedCall>;
}

export function defineSample<Definition extends Operation>(
  operation: Definition,
  createRequest: (context: SampleContext) => NoInfer<RequestOf<Definition> | Promise<RequestOf<Definition>>>,
): OperationSample {
  async function prepareCall(testShop: BookableShop): Promise<PreparedCall> {
    let caller: TestUser = testShop.owner;
    const { call } = await createCallableClient(caller, testShop.shop.id);
    const request = await createRequest({ ...testShop, call, setCaller: (user) => (caller = user) });
    return { client: await createCallableClient(caller), payload: { shop_id: testShop.shop.id, ...request } };
  }
  return { operation, prepareCall };
}
