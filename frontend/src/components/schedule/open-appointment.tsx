import { AppointmentDetailSheet } from '../appointment/AppointmentDetailSheet';
import { openSheet } from '../ui';

export function openAppointment(appointmentId: string): void {
  openSheet(<AppointmentDetailSheet appointmentId={appointmentId} />);
}
