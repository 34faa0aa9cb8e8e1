import type { ReactNode } from 'react';

// PLACEHOLDER
export function PushListener(): ReactNode {
  return null;
}
