import { dateSchema, idSchema, instantSchema, LIMITS } from '@chairday/domain';
import * as z from 'zod';
import { parseRequest } from '../platform/request-errors';
import type { PortalRequest } from './portal-context';

const selectionSchema = z.object({
  serviceIds: z.array(idSchema).max(LIMITS.servicesPerAppointment),
  /** Null is anyone. */
  workerId: idSchema.nullable(),
  date: dateSchema.nullable(),
  start: z.string().transform(Number).pipe(instantSchema).nullable(),
});

/** What the customer has chosen so far. It travels in the query, so the pages need no script or cookie. */
export type Selection = z.output<typeof selectionSchema>;

export function parseSelection({ query, form }: PortalRequest): Selection {
  return parseRequest(selectionSchema, {
    serviceIds: [...new Set(query.getAll('service'))],
    workerId: query.get('worker'),
    date: query.get('date'),
    start: form.get('start') ?? query.get('start'),
  });
}

export function createSelectionUrl(
  path: string,
  { serviceIds = [], workerId, date, start }: Partial<Selection>,
): string {
  const query = new URLSearchParams(serviceIds.map((id): [string, string] => ['service', id]));
  if (workerId) query.set('worker', workerId);
  if (date) query.set('date', date);
  if (start) query.set('start', String(start));
  return query.size === 0 ? path : `${path}?${query.toString()}`;
}
