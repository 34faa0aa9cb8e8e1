import type { ReactNode } from 'react';

// PLACEHOLDER
export function PushPermissionCard(): ReactNode {
  return null;
}
