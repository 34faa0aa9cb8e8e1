import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function ScheduleScreen(): ReactNode {
  return (
    <Screen title="Schedule">
      <ListSkeleton />
    </Screen>
  );
}
