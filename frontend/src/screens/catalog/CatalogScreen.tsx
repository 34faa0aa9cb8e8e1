import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function CatalogScreen(): ReactNode {
  return (
    <Screen title="Catalog">
      <ListSkeleton />
    </Screen>
  );
}
