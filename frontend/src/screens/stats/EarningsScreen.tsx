import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function EarningsScreen(): ReactNode {
  return (
    <Screen title="Earnings">
      <ListSkeleton />
    </Screen>
  );
}
