import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { Sheet } from '../ui';

// PLACEHOLDER
export function RescheduleSheet(_props: { appointment: Appointment }): ReactNode {
  return <Sheet title="RescheduleSheet">{null}</Sheet>;
}
