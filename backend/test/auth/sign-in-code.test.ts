import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@chairday/domain';
import { handleRequestCode } from '../../src/auth/request-code';
import { handleVerifyCode } from '../../src/auth/verify-code';
import type { PublicContext } from '../../src/platform/dependencies';
import {
  createTestEmail,
  createTestId,
  createTestUser,
  getIsolatedProject,
  setRecipientRejected,
  waitForInboxMessage,
  waitForSignInCode,
} from '../support';

const START = Date.parse('2026-03-02T09:00:00Z');

function createContext(elapsedMin = 0, clientAddress = createTestId()): PublicContext {
  return { ...getIsolatedProject(), now: START + elapsedMin * MINUTE_MS, clientAddress };
}

async function requestCode(email: string, elapsedMin = 0): Promise<string> {
  await handleRequestCode(createContext(elapsedMin), { email, language: 'en' });
  return waitForSignInCode(email);
}

/** Resolves to 'accepted', or to the reason of the refusal. */
function verifyCode(email: string, code: string, elapsedMin = 0): Promise<string> {
  return handleVerifyCode(createContext(elapsedMin), { email, code }).then(
    () => 'accepted',
    (error: { reason: string }) => error.reason,
  );
}

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

async function sendWrongCodes(email: string, code: string, attemptCount: number): Promise<string[]> {
  const results = [];
  for (let index = 0; index < attemptCount; index += 1) results.push(await verifyCode(email, getWrongCode(code)));
  return results;
}

describe('verifyCode', () => {
  test('creates a verified account for a new address', async () => {
    const email = createTestEmail();

    await verifyCode(email, await requestCode(email));

    expect(await getIsolatedProject().auth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
  });

  test('keeps the uid of a verified account', async () => {
    const { id, email } = await createTestUser(getIsolatedProject());

    await verifyCode(email, await requestCode(email));

    expect((await getIsolatedProject().auth.getUserByEmail(email)).uid).toBe(id);
  });

  test('refuses a disabled account', async () => {
    const { id, email } = await createTestUser(getIsolatedProject());
    await getIsolatedProject().auth.updateUser(id, { disabled: true });

    expect(await verifyCode(email, await requestCode(email))).toBe('not_permitted');
  });

  test.each([
    [9.99, 'accepted'],
    [10, 'code_invalid'],
  ])('after %d minutes gives %s', async (elapsedMin, expected) => {
    const email = createTestEmail();

    expect(await verifyCode(email, await requestCode(email), elapsedMin)).toBe(expected);
  });

  test('refuses a code that was used', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);
    await verifyCode(email, code);

    expect(await verifyCode(email, code)).toBe('code_invalid');
  });

  test('accepts one of two concurrent uses of a code', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);

    const results = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(results.sort()).toEqual(['accepted', 'code_invalid']);
  });

  test("refuses another address's code", async () => {
    expect(await verifyCode(createTestEmail(), await requestCode(createTestEmail()))).toBe('code_invalid');
  });

  test('accepts the right code on the fifth try', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 4);

    expect(await verifyCode(email, code)).toBe('accepted');
  });
});

describe('the lock', () => {
  async function lockAddress(): Promise<{ email: string; code: string }> {
    const email = createTestEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, code, 5);
    return { email, code };
  }

  test.each([true, false])('starts with the fifth wrong code when an account exists: %s', async (hasAccount) => {
    const email = hasAccount ? (await createTestUser(getIsolatedProject())).email : createTestEmail();

    const results = await sendWrongCodes(email, await requestCode(email), 5);

    expect(results).toEqual(['code_invalid', 'code_invalid', 'code_invalid', 'code_invalid', 'code_locked']);
  });

  test('refuses the right code', async () => {
    const { email, code } = await lockAddress();

    expect(await verifyCode(email, code, 1)).toBe('code_locked');
  });

  test('refuses a new code until 15 minutes have passed', async () => {
    const { email } = await lockAddress();

    await expect(requestCode(email, 14.99)).rejects.toMatchObject({ reason: 'code_locked' });
  });

  test('ends after 15 minutes', async () => {
    const { email } = await lockAddress();

    expect(await verifyCode(email, await requestCode(email, 15), 15)).toBe('accepted');
  });

  test('counts wrong tries across new codes', async () => {
    const email = createTestEmail();
    await sendWrongCodes(email, await requestCode(email), 4);

    expect(await sendWrongCodes(email, await requestCode(email), 1)).toEqual(['code_locked']);
  });
});

describe('requestCode', () => {
  test('gives the same reply with and without an account', async () => {
    const emails = [(await createTestUser(getIsolatedProject())).email, createTestEmail()];

    const replies = [];
    for (const email of emails) replies.push(await handleRequestCode(createContext(), { email, language: 'en' }));

    expect(replies).toEqual([{}, {}]);
  });

  test('stores neither the address, the code nor its plain hash', async () => {
    const email = createTestEmail();
    const code = await requestCode(email);

    const { docs } = await getIsolatedProject().db.collection('sign_in_codes').get();

    const storedText = JSON.stringify(docs.map((document) => [document.id, document.data()]));
    expect(storedText).not.toMatch(
      new RegExp(`${email}|\\b${code}\\b|${createHash('sha256').update(code).digest('hex')}`),
    );
  });

  test('refuses the sixth request for an address within 15 minutes', async () => {
    const email = createTestEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    await expect(requestCode(email, 14)).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  test('writes in the requested language', async () => {
    const email = createTestEmail();

    await handleRequestCode(createContext(), { email, language: 'fr' });

    expect((await waitForInboxMessage(email)).subject).toBe('Votre code de connexion Chairday');
  });

  test('reports a mail server that refuses the message', async () => {
    const email = createTestEmail();
    await setRecipientRejected(email, true);

    await expect(requestCode(email)).rejects.toMatchObject({ reason: 'email_not_sent' });
  });
});
