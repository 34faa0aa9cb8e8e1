import { Refusal, toDate } from '@chairday/domain';
import { getShopCollection, listData } from '../platform/firestore';
import { findAccessToken } from './access-tokens';
import { readOwnAppointment, routeBooking } from './booking-routes';
import { routeNewBooking, type InvitedCustomer } from './new-booking-route';
import { createSlotSearch, findFirstFreeWeek } from './online-slots';
import { CustomerPage, type UsualVisit } from './pages/CustomerPage';
import type { PortalContext, PortalRequest } from './portal-context';
import { createPageResponse, type PortalResponse } from './responses';
import { readShopContent, type ShopContent } from './shop-content';

/** Room for a full series ahead and some history. */
const MAX_VISIT_COUNT = 70;
const SUGGESTED_DAY_COUNT = 4;

/** The customer's usual services and worker, with the first free time of each of the next days. */
async function findUsualVisit(
  context: PortalContext,
  { customer }: InvitedCustomer,
  content: ShopContent,
): Promise<UsualVisit | null> {
  const { usual_service_ids, usual_worker_id } = customer.summary;
  const services = content.services.filter((service) => usual_service_ids.includes(service.id));
  if (!context.shop.online_booking_enabled || services.length === 0) return null;

  const search = createSlotSearch(services, content.workers, usual_worker_id);
  const starts = (await findFirstFreeWeek(context, search)).slots.map((slot) => slot.start);
  const dates = starts.map((start) => toDate(start, context.shop.timezone));
  const firstStarts = starts.filter((_, index) => dates[index] !== dates[index - 1]);
  return { search, starts: firstStarts.slice(0, SUGGESTED_DAY_COUNT) };
}

async function showCustomer(context: PortalContext, invited: InvitedCustomer): Promise<PortalResponse> {
  const visitsQuery = getShopCollection(context, 'appointments')
    .where('customer_id', '==', invited.customer.id)
    .orderBy('start', 'desc')
    .limit(MAX_VISIT_COUNT);
  const [visits, content] = await Promise.all([visitsQuery.get().then(listData), readShopContent(context)]);
  const usual = await findUsualVisit(context, invited, content);
  return createPageResponse(
    context,
    <CustomerPage invited={invited} visits={visits} usual={usual} content={content} />,
  );
}

export async function routeCustomerLink(
  context: PortalContext,
  request: PortalRequest,
  token: string,
  segments: string[],
): Promise<PortalResponse> {
  const access = await findAccessToken(context, token);
  const snapshot =
    access?.appointment_id === null
      ? await getShopCollection(context, 'customers').doc(access.customer_id).get()
      : null;
  const customer = snapshot?.data();
  if (!customer?.portal_enabled) throw new Refusal('not_found', 'The token opens no customer');

  const invited = { customer, path: `${context.shopPath}/c/${token}` };
  const [section, appointmentId = '', ...rest] = segments;
  if (section === undefined) return showCustomer(context, invited);
  if (section === 'book') return routeNewBooking(context, request, invited);
  if (section !== 'visits') throw new Refusal('not_found', 'The path names no page');

  const appointment = await readOwnAppointment(context, customer.id, appointmentId);
  return routeBooking(
    context,
    request,
    { appointment, path: `${invited.path}/visits/${appointment.id}`, homePath: invited.path },
    rest,
  );
}
