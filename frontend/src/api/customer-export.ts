import { getDatesInterval, type Appointment, type Customer, type DateRange, type Worker } from '@chairday/domain';
import { where } from 'firebase/firestore/lite';
import { CUSTOMERS_BY_NAME } from './customer-search';
import { readDocuments } from './read-documents';
import { readAllPages } from './read-pages';
import type { ShopScope } from './shop-scope';

export function readAllCustomers(scope: ShopScope): Promise<Customer[]> {
  return readAllPages(scope, CUSTOMERS_BY_NAME);
}

/** The appointments of `period` in every status, by start, and the workers that they name. */
export async function readPeriodAppointments(
  scope: ShopScope,
  { firstDate, lastDate }: DateRange,
  timeZone: string,
): Promise<{ appointments: Appointment[]; workers: Worker[] }> {
  const { start, end } = getDatesInterval(firstDate, lastDate, timeZone);
  const appointments = await readAllPages(scope, {
    name: 'appointments',
    filters: [where('start', '>=', new Date(start)), where('start', '<', new Date(end))],
    sortField: 'start',
    direction: 'asc',
    getSortValue: (appointment) => new Date(appointment.start),
  });
  return { appointments, workers: await readDocuments(scope, 'workers') };
}
