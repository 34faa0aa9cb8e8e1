import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { createEditDraft } from './booking-draft';
import { BookingSheet } from './BookingSheet';
import { useBookingForm } from './use-booking-form';

export function EditAppointmentSheet({ appointment }: { appointment: Appointment }): ReactNode {
  const form = useBookingForm(createEditDraft(appointment), appointment);
  return <BookingSheet form={form} mode="edit" />;
}
