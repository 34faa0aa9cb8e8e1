import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function ShopProfileScreen(): ReactNode {
  return (
    <Screen title="ShopProfile">
      <ListSkeleton />
    </Screen>
  );
}
