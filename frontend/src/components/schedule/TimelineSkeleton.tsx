import type { ReactNode } from 'react';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Column, Row, Skeleton, SkeletonBlock } from '../ui';

const CARD_HEIGHTS_BY_COLUMN = [
  [66, 44, 88, 66],
  [44, 130, 44, 66],
  [88, 66, 44, 110],
];

export function TimelineSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.timeline}>
      <Row align="flex-start">
        {CARD_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
          <Column key={columnIndex} gap="screen" isFlexible>
            <Row>
              <SkeletonBlock width={28} height={28} radius={RADIUS.full} />
              <SkeletonBlock width="50%" />
            </Row>
            {heights.map((height, index) => (
              <SkeletonBlock key={index} height={height} />
            ))}
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: {
    flex: 1,
    padding: SPACING.md,
    paddingStart: 52,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
