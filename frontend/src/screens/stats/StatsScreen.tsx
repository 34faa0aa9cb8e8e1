import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function StatsScreen(): ReactNode {
  return (
    <Screen title="Stats">
      <ListSkeleton />
    </Screen>
  );
}
