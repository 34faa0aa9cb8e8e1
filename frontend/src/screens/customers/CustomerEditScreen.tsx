import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function CustomerEditScreen(): ReactNode {
  return (
    <Screen title="CustomerEdit">
      <ListSkeleton />
    </Screen>
  );
}
