import { QueryClient } from '@tanstack/react-query';
import { createSampleAppointment } from '../../test/support/sample-documents';
import { getDatesKey, storeAppointments } from './appointment-cache';

const SCOPE = { shopId: 'shop' };
const MONDAY_KEY = getDatesKey(SCOPE, '2027-06-07', '2027-06-07');
const TUESDAY_KEY = getDatesKey(SCOPE, '2027-06-08', '2027-06-08');

let queryClient: QueryClient;
beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(MONDAY_KEY, [createSampleAppointment({ version: 2 })]);
  queryClient.setQueryData(TUESDAY_KEY, []);
});

test('a change of date moves the appointment between the cached days', () => {
  storeAppointments(queryClient, SCOPE, [createSampleAppointment({ version: 3, date: '2027-06-08' })]);

  expect(queryClient.getQueryData(MONDAY_KEY)).toEqual([]);
  expect(queryClient.getQueryData(TUESDAY_KEY)).toMatchObject([{ version: 3 }]);
});

test('an earlier version that arrives late changes nothing', () => {
  storeAppointments(queryClient, SCOPE, [createSampleAppointment({ version: 1, status: 'pending' })]);

  expect(queryClient.getQueryData(MONDAY_KEY)).toMatchObject([{ version: 2, status: 'confirmed' }]);
});

test('a late copy does not return an appointment to the day that it left', () => {
  storeAppointments(queryClient, SCOPE, [createSampleAppointment({ version: 3, date: '2027-06-08' })]);

  storeAppointments(queryClient, SCOPE, [createSampleAppointment({ version: 2 })]);

  expect(queryClient.getQueryData(MONDAY_KEY)).toEqual([]);
});

test('an optimistic copy with the same version replaces the cached one', () => {
  storeAppointments(queryClient, SCOPE, [createSampleAppointment({ version: 2, status: 'cancelled' })]);

  expect(queryClient.getQueryData(MONDAY_KEY)).toMatchObject([{ status: 'cancelled' }]);
});

test('an invalidated day stays stale after a change', async () => {
  await queryClient.invalidateQueries({ queryKey: MONDAY_KEY });

  storeAppointments(queryClient, SCOPE, [createSampleAppointment({ version: 3 })]);

  expect(queryClient.getQueryState(MONDAY_KEY)?.dataUpdatedAt).toBe(0);
});
