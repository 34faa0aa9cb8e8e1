import { createAccessToken, createRandomToken } from '@chairday/backend/src/portal/access-tokens';
import {
  createHandlerContext,
  createTestCustomer,
  getShopDate,
  type BookableShop,
} from '@chairday/backend/test/support';
import { createGuestBooking, type PortalRequest } from '../portal-requests';
import { createFutureAppointment, takeFutureStart } from '../sample-data';

/** A request that the portal answers with its page, or for a form with a redirect. */
export interface PortalSample {
  name: string;
  prepareRequest: (testShop: BookableShop) => PortalRequest | Promise<PortalRequest>;
}

async function createBookingPath(testShop: BookableShop, action = ''): Promise<string> {
  const appointment = await createFutureAppointment(testShop);
  const token = await createAccessToken(createHandlerContext(testShop), testShop.customer.id, appointment);
  return `${testShop.shop.slug}/b/${token}/${action}`;
}

/** The page of an invited customer with one visit, and that visit's id. */
async function createCustomerPath(testShop: BookableShop): Promise<{ path: string; visitId: string }> {
  const customer = await createTestCustomer(testShop, { portal_enabled: true });
  const visit = await createFutureAppointment({ ...testShop, customer });
  const token = await createAccessToken(createHandlerContext(testShop), customer.id, null);
  return { path: `${testShop.shop.slug}/c/${token}`, visitId: visit.id };
}

export const PORTAL_SAMPLES: PortalSample[] = [
  { name: 'Shop page', prepareRequest: ({ shop }) => ({ path: shop.slug }) },
  {
    name: 'Choose a time',
    prepareRequest: (testShop) => ({
      path: `${testShop.shop.slug}/book`,
      query: { service: testShop.service.id, date: getShopDate(testShop, 2) },
    }),
  },
  {
    name: 'Confirm',
    prepareRequest: (testShop) => ({ ...createGuestBooking(testShop, takeFutureStart(testShop)), form: undefined }),
  },
  {
    name: 'Book as a guest (form)',
    prepareRequest: (testShop) => createGuestBooking(testShop, takeFutureStart(testShop)),
  },
  { name: 'Booking page', prepareRequest: async (testShop) => ({ path: await createBookingPath(testShop) }) },
  {
    name: 'Calendar file',
    prepareRequest: async (testShop) => ({ path: await createBookingPath(testShop, 'calendar.ics') }),
  },
  {
    name: 'Reschedule',
    prepareRequest: async (testShop) => ({ path: await createBookingPath(testShop, 'reschedule') }),
  },
  {
    name: 'Reschedule (form)',
    prepareRequest: async (testShop) => ({
      path: await createBookingPath(testShop, 'reschedule'),
      query: { worker: testShop.worker.id },
      form: { start: String(takeFutureStart(testShop)) },
    }),
  },
  { name: 'Cancel', prepareRequest: async (testShop) => ({ path: await createBookingPath(testShop, 'cancel') }) },
  {
    name: 'Cancel (form)',
    prepareRequest: async (testShop) => ({ path: await createBookingPath(testShop, 'cancel'), form: {} }),
  },
  { name: 'Customer page', prepareRequest: createCustomerPath },
  {
    name: 'Visit page',
    prepareRequest: (testShop) =>
      createCustomerPath(testShop).then(({ path, visitId }) => ({ path: `${path}/visits/${visitId}` })),
  },
  {
    name: 'Book as an invited customer (form)',
    prepareRequest: async (testShop) => ({
      path: `${(await createCustomerPath(testShop)).path}/book`,
      query: { service: testShop.service.id },
      form: { submission: createRandomToken(), start: String(takeFutureStart(testShop)) },
    }),
  },
];
