import { HOUR_MS } from '@chairday/domain';
import { createAccessToken, revokeCustomerLinks } from '../../src/portal/access-tokens';
import { handleSetPortalAccess } from '../../src/portal/set-portal-access';
import {
  createHandlerContext,
  createTestAppointment,
  createTestCustomer,
  listDocuments,
  readDocument,
} from '../support';
import { createPortalClient, NOW } from './portal-client';

/** A booking at 14:00 with its link, for a customer who is invited too. */
async function createBooking(shopFields = {}) {
  const client = await createPortalClient(shopFields);
  const { testShop } = client;
  const context = createHandlerContext(testShop, { now: NOW });
  const appointment = await createTestAppointment(testShop, { start: client.getStart('14:00'), now: NOW });
  await handleSetPortalAccess(context, { customer_id: testShop.customer.id, enabled: true });
  return {
    ...client,
    context,
    appointment,
    bookingPath: `/b/${await createAccessToken(context, testShop.customer.id, appointment)}`,
    customerPath: `/c/${await createAccessToken(context, testShop.customer.id, null)}`,
    readAppointment: () => readDocument(testShop, 'appointments', appointment.id),
  };
}

describe("a booking's link", () => {
  test('reschedules the booking', async () => {
    const { post, bookingPath, getStart, readAppointment } = await createBooking();
    await post(`${bookingPath}/reschedule?start=${getStart('14:15')}`);
    expect((await readAppointment()).start).toBe(Date.parse('2027-06-07T12:15:00Z'));
  });

  test('cancels the booking', async () => {
    const { post, bookingPath, readAppointment } = await createBooking();
    await post(`${bookingPath}/cancel`);
    expect((await readAppointment()).status).toBe('cancelled');
  });

  test('changes nothing on a GET', async () => {
    const { get, bookingPath, getStart, readAppointment, appointment } = await createBooking();
    await get(`${bookingPath}/cancel`);
    await get(`${bookingPath}/reschedule?start=${getStart('15:00')}`);
    expect(await readAppointment()).toEqual(appointment);
  });

  test('changes nothing after the cutoff', async () => {
    const { post, bookingPath, getStart, readAppointment, appointment } = await createBooking({
      online_change_cutoff_hours: 2,
    });
    const options = { now: appointment.start - 2 * HOUR_MS + 1 };
    await post(`${bookingPath}/cancel`, {}, options);
    await post(`${bookingPath}/reschedule?start=${getStart('15:00')}`, {}, options);
    expect(await readAppointment()).toEqual(appointment);
  });

  test('gives a calendar event in UTC', async () => {
    const { get, bookingPath } = await createBooking();
    expect((await get(`${bookingPath}/calendar.ics`)).html).toMatch(
      /DTSTART:20270607T120000Z\r\nDTEND:20270607T123000Z/,
    );
  });

  test("shows nothing of the customer's record", async () => {
    const { get, bookingPath } = await createBooking();
    expect((await get(bookingPath)).html).not.toMatch(/Jonas|\+49151/);
  });

  test("does not open the customer's list of visits", async () => {
    const { get, bookingPath } = await createBooking();
    expect((await get(bookingPath.replace('/b/', '/c/'))).status).toBe(404);
  });

  test("does not work under another shop's address", async () => {
    const { bookingPath } = await createBooking();
    expect((await (await createPortalClient()).get(bookingPath)).status).toBe(404);
  });

  test("stops working when the customer's links are revoked", async () => {
    const { get, bookingPath, context, testShop } = await createBooking();
    await revokeCustomerLinks(context, testShop.customer.id);
    expect((await get(bookingPath)).status).toBe(404);
  });

  test('is stored only as a hash', async () => {
    const { bookingPath, testShop } = await createBooking();
    const { docs } = await testShop.db.collection(`shops/${testShop.shop.id}/access_tokens`).get();
    expect(docs).toHaveLength(2);
    expect(JSON.stringify(docs.map((document) => [document.id, document.data()]))).not.toContain(bookingPath.slice(3));
  });
});

describe("an invited customer's link", () => {
  test('lists their visits', async () => {
    const { get, customerPath, appointment } = await createBooking();
    expect((await get(customerPath)).html).toContain(`/visits/${appointment.id}`);
  });

  test('books with source portal', async () => {
    const { post, customerPath, testShop, getStart } = await createBooking();
    await post(`${customerPath}/book?service=${testShop.service.id}&start=${getStart('16:00')}`, {
      submission: 'a'.repeat(22),
    });
    const appointments = await listDocuments(testShop, 'appointments');
    expect(appointments).toContainEqual(
      expect.objectContaining({ source: 'portal', customer_id: testShop.customer.id }),
    );
  });

  test("cannot cancel another customer's booking", async () => {
    const { post, customerPath, testShop, getStart } = await createBooking();
    const customer = await createTestCustomer(testShop);
    const { id } = await createTestAppointment(testShop, { start: getStart('16:00'), customer, now: NOW });
    expect((await post(`${customerPath}/visits/${id}/cancel`)).status).toBe(404);
    expect((await readDocument(testShop, 'appointments', id)).status).toBe('confirmed');
  });

  test('stays revoked when access is turned off and on again', async () => {
    const { get, customerPath, context, testShop } = await createBooking();
    await handleSetPortalAccess(context, { customer_id: testShop.customer.id, enabled: false });
    await handleSetPortalAccess(context, { customer_id: testShop.customer.id, enabled: true });
    expect((await get(customerPath)).status).toBe(404);
  });

  test('is refused for a customer without a phone', async () => {
    const { context, testShop } = await createBooking();
    const { id } = await createTestCustomer(testShop, { phone: null });
    await expect(handleSetPortalAccess(context, { customer_id: id, enabled: true })).rejects.toMatchObject({
      details: { field: 'phone' },
    });
  });
});
