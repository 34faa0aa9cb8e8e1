import type { ReactNode } from 'react';
import { Sheet } from '../ui';

// PLACEHOLDER
export function WalkInSheet(): ReactNode {
  return <Sheet title="WalkInSheet">{null}</Sheet>;
}
