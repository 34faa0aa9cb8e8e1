import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function RegionSettingsScreen(): ReactNode {
  return (
    <Screen title="RegionSettings">
      <ListSkeleton />
    </Screen>
  );
}
