import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function WorkerEditScreen(): ReactNode {
  return (
    <Screen title="WorkerEdit">
      <ListSkeleton />
    </Screen>
  );
}
