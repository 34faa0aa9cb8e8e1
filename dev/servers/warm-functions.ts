import { createCallableClient, type TestShop } from '@chairday/backend/test/support';
import {
  changeAppointmentStatusOperation,
  moveAppointmentsOperation,
  saveAppointmentOperation,
} from '@chairday/domain';
import type { LocalEnvironment } from '../environments';

const WARMED_OPERATIONS = [saveAppointmentOperation, moveAppointmentsOperation, changeAppointmentStatusOperation];

/**
 * The emulator starts a function's process on its first call, which would delay the first booking by seconds.
 * Each request here passes the role check, which connects to Firestore, and is then refused as incomplete.
 */
export async function warmFunctions({ owner, shop }: TestShop, environment: LocalEnvironment): Promise<void> {
  const client = await createCallableClient(owner, shop.id, environment);
  await Promise.all(WARMED_OPERATIONS.map(({ name }) => client.callRaw(name, { shop_id: shop.id })));
}
