import type { ReactNode } from 'react';
import { Sheet } from '../ui';

// PLACEHOLDER
export function AbsenceSheet(_props: { workerId: string; date?: string }): ReactNode {
  return <Sheet title="AbsenceSheet">{null}</Sheet>;
}
