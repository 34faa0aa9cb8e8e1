import {
  createTestEmail,
  createTestId,
  createTestMember,
  createTestUser,
  listDocuments,
  waitForSignInCode,
} from '@chairday/backend/test/support';
import * as domain from '@chairday/domain';
import { defineSample, type SampleContext } from '../operation-sample';

async function callAsInvitedUser({ call, setCaller, shop }: SampleContext): Promise<{ shop_id: string }> {
  const user = await createTestUser();
  await call(domain.inviteMemberOperation, { email: user.email });
  setCaller(user);
  return { shop_id: shop.id };
}

function createShopRequest({ shop }: SampleContext): domain.RequestOf<typeof domain.createShopOperation> {
  return { ...domain.newShopSchema.parse(shop), request_id: createTestId() };
}

export const ACCOUNT_SAMPLES = [
  defineSample(domain.requestCodeOperation, () => ({ email: createTestEmail(), language: 'en' as const })),
  defineSample(domain.verifyCodeOperation, async ({ call }) => {
    const email = createTestEmail();
    await call(domain.requestCodeOperation, { email, language: 'en' });
    return { email, code: await waitForSignInCode(email) };
  }),
  defineSample(domain.deleteAccountOperation, async (context) => {
    context.setCaller(await createTestMember(context, 'manager'));
    return {};
  }),
  defineSample(domain.inviteMemberOperation, () => ({ email: createTestEmail() })),
  defineSample(domain.revokeInvitationOperation, async (context) => {
    await context.call(domain.inviteMemberOperation, { email: createTestEmail() });
    return { invitation_id: (await listDocuments(context, 'invitations'))[0]?.id ?? '' };
  }),
  defineSample(domain.listInvitationsOperation, async (context) => {
    await callAsInvitedUser(context);
    return {};
  }),
  defineSample(domain.acceptInvitationOperation, callAsInvitedUser),
  defineSample(domain.declineInvitationOperation, callAsInvitedUser),
  defineSample(domain.removeMemberOperation, async (context) => ({
    user_id: (await createTestMember(context, 'manager')).id,
  })),
  defineSample(domain.transferOwnershipOperation, async (context) => {
    // A second owner hands over, so that the other samples keep theirs.
    context.setCaller(await createTestMember(context, 'owner'));
    return { user_id: (await createTestMember(context, 'manager')).id };
  }),
  defineSample(domain.leaveShopOperation, async (context) => {
    context.setCaller(await createTestMember(context, 'manager'));
    return {};
  }),
  defineSample(domain.createShopOperation, createShopRequest),
  defineSample(domain.updateShopOperation, ({ shop }) => domain.shopSettingsSchema.parse(shop)),
  defineSample(domain.deleteShopOperation, async (context) => {
    // Another shop, whose `shop_id` replaces that of the shop on which the other samples run.
    const otherShop = await context.call(domain.createShopOperation, createShopRequest(context));
    return { ...otherShop, name: context.shop.name };
  }),
];
