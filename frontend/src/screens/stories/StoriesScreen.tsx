import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function StoriesScreen(): ReactNode {
  return (
    <Screen title="Stories">
      <ListSkeleton />
    </Screen>
  );
}
