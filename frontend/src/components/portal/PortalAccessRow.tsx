import type { Customer } from '@chairday/domain';
import type { ReactNode } from 'react';

// PLACEHOLDER
export function PortalAccessRow(_props: { customer: Customer }): ReactNode {
  return null;
}
