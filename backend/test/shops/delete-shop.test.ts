import { authorizeMember } from '../../src/platform/authorization';
import { getShopsCollection } from '../../src/platform/firestore';
import { getDeletionsCollection, handleDeleteShop, purgeShop, resumePurges } from '../../src/shops/delete-shop';
import { getSlugsCollection } from '../../src/shops/slugs';
import {
  createBookableShop,
  createHandlerContext,
  createLiveBookableShop,
  createTestAppointment,
  createTestShop,
  getShopInstant,
  listDocuments,
  waitUntil,
  type TestShop,
} from '../support';
import { isStored, uploadTestPhoto } from './shop-media';

const REQUEST = { name: 'Test Barbers' };

async function listCollectionNames({ db, shop }: TestShop): Promise<string[]> {
  return (await getShopsCollection(db).doc(shop.id).listCollections()).map(({ id }) => id);
}

async function isPurgePending({ db, shop }: TestShop): Promise<boolean> {
  return (await getDeletionsCollection(db).doc(shop.id).get()).exists;
}

test('deleteShop refuses another name', async () => {
  const context = createHandlerContext(await createTestShop());

  await expect(handleDeleteShop(context, { name: 'Test Barber' })).rejects.toMatchObject({
    reason: 'shop_name_mismatch',
  });
});

test('deleteShop ends access before the purge', async () => {
  const context = createHandlerContext(await createBookableShop());

  await handleDeleteShop(context, REQUEST);

  await expect(authorizeMember(context, context.shop.id, 'member')).rejects.toMatchObject({ reason: 'not_permitted' });
  expect(await listDocuments(context, 'members')).toEqual([]);
});

test('deleteShop ends the booking link before the purge', async () => {
  const context = createHandlerContext(await createTestShop());

  await handleDeleteShop(context, REQUEST);

  expect((await getSlugsCollection(context.db).doc(context.shop.slug).get()).exists).toBe(false);
});

test('purgeShop removes every document and file', async () => {
  const testShop = await createBookableShop();
  const context = createHandlerContext(testShop);
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00', 1) });
  const photoUrl = await uploadTestPhoto(context);
  await handleDeleteShop(context, REQUEST);

  await purgeShop(context, testShop.shop.id);

  expect(await listCollectionNames(testShop)).toEqual([]);
  expect(await isStored(photoUrl)).toBe(false);
});

test("purgeShop leaves another shop's data", async () => {
  const [testShop, otherShop] = [await createBookableShop(), await createBookableShop()];
  const context = createHandlerContext(testShop);
  await handleDeleteShop(context, REQUEST);

  await purgeShop(context, testShop.shop.id);

  expect(await listDocuments(otherShop, 'customers')).toHaveLength(1);
});

test('resumePurges finishes a purge that failed at the media store', async () => {
  const testShop = await createBookableShop();
  const context = createHandlerContext(testShop);
  const photoUrl = await uploadTestPhoto(context);
  await handleDeleteShop(context, REQUEST);
  const settings = { ...context.settings, MEDIA_SECRET_ACCESS_KEY: undefined };
  await expect(purgeShop({ ...context, settings }, testShop.shop.id)).rejects.toThrow('MEDIA_SECRET_ACCESS_KEY');

  await resumePurges(context);

  expect([await isStored(photoUrl), await isPurgePending(testShop)]).toEqual([false, false]);
});

test('the trigger purges a deleted shop', async () => {
  const testShop = await createLiveBookableShop();

  await handleDeleteShop(createHandlerContext(testShop), REQUEST);

  await waitUntil(async () => !(await isPurgePending(testShop)));
  expect(await listCollectionNames(testShop)).toEqual([]);
});
