import { createBookingLink, createCustomerLink } from '@chairday/backend/src/portal/access-tokens';
import {
  createHandlerContext,
  createLiveBookableShop,
  createTestAppointment,
  createTestService,
  createTestWorker,
  getShopInstant,
  writeTestDocument,
  readDocument,
  type BookableShop,
  type TestShop,
} from '@chairday/backend/test/support';
import type { AppointmentStatus, Language } from '@chairday/domain';
import type { Page } from 'playwright-core';
import type { AppPage } from '../../browser/open-app';
import { fillGuestDetails, getPortalUrl, setClientAddress } from '../../browser/portal-page';
import { seedStories } from '../../demo-shop/seed-stories';
import type { Scenario } from '../scenario';

async function createPortalShop(language: Language): Promise<BookableShop> {
  const testShop = await createLiveBookableShop({
    language,
    address: 'Kastanienallee 12, Berlin',
    phone: '+493023125123',
  });
  await createTestService(testShop, { name: 'Beard trim', duration_min: 15, price_minor: 1550, sort: 1 });
  await createTestWorker(testShop, { name: 'Lena' });
  await seedStories(createHandlerContext(testShop), 3);
  return testShop;
}

/** The portal follows the shop's language, not the app's, so each scenario builds its own shop. */
function createScenario(
  name: string,
  visit: (page: Page, testShop: BookableShop) => Promise<unknown>,
  language: Language = 'en',
): Scenario {
  return {
    name,
    start: 'signed-out',
    run: async ({ page }) => {
      await setClientAddress(page);
      await visit(page, await createPortalShop(language));
    },
  };
}

function openTimes(page: Page, { shop, service }: BookableShop, query = ''): Promise<unknown> {
  return page.goto(getPortalUrl(shop, `/book?service=${service.id}${query}`));
}

function openDetails(page: Page, testShop: BookableShop): Promise<unknown> {
  return openTimes(page, testShop, `&worker=${testShop.worker.id}&start=${getShopInstant(testShop, '10:00', 1)}`);
}

async function openBooking(page: Page, testShop: BookableShop, status: AppointmentStatus, path = ''): Promise<void> {
  const appointment = await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 2), status });
  await page.goto(((await createBookingLink(createHandlerContext(testShop), appointment)) ?? '') + path);
}

async function openCustomerPage(page: Page, testShop: BookableShop): Promise<void> {
  for (const dayOffset of [-56, -28]) {
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', dayOffset), status: 'completed' });
  }
  await createTestAppointment(testShop, { start: getShopInstant(testShop, '16:00', 9), status: 'pending' });
  const customer = await readDocument(testShop, 'customers', testShop.customer.id);
  await writeTestDocument(testShop, 'customers', { ...customer, portal_enabled: true });
  await page.goto((await createCustomerLink(createHandlerContext(testShop), customer)) ?? '');
}

export const scenarios: Scenario[] = [
  {
    name: 'link',
    isMain: true,
    run: async (app: AppPage): Promise<void> => {
      await app.press('tab', 'Shop');
      await app.press('button', 'Show QR code');
    },
  },
  {
    name: 'shop',
    start: 'signed-out',
    run: async ({ page }: AppPage, { shop }: TestShop): Promise<void> => {
      await page.goto(getPortalUrl(shop));
    },
  },
  createScenario('shop-ar', (page, { shop }) => page.goto(getPortalUrl(shop)), 'ar'),
  createScenario('times', openTimes),
  createScenario('times-ar', openTimes, 'ar'),
  createScenario(
    'times-fr-dark',
    async (page, testShop) => {
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.setViewportSize({ width: 320, height: 640 });
      await openTimes(page, testShop);
    },
    'fr',
  ),
  createScenario('details', openDetails),
  createScenario('slot-taken', async (page, testShop) => {
    await openDetails(page, testShop);
    await createTestAppointment(testShop, { start: getShopInstant(testShop, '10:00', 1) });
    await fillGuestDetails(page, 'Nora Berg', '0151 2345');
    await page.getByRole('button', { name: 'Confirm booking' }).click();
    await page.getByRole('alert').waitFor();
  }),
  createScenario('booking', (page, testShop) => openBooking(page, testShop, 'confirmed')),
  createScenario('booking-pending-ar', (page, testShop) => openBooking(page, testShop, 'pending'), 'ar'),
  createScenario('booking-cancelled', (page, testShop) => openBooking(page, testShop, 'cancelled')),
  createScenario('cancel', (page, testShop) => openBooking(page, testShop, 'confirmed', '/cancel')),
  createScenario('customer', openCustomerPage),
  createScenario('unknown-link', (page, { shop }) => page.goto(getPortalUrl(shop, '/b/unknown'))),
];
