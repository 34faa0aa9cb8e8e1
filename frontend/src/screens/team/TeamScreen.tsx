import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function TeamScreen(): ReactNode {
  return (
    <Screen title="Team">
      <ListSkeleton />
    </Screen>
  );
}
