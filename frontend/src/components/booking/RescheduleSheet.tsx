import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/use-clock';
import { createEditDraft } from './booking-draft';
import { BookingSheet } from './BookingSheet';
import { joinParts, useAppointmentText } from './use-appointment-text';
import { useBookingForm } from './use-booking-form';

export function RescheduleSheet({ appointment }: { appointment: Appointment }): ReactNode {
  const text = useAppointmentText();
  const today = useToday();
  const draft = createEditDraft(appointment);
  const form = useBookingForm(appointment.date < today ? { ...draft, date: today, time: null } : draft, appointment);
  const current = form.criteria.edited ?? appointment;
  const subtitle = joinParts(
    text.getCustomerName(current),
    text.formatStart(current.start),
    text.formatServices(current),
  );
  return <BookingSheet form={form} mode="reschedule" subtitle={subtitle} />;
}
