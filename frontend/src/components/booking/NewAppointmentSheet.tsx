import type { ReactNode } from 'react';
import { Sheet } from '../ui';

// PLACEHOLDER
export function NewAppointmentSheet(_props: {
  date?: string;
  start?: number;
  workerId?: string;
  customerId?: string;
  serviceIds?: string[];
}): ReactNode {
  return <Sheet title="NewAppointmentSheet">{null}</Sheet>;
}
