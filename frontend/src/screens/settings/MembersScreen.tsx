import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function MembersScreen(): ReactNode {
  return (
    <Screen title="Members">
      <ListSkeleton />
    </Screen>
  );
}
