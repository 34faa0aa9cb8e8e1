import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function OpeningHoursScreen(): ReactNode {
  return (
    <Screen title="OpeningHours">
      <ListSkeleton />
    </Screen>
  );
}
