import type { ReactNode } from 'react';
import { ListSkeleton, Screen } from '../../components/ui';

// PLACEHOLDER
export function StoryViewerScreen(): ReactNode {
  return (
    <Screen title="StoryViewer">
      <ListSkeleton />
    </Screen>
  );
}
