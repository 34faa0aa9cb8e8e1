import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function AccountScreen(): ReactNode {
  return (
    <Screen title="Account">
      <ListSkeleton />
    </Screen>
  );
}
