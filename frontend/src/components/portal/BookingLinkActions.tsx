import type { ReactNode } from 'react';

// PLACEHOLDER
export function BookingLinkActions(): ReactNode {
  return null;
}
