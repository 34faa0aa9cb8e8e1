import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/use-clock';
import { joinDetails } from '../../i18n/join-details';
import { createEditDraft } from './booking-draft';
import { BookingSheet } from './BookingSheet';
import { useBookingText } from './use-booking-text';
import { useBookingForm } from './use-booking-form';

export function RescheduleSheet({ appointment }: { appointment: Appointment }): ReactNode {
  const text = useBookingText();
  const today = useToday();
  const draft = createEditDraft(appointment);
  const form = useBookingForm(appointment.date < today ? { ...draft, date: today, time: null } : draft, appointment);
  const current = form.criteria.edited ?? appointment;
  const subtitle = joinDetails(
    text.getCustomerName(current),
    text.formatStart(current.start),
    text.formatServices(current),
  );
  return <BookingSheet form={form} mode="reschedule" subtitle={subtitle} />;
}
