import type { MemberContext } from '@chairday/backend/src/platform/dependencies';
import { authorizeMember } from '@chairday/backend/src/platform/authorization';
import { getShopCollection } from '@chairday/backend/src/platform/firestore';
import { handleCreateShop } from '@chairday/backend/src/shops/create-shop';
import { handleUpdateShop } from '@chairday/backend/src/shops/update-shop';
import { createDailyHours, createTestMember, type TestProject, type TestUser } from '@chairday/backend/test/support';
import { DAY_MS, DEFAULT_SHOP_SETTINGS, getWeekday, HOUR_MS, toDate } from '@chairday/domain';
import { HISTORY_DAY_COUNT } from './demo-customers';

const SUNDAY = 0;

export interface DemoAccounts {
  owner: TestUser;
  manager: TestUser;
}

/** Creates the shop and its two members, and returns the owner's context at the present time. */
export async function seedShop(
  project: TestProject,
  { owner, manager }: DemoAccounts,
  timeZone: string,
): Promise<MemberContext> {
  const now = Date.now();
  // Closed on Sundays, unless that would leave today empty.
  const isOpenOnSunday = getWeekday(toDate(now, timeZone)) === SUNDAY;
  const userContext = { ...project, user: owner, now: now - (HISTORY_DAY_COUNT + 14) * DAY_MS };
  const { shop_id } = await handleCreateShop(userContext, {
    request_id: 'demo-shop',
    name: 'Northside Barbers',
    country: 'DE',
    timezone: timeZone,
    currency: 'EUR',
    language: 'en',
    week_start: 1,
    opening_hours: createDailyHours('09:00', '19:00').filter((range) => isOpenOnSunday || range.weekday !== SUNDAY),
  });

  const context = await authorizeMember(userContext, shop_id, 'owner');
  const shop = await handleUpdateShop(context, {
    about: 'Four chairs, good coffee and sharp fades in Prenzlauer Berg since 2014. Walk in, or book ahead.',
    address: 'Lychener Straße 12, 10437 Berlin',
    phone: '+493023125000',
    social: { ...DEFAULT_SHOP_SETTINGS.social, website: 'https://northside.example' },
    confirm_mode: 'manual',
  });
  await createTestMember(context, 'manager', manager);
  for (const { id } of [owner, manager]) {
    await getShopCollection(context, 'members')
      .doc(id)
      .set({ notifications_read_at: now - HOUR_MS }, { merge: true });
  }
  return { ...context, shop, now };
}
