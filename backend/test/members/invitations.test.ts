import { acceptInvitationOperation, DAY_MS } from '@chairday/domain';
import { handleRequestCode } from '../../src/auth/request-code';
import { handleVerifyCode } from '../../src/auth/verify-code';
import {
  handleAcceptInvitation,
  handleDeclineInvitation,
  handleListInvitations,
} from '../../src/members/received-invitations';
import { getInvitationId, handleInviteMember, handleRevokeInvitation } from '../../src/members/sent-invitations';
import type { UserContext } from '../../src/platform/dependencies';
import {
  createCallableClient,
  createHandlerContext,
  createLiveTestShop,
  createTestEmail,
  createTestId,
  createTestMember,
  createTestShop,
  createTestUser,
  listDocuments,
  readDocument,
  setRecipientRejected,
  signInWithPassword,
  waitForInboxMessage,
  waitForSignInCode,
  writeTestDocument,
  type TestShop,
} from '../support';

const START = Date.parse('2026-03-02T09:00:00Z');

function createUserContext({ db, auth, settings }: TestShop, email: string, now = START): UserContext {
  return { db, auth, settings, now, user: { id: createTestId(), email } };
}

async function createInvitation(shopName = 'Northside') {
  const testShop = await createTestShop({ name: shopName });
  const email = createTestEmail();
  const ownerContext = createHandlerContext(testShop, { now: START });
  await handleInviteMember(ownerContext, { email });
  return {
    testShop,
    email,
    ownerContext,
    invitee: createUserContext(testShop, email),
    request: { shop_id: testShop.shop.id },
  };
}

describe('inviteMember', () => {
  test('e-mails the address, with the name of the shop escaped', async () => {
    const { email } = await createInvitation('<b>Fade</b>');

    expect((await waitForInboxMessage(email)).html).toContain('&lt;b>Fade&lt;/b>');
  });

  test('renews the one invitation of an address', async () => {
    const { testShop, email, ownerContext } = await createInvitation();

    await handleInviteMember({ ...ownerContext, now: START + DAY_MS }, { email });

    expect(await listDocuments(testShop, 'invitations')).toMatchObject([
      { email, expires_at: Date.parse('2026-03-17T09:00:00Z') },
    ]);
  });

  test('keeps the invitation when the e-mail is refused', async () => {
    const testShop = await createTestShop();
    const email = createTestEmail();
    await setRecipientRejected(email, true);

    const response = await handleInviteMember(createHandlerContext(testShop), { email });

    expect(response).toEqual({ is_email_sent: false });
    expect(await listDocuments(testShop, 'invitations')).toHaveLength(1);
  });

  test('refuses the address of a member', async () => {
    const testShop = await createTestShop();
    const { email } = await createTestMember(testShop, 'manager');

    await expect(handleInviteMember(createHandlerContext(testShop), { email })).rejects.toMatchObject({
      reason: 'already_member',
    });
  });

  test('refuses the 21st member or invitation', async () => {
    const testShop = await createTestShop();
    const fields = { shop_id: testShop.shop.id, created_at: START, expires_at: START };
    await Promise.all(
      Array.from({ length: 19 }, () =>
        writeTestDocument(testShop, 'invitations', { ...fields, id: createTestId(), email: createTestEmail() }),
      ),
    );

    const invitation = handleInviteMember(createHandlerContext(testShop), { email: createTestEmail() });

    await expect(invitation).rejects.toMatchObject({ reason: 'limit_reached', details: { limit: 20 } });
  });
});

describe('listInvitations', () => {
  test("lists only the invitations to the caller's address", async () => {
    const { testShop, invitee } = await createInvitation();
    await createInvitation('Another shop');

    expect(await handleListInvitations(invitee)).toEqual({
      invitations: [{ shop_id: testShop.shop.id, shop_name: 'Northside' }],
    });
  });

  test('omits an invitation after 14 days', async () => {
    const { invitee } = await createInvitation();

    expect(await handleListInvitations({ ...invitee, now: START + 14 * DAY_MS })).toEqual({ invitations: [] });
  });
});

describe('acceptInvitation', () => {
  const INVALID = { reason: 'invitation_invalid' };

  test('makes the holder of the address a manager and uses up the invitation', async () => {
    const { testShop, email, invitee, request } = await createInvitation();

    await handleAcceptInvitation(invitee, request);

    expect(await readDocument(testShop, 'members', invitee.user.id)).toMatchObject({ email, role: 'manager' });
    expect(await listDocuments(testShop, 'invitations')).toEqual([]);
  });

  test('leaves the role of a member unchanged', async () => {
    const { testShop, ownerContext, request } = await createInvitation();

    await handleAcceptInvitation(ownerContext, request);

    expect(await listDocuments(testShop, 'members')).toMatchObject([{ role: 'owner' }]);
  });

  test('refuses another address', async () => {
    const { testShop, request } = await createInvitation();

    await expect(handleAcceptInvitation(createUserContext(testShop, createTestEmail()), request)).rejects.toMatchObject(
      INVALID,
    );
  });

  test('refuses an expired invitation', async () => {
    const { invitee, request } = await createInvitation();

    await expect(handleAcceptInvitation({ ...invitee, now: START + 14 * DAY_MS }, request)).rejects.toMatchObject(
      INVALID,
    );
  });

  test('refuses a revoked invitation', async () => {
    const { email, ownerContext, invitee, request } = await createInvitation();
    await handleRevokeInvitation(ownerContext, { invitation_id: getInvitationId(email) });

    await expect(handleAcceptInvitation(invitee, request)).rejects.toMatchObject(INVALID);
  });

  test('refuses a declined invitation', async () => {
    const { invitee, request } = await createInvitation();
    await handleDeclineInvitation(invitee, request);

    await expect(handleAcceptInvitation(invitee, request)).rejects.toMatchObject(INVALID);
  });
});

describe('a password registered earlier for an invited address', () => {
  async function createUnverifiedInvitee() {
    const testShop = await createLiveTestShop();
    const unverifiedUser = await createTestUser(testShop, { emailVerified: false });
    await handleInviteMember(createHandlerContext(testShop), { email: unverifiedUser.email });
    return { testShop, unverifiedUser };
  }

  async function verifyAddress(testShop: TestShop, email: string): Promise<void> {
    const context = { ...createHandlerContext(testShop), clientAddress: createTestId() };
    await handleRequestCode(context, { email, language: 'en' });
    await handleVerifyCode(context, { email, code: await waitForSignInCode(email) });
  }

  test('cannot accept the invitation', async () => {
    const { testShop, unverifiedUser } = await createUnverifiedInvitee();
    const client = await createCallableClient(unverifiedUser);

    const acceptance = client.call(acceptInvitationOperation, { shop_id: testShop.shop.id });

    await expect(acceptance).rejects.toMatchObject({ reason: 'not_permitted' });
  });

  test('stops working when the holder signs in with a code', async () => {
    const { testShop, unverifiedUser } = await createUnverifiedInvitee();

    await verifyAddress(testShop, unverifiedUser.email);

    await expect(signInWithPassword(unverifiedUser)).rejects.toThrow('idToken');
  });

  test("shares no uid with the holder's account, so its tokens match no membership", async () => {
    const { testShop, unverifiedUser } = await createUnverifiedInvitee();

    await verifyAddress(testShop, unverifiedUser.email);

    expect((await testShop.auth.getUserByEmail(unverifiedUser.email)).uid).not.toBe(unverifiedUser.id);
  });
});
