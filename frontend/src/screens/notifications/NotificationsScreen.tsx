import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function NotificationsScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <ListSkeleton />
    </Screen>
  );
}
