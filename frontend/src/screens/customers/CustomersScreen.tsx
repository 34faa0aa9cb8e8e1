import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function CustomersScreen(): ReactNode {
  return (
    <Screen title="Customers">
      <ListSkeleton />
    </Screen>
  );
}
