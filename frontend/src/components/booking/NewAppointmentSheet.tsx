import { toDate } from '@chairday/domain';
import { useEffect, type ReactNode } from 'react';
import { useCustomerQuery } from '../../api/customers';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { createDraft, selectCustomer, toBookingCustomer } from './booking-draft';
import { BookingSheet } from './BookingSheet';
import { useBookingForm } from './use-booking-form';

interface NewAppointmentSheetProps {
  date?: string;
  /** Takes precedence over `date`. If it breaks a rule, saving asks for the override. */
  start?: number;
  workerId?: string;
  customerId?: string;
  serviceIds?: string[];
}

export function NewAppointmentSheet({
  date,
  start,
  workerId,
  customerId,
  serviceIds,
}: NewAppointmentSheetProps): ReactNode {
  const { timezone } = useShop();
  const today = useToday();
  const { data: customer, isLoading } = useCustomerQuery(customerId ?? null);
  const initialDraft = createDraft({
    date: start === undefined ? (date ?? today) : toDate(start, timezone),
    time: start === undefined ? null : { start, origin: 'custom' },
    workerId: workerId ?? null,
    serviceIds: serviceIds ?? null,
  });
  const form = useBookingForm(initialDraft, null);
  const { setDraft } = form;

  useEffect(() => {
    if (customer) setDraft((draft) => (draft.customer ? draft : selectCustomer(draft, toBookingCustomer(customer))));
  }, [customer, setDraft]);

  return <BookingSheet form={form} mode="create" isLoadingCustomer={isLoading || customer !== undefined} />;
}
