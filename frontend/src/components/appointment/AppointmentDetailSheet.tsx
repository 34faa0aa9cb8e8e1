import type { ReactNode } from 'react';
import { Sheet } from '../ui';

// PLACEHOLDER
export function AppointmentDetailSheet(_props: { appointmentId: string }): ReactNode {
  return <Sheet title="AppointmentDetailSheet">{null}</Sheet>;
}
