import { canChangeOnline, idSchema, Refusal, type Appointment, type TeamSlot } from '@chairday/domain';
import { randomUUID } from 'node:crypto';
import { handleChangeAppointmentStatus } from '../appointments/change-status';
import { handleMoveAppointments } from '../appointments/move-appointments';
import { getShopCollection } from '../platform/firestore';
import { findAccessToken } from './access-tokens';
import { createCalendarResponse } from './calendar-file';
import { consumeOnlineLimits } from './online-limits';
import { createSlotSearch } from './online-slots';
import { BookingPage, CancelPage } from './pages/BookingPage';
import type { PortalContext, PortalRequest } from './portal-context';
import { createPageResponse, createRedirect, type PortalResponse } from './responses';
import { parseSelection } from './selection';
import { readActiveWorkers } from './shop-content';
import { runSlotFlow } from './slot-flow';

/** A booking that the request's token gives access to. */
export interface OwnBooking {
  appointment: Appointment;
  path: string;
  homePath: string;
}

/** Another customer's appointment is `not_found`, exactly as one that does not exist. */
export async function readOwnAppointment(
  context: PortalContext,
  customerId: string,
  appointmentId: string,
): Promise<Appointment> {
  const isValidId = idSchema.safeParse(appointmentId).success;
  const snapshot = isValidId ? await getShopCollection(context, 'appointments').doc(appointmentId).get() : null;
  const appointment = snapshot?.data();
  if (appointment?.customer_id !== customerId) throw new Refusal('not_found', 'The customer has no such appointment');
  return appointment;
}

async function routeReschedule(
  context: PortalContext,
  request: PortalRequest,
  { appointment, path }: OwnBooking,
): Promise<PortalResponse> {
  const selection = { ...parseSelection(request), serviceIds: [] };
  const services = appointment.services.map((service) => ({ ...service, id: service.service_id }));

  async function moveTo({ start, workerId }: TeamSlot): Promise<string> {
    const keepsWorker = selection.workerId === null || selection.workerId === appointment.worker_id;
    if (start === appointment.start && keepsWorker) return path;
    await consumeOnlineLimits(context, appointment.customer_phone);
    // The id repeats for a double submit, and differs once the appointment has changed.
    const change_id = `${appointment.id}-v${appointment.version}-${start}`;
    const move = { appointment_id: appointment.id, expected_version: appointment.version, worker_id: workerId, start };
    await handleMoveAppointments(context, { change_id, moves: [move], overrides: [] });
    return path;
  }

  const flow = {
    path: `${path}/reschedule`,
    backPath: path,
    title: context.messages.rescheduleAction,
    search: createSlotSearch(services, await readActiveWorkers(context), selection.workerId, appointment.id),
    otherServices: null,
    form: { submissionId: null, guestForm: null, submitLabel: context.messages.moveAction },
    findStoredResult: () => Promise.resolve(selection.start === appointment.start ? path : null),
    submit: moveTo,
  };
  return runSlotFlow(context, request, flow, selection);
}

export async function routeBooking(
  context: PortalContext,
  request: PortalRequest,
  booking: OwnBooking,
  segments: string[],
): Promise<PortalResponse> {
  const { appointment, path } = booking;
  const action = segments.join('/');
  const canChange = canChangeOnline(context.shop, appointment, context.now);
  const readWorkerName = async (): Promise<string> =>
    (await getShopCollection(context, 'workers').doc(appointment.worker_id).get()).data()?.name ?? '';

  switch (action) {
    case '':
      return createPageResponse(context, <BookingPage booking={booking} workerName={await readWorkerName()} />);
    case 'calendar.ics':
      return createCalendarResponse(context, appointment, await readWorkerName());
    case 'reschedule':
      return canChange && context.shop.online_booking_enabled
        ? routeReschedule(context, request, booking)
        : createRedirect(path);
    case 'cancel':
      if (!canChange) return createRedirect(path);
      if (!request.isPost)
        return createPageResponse(context, <CancelPage booking={booking} workerName={await readWorkerName()} />);
      await handleChangeAppointmentStatus(context, {
        change_id: randomUUID(),
        appointment_ids: [appointment.id],
        status: 'cancelled',
        scope: 'single',
      });
      return createRedirect(path);
    default:
      throw new Refusal('not_found', 'The path names no page');
  }
}

export async function routeBookingLink(
  context: PortalContext,
  request: PortalRequest,
  token: string,
  segments: string[],
): Promise<PortalResponse> {
  const access = await findAccessToken(context, token);
  if (!access?.appointment_id) throw new Refusal('not_found', 'The token opens no booking');
  const appointment = await readOwnAppointment(context, access.customer_id, access.appointment_id);
  return routeBooking(
    context,
    request,
    { appointment, path: `${context.shopPath}/b/${token}`, homePath: context.shopPath },
    segments,
  );
}
