import { handleSaveCategory } from '@chairday/backend/src/catalog/categories';
import { handleSaveProduct, handleSaveService } from '@chairday/backend/src/catalog/items';
import { handleSaveCustomer } from '@chairday/backend/src/customers/save-customer';
import type { MemberContext } from '@chairday/backend/src/platform/dependencies';
import { handleSaveTimeBlock } from '@chairday/backend/src/scheduling/time-blocks';
import { handleSaveAbsence } from '@chairday/backend/src/team/absences';
import { handleSaveWorker } from '@chairday/backend/src/team/workers';
import { addDays, DAY_MS, toDate } from '@chairday/domain';
import { DEMO_CATEGORIES, DEMO_PRODUCTS, DEMO_SERVICES } from './demo-catalog';
import type { DemoCustomer } from './demo-customers';
import { DEMO_ABSENCE, DEMO_WORKERS, type DemoWorker } from './demo-team';
import { getLunchInterval, isWorkingDay } from './plan-bookings';

const LUNCH_DAY_OFFSETS = Array.from({ length: 18 }, (_, index) => index - 3);

/** One at a time, because each new entry sorts last. */
export async function seedCatalog(context: MemberContext): Promise<void> {
  const defaults = { available: true, new_category_name: null };
  for (const category of DEMO_CATEGORIES) await handleSaveCategory(context, category);
  for (const service of DEMO_SERVICES) await handleSaveService(context, { ...defaults, ...service, worker_ids: null });
  for (const product of DEMO_PRODUCTS) await handleSaveProduct(context, { ...defaults, ...product });
}

async function seedLunchBlocks(context: MemberContext, worker: DemoWorker): Promise<void> {
  const today = toDate(context.now, context.shop.timezone);
  const dates = LUNCH_DAY_OFFSETS.filter((offset) => isWorkingDay(context, worker, offset)).map((offset) =>
    addDays(today, offset),
  );
  await Promise.all(
    dates.map((date) =>
      handleSaveTimeBlock(context, {
        id: `lunch-${worker.id}-${date}`,
        worker_id: worker.id,
        reason: 'Lunch',
        ...getLunchInterval(context.shop, worker, date),
      }),
    ),
  );
}

export async function seedTeam(context: MemberContext): Promise<void> {
  for (const worker of DEMO_WORKERS) {
    await handleSaveWorker(context, {
      id: worker.id,
      name: worker.name,
      phone: worker.phone,
      photo_url: null,
      max_per_day: null,
      min_notice_min: 0,
      working_hours: context.shop.opening_hours.map(({ weekday }) => ({ weekday, ...worker.hours })),
      service_ids: worker.serviceIds,
      service_commission_percent: worker.commissionPercent,
      product_commission_percent: 10,
    });
    await seedLunchBlocks(context, worker);
  }

  const today = toDate(context.now, context.shop.timezone);
  await handleSaveAbsence(context, {
    id: 'course',
    worker_id: DEMO_ABSENCE.worker.id,
    start_date: addDays(today, DEMO_ABSENCE.firstDayOffset),
    end_date: addDays(today, DEMO_ABSENCE.lastDayOffset),
    note: DEMO_ABSENCE.note,
  });
}

export async function seedCustomers(context: MemberContext, customers: DemoCustomer[]): Promise<void> {
  for (const { id, name, phone, email, notes, firstDayOffset } of customers) {
    await handleSaveCustomer(
      { ...context, now: context.now + (firstDayOffset - 7) * DAY_MS },
      { customer_id: id, details: { name, phone, email, notes }, expected_details: null },
    );
  }
}
