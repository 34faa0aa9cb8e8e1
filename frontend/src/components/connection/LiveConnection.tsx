import type { ReactNode } from 'react';

// PLACEHOLDER
export function LiveConnection(): ReactNode {
  return null;
}
