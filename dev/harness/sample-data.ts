import {
  createTestAppointment,
  createTestId,
  getShopInstant,
  writeTestDocument,
  type BookableShop,
} from '@chairday/backend/test/support';
import { MINUTE_MS, type Appointment } from '@chairday/domain';

const SLOT_DURATION_MS = 30 * MINUTE_MS;
const FREE_SLOTS_PER_DAY = 3;

const usedCountsByShop = new Map<string, number>();

function takeIndex(key: string): number {
  const index = usedCountsByShop.get(key) ?? 0;
  usedCountsByShop.set(key, index + 1);
  return index;
}

/** A bookable start that no earlier call returned: from 16:30, which generated shops leave free, two days ahead or more. */
export function takeFutureStart(testShop: BookableShop): number {
  const index = takeIndex(`${testShop.shop.id}/future`);
  const dayOffset = 2 + Math.floor(index / FREE_SLOTS_PER_DAY);
  return getShopInstant(testShop, '16:30', dayOffset) + (index % FREE_SLOTS_PER_DAY) * SLOT_DURATION_MS;
}

export function createFutureAppointment(testShop: BookableShop): Promise<Appointment> {
  return createTestAppointment(testShop, { start: takeFutureStart(testShop) });
}

/** A confirmed appointment of today, before opening. */
export function createStartedAppointment(testShop: BookableShop): Promise<Appointment> {
  const offsetMs = takeIndex(`${testShop.shop.id}/past`) * SLOT_DURATION_MS;
  return createTestAppointment(testShop, { start: getShopInstant(testShop, '00:00') + offsetMs });
}

/** Stores the log of a confirmation that the gateway rejected. */
export async function createFailedMessage(testShop: BookableShop): Promise<{ message_id: string }> {
  const { id, start } = await createFutureAppointment(testShop);
  const message_id = createTestId();
  await writeTestDocument(testShop, 'notification_logs', {
    id: `${message_id}_sms`,
    message_id,
    kind: 'confirmed',
    appointment_id: id,
    appointment_count: 1,
    start,
    customer_id: testShop.customer.id,
    customer_name: testShop.customer.name,
    channel: 'sms',
    status: 'failed',
    error: 'rejected',
    resolution: null,
    created_at: Date.now(),
  });
  return { message_id };
}
