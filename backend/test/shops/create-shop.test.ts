import { DEFAULT_OPENING_HOURS, type createShopOperation, type RequestOf, type Shop } from '@chairday/domain';
import type { UserContext } from '../../src/platform/dependencies';
import { getRequiredData, getShopsCollection } from '../../src/platform/firestore';
import { handleCreateShop } from '../../src/shops/create-shop';
import { getDeletionsCollection } from '../../src/shops/delete-shop';
import { getSlugsCollection } from '../../src/shops/slugs';
import { createTestEmail, createTestId, getIsolatedProject, listDocuments } from '../support';

function createUserContext(): UserContext {
  return { ...getIsolatedProject(), now: Date.now(), user: { id: createTestId(), email: createTestEmail() } };
}

async function createShop(
  context: UserContext,
  fields: Partial<RequestOf<typeof createShopOperation>> = {},
): Promise<Shop> {
  const { shop_id } = await handleCreateShop(context, {
    request_id: createTestId(),
    name: createTestId(),
    country: 'FR',
    timezone: 'Europe/Paris',
    currency: 'EUR',
    week_start: 1,
    language: 'fr',
    opening_hours: DEFAULT_OPENING_HOURS,
    ...fields,
  });
  return getRequiredData(await getShopsCollection(context.db).doc(shop_id).get());
}

test('createShop makes the caller the owner', async () => {
  const context = createUserContext();

  const shop = await createShop(context);

  expect(await listDocuments({ ...context, shop }, 'members')).toMatchObject([
    { user_id: context.user.id, role: 'owner' },
  ]);
});

test.each([
  ['Chez Léa & Fils', 'chez-lea-and-fils'],
  ['صالون النور', 'salwn-alnwr'],
  ['Барбер 12', 'barber-12'],
  ['理发店', 'salon'],
  ['The Extraordinary Gentlemen of Grooming Parlour', 'the-extraordinary-gentlemen-of-grooming'],
])('createShop gives "%s" the slug %s', async (name, slug) => {
  const context = createUserContext();

  const shop = await createShop(context, { name });

  expect((await getSlugsCollection(context.db).doc(slug).get()).data()).toEqual({ shop_id: shop.id });
});

test('createShop numbers the slug of a second shop with the same name', async () => {
  await createShop(createUserContext(), { name: 'Fade Room' });

  expect((await createShop(createUserContext(), { name: 'Fade Room' })).slug).toBe('fade-room-2');
});

test('createShop returns the same shop for a repeated request', async () => {
  const context = createUserContext();
  const firstShop = await createShop(context, { request_id: 'request-1' });

  expect(await createShop(context, { request_id: 'request-1' })).toEqual(firstShop);
});

test("createShop gives another user's request id a shop of its own", async () => {
  const firstShop = await createShop(createUserContext(), { request_id: 'request-1' });

  expect((await createShop(createUserContext(), { request_id: 'request-1' })).id).not.toBe(firstShop.id);
});

test('createShop does not restore a shop that is being deleted', async () => {
  const context = createUserContext();
  const { id } = await createShop(context, { request_id: 'request-1' });
  await getShopsCollection(context.db).doc(id).delete();
  await getDeletionsCollection(context.db).doc(id).set({});

  await expect(createShop(context, { request_id: 'request-1' })).rejects.toMatchObject({ reason: 'not_found' });
});

test("createShop refuses a user's 21st shop", async () => {
  const context = createUserContext();
  for (let index = 0; index < 20; index += 1) await createShop(context);

  await expect(createShop(context)).rejects.toMatchObject({ reason: 'limit_reached', details: { limit: 20 } });
});
