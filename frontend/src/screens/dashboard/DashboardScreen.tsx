import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function DashboardScreen(): ReactNode {
  return (
    <Screen title="Dashboard">
      <ListSkeleton />
    </Screen>
  );
}
