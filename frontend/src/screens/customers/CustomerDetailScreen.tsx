import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function CustomerDetailScreen(): ReactNode {
  return (
    <Screen title="CustomerDetail">
      <ListSkeleton />
    </Screen>
  );
}
