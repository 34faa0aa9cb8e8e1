import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function BookingRulesScreen(): ReactNode {
  return (
    <Screen title="BookingRules">
      <ListSkeleton />
    </Screen>
  );
}
