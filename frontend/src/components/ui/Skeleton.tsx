import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACING, useColors } from '../../theme';
import { ListCard } from './Card';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height = 14, radius = RADIUS.small }: SkeletonBlockProps): ReactNode {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

/** Pulses the blocks inside it, and reads as one "Loading" element. */
export function Skeleton({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={36} height={36} radius={RADIUS.full} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '42%'} />
              <SkeletonBlock width={index % 2 === 0 ? '32%' : '48%'} height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md }, row: { height: 62 } });
