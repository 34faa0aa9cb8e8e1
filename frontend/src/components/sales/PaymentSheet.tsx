import type { Appointment } from '@chairday/domain';
import type { ReactNode } from 'react';
import { Sheet } from '../ui';

// PLACEHOLDER
export function PaymentSheet(_props: { appointment: Appointment | null }): ReactNode {
  return <Sheet title="PaymentSheet">{null}</Sheet>;
}
