import { gzipSync } from 'node:zlib';
import { LIMITS } from '@chairday/domain';
import {
  createTestAppointment,
  createTestId,
  createTestProduct,
  createTestService,
  createTestWorker,
} from '../support';
import { createPortalClient, NOW } from './portal-client';

test("the shop's page has a link preview", async () => {
  const { get } = await createPortalClient({ name: 'Northside', about: 'Cuts since 1998' });
  expect((await get('')).html).toMatch(/og:title" content="Northside".*og:description" content="Cuts since 1998"/);
});

test("the shop's page is in the shop's language and direction", async () => {
  const { get } = await createPortalClient({ language: 'ar' });
  expect((await get('')).html).toMatch(/<html lang="ar" dir="rtl">.*ساعات العمل/s);
});

test("the shop's page leaves out unavailable services and inactive workers", async () => {
  const { get, testShop } = await createPortalClient();
  await createTestService(testShop, { name: 'Perm', available: false });
  await createTestWorker(testShop, { name: 'Former Barber', active: false });
  expect((await get('')).html).not.toMatch(/Perm|Former Barber/);
});

test("no page shows a worker's phone or another customer", async () => {
  const { get, testShop, getStart } = await createPortalClient();
  await createTestWorker(testShop, { name: 'Lena', phone: '+4917612345678' });
  await createTestAppointment(testShop, { start: getStart('14:00'), now: NOW });
  const pages = await Promise.all([get(''), get(`/book?service=${testShop.service.id}`)]);
  expect(pages.map((page) => page.status)).toEqual([200, 200]);
  expect(pages.map((page) => page.html).join()).not.toMatch(/17612345678|Jonas/);
});

test("the shop's text is escaped", async () => {
  const { get } = await createPortalClient({ name: '"><script>alert(1)</script>', about: '<img src=x>' });
  expect((await get('')).html).not.toMatch(/<script|<img/);
});

test("a guest's text is escaped when the form is shown again", async () => {
  const { bookAsGuest, getStart } = await createPortalClient();
  const { html } = await bookAsGuest(getStart('14:00'), { name: '"><script>', phone: '' });
  expect(html).toContain('value="&quot;>&lt;script>"');
});

test('a page forbids scripts, caching and referrers', async () => {
  const { headers } = await (await createPortalClient()).get('');
  expect(headers).toMatchObject({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' });
  expect(headers['Content-Security-Policy']).toMatch(/^default-src 'none'; style-src 'sha256-[^']+'; font-src 'self'/);
});

test("the shop's page with a full catalog is under 50 KB compressed", async () => {
  const { get, testShop } = await createPortalClient();
  const createFields = (index) => ({
    category_id: 'hair',
    name: `Item ${createTestId().slice(0, 18)}`,
    price_minor: index * 37,
  });
  await Promise.all([
    ...Array.from({ length: LIMITS.servicesPerShop - 1 }, (_, index) =>
      createTestService(testShop, createFields(index)),
    ),
    ...Array.from({ length: LIMITS.productsPerShop }, (_, index) => createTestProduct(testShop, createFields(index))),
  ]);
  await createTestWorker(testShop);
  expect(gzipSync((await get('')).html).length).toBeLessThan(50_000);
});

test.each([
  ['/unknown', 404],
  ['-unknown', 404],
  ['/b/unknown', 404],
  ['/c/%00/visits/__x__', 404],
  ['/book?service=unknown', 409],
  ['/book?service=a/b', 400],
  ['/book?service=a&date=2027-02-30', 400],
  ['/book?service=a&start=soon', 400],
  [`/book?service=${'a'.repeat(3000)}`, 400],
])('an invalid address (case %#) is refused with a page', async (path, expectedStatus) => {
  expect((await (await createPortalClient()).get(path)).status).toBe(expectedStatus);
});
