import { updateShopOperation } from '@chairday/domain';
import { parseRequest } from '../../src/platform/request-errors';
import { handleUpdateShop } from '../../src/shops/update-shop';
import {
  createBookableShop,
  createHandlerContext,
  createTestAppointment,
  createTestShop,
  createTestTimeBlock,
  getShopInstant,
  listDocuments,
} from '../support';
import { isStored, uploadTestPhoto } from './shop-media';

async function createBookedShopContext() {
  const testShop = await createBookableShop();
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '15:00', 1) });
  return createHandlerContext(testShop);
}

test('updateShop keeps the fields that the request omits', async () => {
  const context = createHandlerContext(await createTestShop());
  await handleUpdateShop(context, { about: 'Since 1998' });

  const shop = await handleUpdateShop(context, { confirm_mode: 'manual' });

  expect(shop).toEqual({ ...context.shop, about: 'Since 1998', confirm_mode: 'manual' });
});

test('the request drops fields that only the server writes', () => {
  const payload = { name: 'Fade Room', id: 'other', slug: 'other', schema_version: 9, created_at: 0 };

  expect(parseRequest(updateShopOperation.request, payload)).toEqual({ name: 'Fade Room' });
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ name: null }, 'name'],
  [{ about: 'x'.repeat(2001) }, 'about'],
  [{ timezone: 'Mars/Olympus' }, 'timezone'],
  [{ online_booking_days_ahead: 366 }, 'online_booking_days_ahead'],
  [{ social: { instagram: 'javascript:alert(1)', facebook: null, tiktok: null, website: null } }, 'social.instagram'],
])('the request refuses invalid payload %# and names the field', (payload, field) => {
  expect(() => parseRequest(updateShopOperation.request, payload)).toThrow(`${field}: `);
});

describe('zone and currency', () => {
  test('a new currency keeps the entered prices', async () => {
    const testShop = await createBookableShop();

    await handleUpdateShop(createHandlerContext(testShop), { currency: 'KWD' });

    expect(await listDocuments(testShop, 'services')).toMatchObject([{ price_minor: 25_000 }]);
  });

  test('a new zone keeps the wall-clock time of blocks', async () => {
    const testShop = await createTestShop({ timezone: 'Europe/Berlin' });
    await createTestTimeBlock(testShop, {
      start: Date.parse('2026-03-02T12:00+01:00'),
      end: Date.parse('2026-03-02T13:00+01:00'),
    });

    await handleUpdateShop(createHandlerContext(testShop), { timezone: 'Asia/Tokyo' });

    expect(await listDocuments(testShop, 'time_blocks')).toMatchObject([
      { start: Date.parse('2026-03-02T12:00+09:00'), end: Date.parse('2026-03-02T13:00+09:00') },
    ]);
  });

  test.each([{ timezone: 'Europe/Lisbon' }, { currency: 'GBP' }])(
    '%j is refused after the first appointment',
    async (changes) => {
      await expect(handleUpdateShop(await createBookedShopContext(), changes)).rejects.toMatchObject({
        reason: 'region_locked',
      });
    },
  );

  test('the current currency is accepted after the first appointment', async () => {
    const shop = await handleUpdateShop(await createBookedShopContext(), { currency: 'EUR', country: 'AT' });

    expect(shop.country).toBe('AT');
  });
});

describe('banner', () => {
  test("another shop's photo is refused", async () => {
    const banner_url = await uploadTestPhoto(createHandlerContext(await createTestShop()));

    const update = handleUpdateShop(createHandlerContext(await createTestShop()), { banner_url });

    await expect(update).rejects.toMatchObject({ reason: 'not_permitted' });
  });

  test('the replaced photo is removed from the store', async () => {
    const context = createHandlerContext(await createTestShop());
    const [oldUrl, newUrl] = [await uploadTestPhoto(context), await uploadTestPhoto(context)];
    await handleUpdateShop(context, { banner_url: oldUrl });

    await handleUpdateShop(context, { banner_url: newUrl });

    expect([await isStored(oldUrl), await isStored(newUrl)]).toEqual([false, true]);
  });
});
