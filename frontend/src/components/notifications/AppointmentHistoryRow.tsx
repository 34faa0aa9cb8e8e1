import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';

// PLACEHOLDER
export function AppointmentHistoryRow(_props: { appointment: Appointment }): ReactNode {
  return null;
}
