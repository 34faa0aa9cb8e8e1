import type { ReactNode } from 'react';

// PLACEHOLDER
export function NotificationBell(): ReactNode {
  return null;
}
