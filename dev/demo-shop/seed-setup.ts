import type { MemberContext } from '@chairday/backend/src/platform/dependencies';
import {
  createTestAbsence,
  createTestCategory,
  createTestProduct,
  createTestService,
  createTestTimeBlock,
  writeTestDocument,
} from '@chairday/backend/test/support';
import { addDays, createCustomer, DAY_MS, toDate } from '@chairday/domain';
import { DEMO_CATEGORIES, DEMO_PRODUCTS, DEMO_SERVICES } from './demo-catalog';
import type { DemoCustomer } from './demo-customers';
import { DEMO_ABSENCE, DEMO_WORKERS } from './demo-team';
import { getLunchInterval, isWorkingDay } from './plan-bookings';

const LUNCH_DAY_OFFSETS = Array.from({ length: 18 }, (_, index) => index - 3);

export async function seedCatalog(context: MemberContext): Promise<void> {
  await Promise.all([
    ...DEMO_CATEGORIES.map((category, sort) => createTestCategory(context, { ...category, sort })),
    ...DEMO_SERVICES.map((service, sort) => createTestService(context, { ...service, sort })),
    ...DEMO_PRODUCTS.map((product, sort) => createTestProduct(context, { ...product, sort })),
  ]);
}

export async function seedTeam(context: MemberContext): Promise<void> {
  const { shop, now } = context;
  const today = toDate(now, shop.timezone);
  for (const [sort, worker] of DEMO_WORKERS.entries()) {
    await writeTestDocument(context, 'workers', {
      id: worker.id,
      name: worker.name,
      phone: worker.phone,
      photo_url: null,
      active: true,
      max_per_day: null,
      min_notice_min: 0,
      sort,
      working_hours: shop.opening_hours.map(({ weekday }) => ({ weekday, ...worker.hours })),
      service_ids: worker.serviceIds,
      service_commission_percent: worker.commissionPercent,
      product_commission_percent: 10,
    });
    const dates = LUNCH_DAY_OFFSETS.filter((offset) => isWorkingDay(context, worker, offset)).map((offset) =>
      addDays(today, offset),
    );
    await Promise.all(
      dates.map((date) =>
        createTestTimeBlock(context, {
          id: `lunch-${worker.id}-${date}`,
          worker_id: worker.id,
          ...getLunchInterval(shop, worker, date),
        }),
      ),
    );
  }
  await createTestAbsence(context, {
    id: 'course',
    worker_id: DEMO_ABSENCE.worker.id,
    start_date: addDays(today, DEMO_ABSENCE.firstDayOffset),
    end_date: addDays(today, DEMO_ABSENCE.lastDayOffset),
    note: DEMO_ABSENCE.note,
  });
}

export async function seedCustomers(context: MemberContext, customers: DemoCustomer[]): Promise<void> {
  await Promise.all(
    customers.map(({ id, name, phone, email, notes, firstDayOffset }) => {
      const createdAt = context.now + (firstDayOffset - 7) * DAY_MS;
      return writeTestDocument(
        context,
        'customers',
        createCustomer({ id, name, phone, email, notes, is_guest: false }, createdAt),
      );
    }),
  );
}
