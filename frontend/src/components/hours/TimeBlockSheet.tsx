import type { TimeBlock } from '@chairday/domain';
import type { ReactNode } from 'react';
import { Sheet } from '../ui';

// PLACEHOLDER
export function TimeBlockSheet(_props: { block?: TimeBlock; workerId?: string | null; start?: number }): ReactNode {
  return <Sheet title="TimeBlockSheet">{null}</Sheet>;
}
