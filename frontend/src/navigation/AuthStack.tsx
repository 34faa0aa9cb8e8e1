import type { ReactNode } from 'react';

// PLACEHOLDER
export function AuthStack(): ReactNode {
  return null;
}
