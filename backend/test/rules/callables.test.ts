import * as domain from '@chairday/domain';
import type { AccessLevel, Operation } from '@chairday/domain';
import type { CallableFunction, CallableRequest } from 'firebase-functions/v2/https';
import * as functions from '../../src';
import {
  createCallableClient,
  createLiveTestShop,
  createTestMember,
  createTestShop,
  createTestUser,
  type TestShop,
  type TestUser,
} from '../support';

const operations = Object.entries(domain)
  .filter(([name]) => name.endsWith('Operation') && name !== 'defineOperation')
  .map(([, operation]) => operation as Operation);

const callables = new Map(
  Object.entries(functions)
    .filter(([, exported]) => 'callableTrigger' in exported.__endpoint)
    .map(([name, callable]) => [name, callable as CallableFunction<unknown, Promise<unknown>>]),
);

const ADMITTED_CALLERS: Record<AccessLevel, string[]> = {
  public: ['signed out', 'unverified', 'other owner', 'manager', 'owner'],
  user: ['other owner', 'manager', 'owner'],
  member: ['manager', 'owner'],
  owner: ['owner'],
};

function listOperationNames(access: AccessLevel): string[] {
  return operations
    .filter((operation) => operation.access === access)
    .map(({ name }) => name)
    .sort();
}

function createAuth({ id, email }: TestUser, isVerified = true) {
  return { uid: id, token: { uid: id, email, email_verified: isVerified } };
}

/** Runs the exported callable in process, with no payload but `shop_id`. Passing authorization counts as admitted. */
async function isAdmitted(name: string, shopId: string, auth: object | undefined): Promise<boolean> {
  const request = { data: { shop_id: shopId }, auth, rawRequest: { header: () => undefined, ip: '127.0.0.1' } };
  try {
    await callables.get(name)?.run(request as unknown as CallableRequest<unknown>);
    return true;
  } catch (error) {
    const { reason } = domain.refusalDetailsSchema.parse((error as { details?: unknown }).details);
    return reason !== 'not_signed_in' && reason !== 'not_permitted';
  }
}

test('the exported callables are exactly the operations of the domain', () => {
  expect([...callables.keys()].sort()).toEqual(operations.map(({ name }) => name).sort());
});

test('only the sign-in operations are public', () => {
  expect(listOperationNames('public')).toEqual(['requestCode', 'verifyCode']);
});

test('only account operations skip the membership check', () => {
  expect(listOperationNames('user')).toEqual([
    'acceptInvitation',
    'createShop',
    'declineInvitation',
    'deleteAccount',
    'listInvitations',
  ]);
});

test('only managing members and deleting the shop need the owner', () => {
  expect(listOperationNames('owner')).toEqual([
    'deleteShop',
    'inviteMember',
    'removeMember',
    'revokeInvitation',
    'transferOwnership',
  ]);
});

describe('access matrix', () => {
  let testShop: TestShop;
  let otherShop: TestShop;
  let manager: TestUser;

  beforeAll(async () => {
    testShop = await createTestShop();
    otherShop = await createTestShop();
    manager = await createTestUser(testShop);
  });

  // leaveShop and deleteAccount need no payload, so they remove the manager.
  beforeEach(() => createTestMember(testShop, 'manager', manager));

  test.each(operations)('$name admits the callers of access level $access', async ({ name, access }) => {
    const authByCaller = {
      'signed out': undefined,
      unverified: createAuth(testShop.owner, false),
      'other owner': createAuth(otherShop.owner),
      manager: createAuth(manager),
      owner: createAuth(testShop.owner),
    };
    const admittedCallers = [];

    for (const [caller, auth] of Object.entries(authByCaller)) {
      if (await isAdmitted(name, testShop.shop.id, auth)) admittedCallers.push(caller);
    }

    expect(admittedCallers).toEqual(ADMITTED_CALLERS[access]);
  });
});

describe('over HTTP', () => {
  async function callUpdateShop(testShop: TestShop, user: TestUser | null) {
    return (await createCallableClient(user, testShop.shop.id)).call(domain.updateShopOperation, {
      about: 'Since 1998',
    });
  }

  test('a call without a token is refused', async () => {
    await expect(callUpdateShop(await createLiveTestShop(), null)).rejects.toMatchObject({ reason: 'not_signed_in' });
  });

  test('the token of an unverified member is refused', async () => {
    const testShop = await createLiveTestShop();
    const user = await createTestMember(testShop, 'manager', await createTestUser(testShop, { emailVerified: false }));

    await expect(callUpdateShop(testShop, user)).rejects.toMatchObject({ reason: 'not_permitted' });
  });

  test('the token of a manager is admitted', async () => {
    const testShop = await createLiveTestShop();

    const shop = await callUpdateShop(testShop, await createTestMember(testShop, 'manager'));

    expect(shop.about).toBe('Since 1998');
  });
});
