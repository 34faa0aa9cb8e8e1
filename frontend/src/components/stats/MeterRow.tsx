import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, useColors, type ColorName } from '../../theme';
import { Column, Row, Text } from '../ui';

interface MeterRowProps {
  title: string;
  value: string;
  detail?: string;
  /** The filled share of the bar, from 0 to 100. */
  percent: number;
  color?: ColorName;
}

/** A row of a `ListCard`: a figure, over a bar that shows its share. */
export function MeterRow({ title, value, detail, percent, color = 'accent' }: MeterRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        <Text variant="strong" isTabular>
          {value}
        </Text>
      </Row>
      <Row style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: RADIUS.full },
}));
