import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function ShopScreen(): ReactNode {
  return (
    <Screen title="Shop">
      <ListSkeleton />
    </Screen>
  );
}
