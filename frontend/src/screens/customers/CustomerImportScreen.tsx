import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function CustomerImportScreen(): ReactNode {
  return (
    <Screen title="CustomerImport">
      <ListSkeleton />
    </Screen>
  );
}
