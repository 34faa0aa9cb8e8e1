import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function PaymentsScreen(): ReactNode {
  return (
    <Screen title="Payments">
      <ListSkeleton />
    </Screen>
  );
}
