import { Refusal, type Appointment, type Customer, type CustomerChoice, type TeamSlot } from '@chairday/domain';
import * as z from 'zod';
import { commitAppointmentChange } from '../appointments/commit-change';
import { planCreation } from '../appointments/plan-creation';
import { getShopCollection } from '../platform/firestore';
import { hashText } from '../platform/rate-limit';
import { parseRequest } from '../platform/request-errors';
import { createAccessToken, createRandomToken } from './access-tokens';
import { parseGuestForm } from './guest-form';
import { assertPhoneNotBlocked, consumeOnlineLimits } from './online-limits';
import { createSlotSearch } from './online-slots';
import type { PortalContext, PortalRequest } from './portal-context';
import { createRedirect, type PortalResponse } from './responses';
import { parseSelection, type Selection } from './selection';
import { readActiveWorkers, readOfferedServices } from './shop-content';
import { runSlotFlow } from './slot-flow';

const submissionIdSchema = z.string().regex(/^[\w-]{22}$/);

/** A customer who arrived by their own link. */
export interface InvitedCustomer {
  customer: Customer;
  path: string;
}

/** Derived from the form's random id and its content, so the same submission always names the same appointment. */
function getAppointmentId(
  submissionId: string,
  choice: CustomerChoice | null,
  { serviceIds, start }: Selection,
): string {
  return hashText(JSON.stringify([submissionId, choice, serviceIds, start])).slice(0, 32);
}

async function getResultPath(
  context: PortalContext,
  invited: InvitedCustomer | null,
  appointment: Appointment | undefined,
): Promise<string | null> {
  if (!appointment?.customer_id) return null;
  if (invited) return `${invited.path}/visits/${appointment.id}`;
  return `${context.shopPath}/b/${await createAccessToken(context, appointment.customer_id, appointment)}`;
}

/** Books for `invited`, or for a guest when it is null. */
export async function routeNewBooking(
  context: PortalContext,
  request: PortalRequest,
  invited: InvitedCustomer | null,
): Promise<PortalResponse> {
  const homePath = invited?.path ?? context.shopPath;
  const selection = parseSelection(request);
  if (!context.shop.online_booking_enabled || selection.serviceIds.length === 0) return createRedirect(homePath);

  const [offered, workers] = await Promise.all([readOfferedServices(context), readActiveWorkers(context)]);
  const services = offered.filter((service) => selection.serviceIds.includes(service.id));
  if (services.length < selection.serviceIds.length)
    throw new Refusal('service_unavailable', 'A chosen service is not on offer');

  const submissionId = request.isPost
    ? parseRequest(submissionIdSchema, request.form.get('submission'))
    : createRandomToken();
  const guestForm = invited ? null : parseGuestForm(context, request);
  const choice: CustomerChoice | null = invited
    ? { kind: 'existing', customer_id: invited.customer.id }
    : (guestForm?.guest ?? null);
  const appointmentId = getAppointmentId(submissionId, choice, selection);

  async function book(customer: CustomerChoice, { start, workerId }: TeamSlot): Promise<string> {
    const phone = customer.kind === 'guest' ? customer.phone : (invited?.customer.phone ?? null);
    await consumeOnlineLimits(context, phone);
    if (invited?.customer.online_booking_blocked)
      throw new Refusal('not_permitted', 'The customer is blocked from online booking');
    if (customer.kind === 'guest') await assertPhoneNotBlocked(context, customer.phone);

    const creation = {
      appointment_id: appointmentId,
      customer,
      service_ids: selection.serviceIds,
      worker_id: workerId,
      start,
      notes: '',
      recurrence: null,
      overrides: [],
    };
    const { appointments } = await commitAppointmentChange(context, {
      changeId: appointmentId,
      createPlan: (transaction) => planCreation(transaction, context, creation, invited ? 'portal' : 'guest'),
    });
    return (await getResultPath(context, invited, appointments[0])) ?? homePath;
  }

  const flow = {
    path: `${homePath}/book`,
    backPath: homePath,
    title: context.messages.bookTitle,
    search: createSlotSearch(services, workers, selection.workerId),
    otherServices: offered.filter((service) => !services.includes(service)),
    form: {
      submissionId,
      guestForm,
      submitLabel:
        context.shop.confirm_mode === 'manual' ? context.messages.requestAction : context.messages.bookAction,
    },
    findStoredResult: async () =>
      getResultPath(
        context,
        invited,
        (await getShopCollection(context, 'appointments').doc(appointmentId).get()).data(),
      ),
    submit: choice && ((slot: TeamSlot) => book(choice, slot)),
  };
  return runSlotFlow(context, request, flow, selection);
}
