import type { Appointment, Customer } from '@chairday/domain';
import { handleSaveSale } from '../../src/sales/save-sale';
import {
  createHandlerContext,
  createTestAppointment,
  createTestId,
  getShopInstant,
  type BookableShop,
} from '../support';

/** A completed appointment of `customer` yesterday, with a note, history events and a payment of 25.00. */
export async function createPaidVisit(
  testShop: BookableShop,
  customer: Customer,
  clockTime = '10:00',
): Promise<Appointment> {
  const start = getShopInstant(testShop, clockTime, -1);
  const appointment = await createTestAppointment(testShop, {
    customer,
    start,
    status: 'completed',
    notes: 'Scar on the neck',
  });
  await handleSaveSale(createHandlerContext(testShop), {
    change_id: createTestId(),
    sale_id: createTestId(),
    expected_version: null,
    appointment_id: appointment.id,
    worker_id: null,
    products: [],
    discount_minor: 0,
    tip_minor: 0,
    method: 'cash',
  });
  return appointment;
}

/** The names of the shop's collections in which any document contains `text`. */
export async function findCollectionsWithText({ db, shop }: BookableShop, text: string): Promise<string[]> {
  const collections = await db.doc(`shops/${shop.id}`).listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return collections
    .filter((_, index) => snapshots[index].docs.some((document) => JSON.stringify(document.data()).includes(text)))
    .map(({ id }) => id);
}
