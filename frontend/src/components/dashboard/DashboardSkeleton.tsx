import type { ReactNode } from 'react';
import { BUTTON_HEIGHT, RADIUS } from '../../theme';
import { Card, Column, Divider, Row, Skeleton, SkeletonBlock } from '../ui';

function BlockRow({ count, height, radius }: { count: number; height: number; radius?: number }): ReactNode {
  return (
    <Row>
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} isFlexible>
          <SkeletonBlock height={height} radius={radius} />
        </Column>
      ))}
    </Row>
  );
}

export function DashboardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <Column gap="md">
          <SkeletonBlock width="35%" height={36} />
          <SkeletonBlock width="45%" height={10} />
          <Divider />
          <BlockRow count={4} height={44} />
        </Column>
      </Card>
      <BlockRow count={2} height={BUTTON_HEIGHT} radius={RADIUS.full} />
      <SkeletonBlock width="25%" height={10} />
      <SkeletonBlock height={186} radius={RADIUS.card} />
    </Skeleton>
  );
}
