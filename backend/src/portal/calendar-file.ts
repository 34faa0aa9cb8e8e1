import type { Appointment } from '@chairday/domain';
import { createEvent } from 'ics';
import type { PortalContext } from './portal-context';
import { PRIVATE_HEADERS, type PortalResponse } from './responses';

/** The uid is stable and the sequence grows, so adding a moved booking again replaces the earlier event. */
export function createCalendarResponse(
  { shop, messages }: PortalContext,
  appointment: Appointment,
  workerName: string,
): PortalResponse {
  const serviceNames = appointment.services.map((service) => service.name).join(messages.listSeparator);
  const { value, error } = createEvent({
    productId: 'Chairday',
    uid: `${appointment.id}@chairday`,
    sequence: appointment.version,
    start: appointment.start,
    end: appointment.end,
    startInputType: 'utc',
    endInputType: 'utc',
    title: `${serviceNames} · ${shop.name}`,
    description: messages.withWorker(workerName),
    location: shop.address || shop.name,
    status: appointment.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
  });
  if (typeof value !== 'string')
    throw new Error(`The event of appointment ${appointment.id} is invalid`, { cause: error });
  return {
    status: 200,
    headers: {
      ...PRIVATE_HEADERS,
      'Content-Type': 'text/calendar; charset=utf-8',
      'Content-Disposition': 'attachment; filename="appointment.ics"',
    },
    body: value,
  };
}
