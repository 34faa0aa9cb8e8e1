import type { ReactNode } from 'react';
import { Card, Column, Skeleton, SkeletonBlock } from '../ui';

/** A headline card over a second card. `bodyHeights` are the heights of their charts or rows. */
export function ReportSkeleton({ bodyHeights }: { bodyHeights: readonly [number, number] }): ReactNode {
  return (
    <Skeleton>
      <Card>
        <Column gap="md">
          <SkeletonBlock width="45%" height={40} />
          <SkeletonBlock width="70%" />
          <SkeletonBlock height={bodyHeights[0]} />
        </Column>
      </Card>
      <Card>
        <Column gap="md">
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={bodyHeights[1]} />
        </Column>
      </Card>
    </Skeleton>
  );
}
