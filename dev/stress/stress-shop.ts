import {
  createLiveBookableShop,
  createTestCustomer,
  createTestProduct,
  createTestService,
  createTestWorker,
  type BookableShop,
} from '@chairday/backend/test/support';
import type { Customer, Product, Service, Worker } from '@chairday/domain';
import { listIndexes } from '../harness/run-concurrently';

const WORKER_COUNT = 4;
const CUSTOMER_COUNT = 100;

export interface StressShop extends BookableShop {
  workers: Worker[];
  services: Service[];
  customers: Customer[];
  product: Product;
}

/** Online bookings stay pending, so that both statuses that occupy a slot occur. */
export async function createStressShop(): Promise<StressShop> {
  const testShop = await createLiveBookableShop({ confirm_mode: 'manual', online_change_cutoff_hours: 0 });
  const longService = await createTestService(testShop, { name: 'Cut and beard', duration_min: 45, price_minor: 3900 });
  const commissions = { service_commission_percent: 40, product_commission_percent: 10 };
  return {
    ...testShop,
    services: [testShop.service, longService],
    workers: await Promise.all(listIndexes(WORKER_COUNT).map(() => createTestWorker(testShop, commissions))),
    customers: await Promise.all(listIndexes(CUSTOMER_COUNT).map(() => createTestCustomer(testShop))),
    product: await createTestProduct(testShop),
  };
}
