import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useFormatter } from '../../hooks/use-formatter';
import { createThemedStyles, MOTION_DURATION_MS, RADIUS, SHADOWS, SPACING } from '../../theme';
import { Text } from '../ui';
import { CARD_INSET } from './AppointmentCard';
import { CardFace } from './CardFace';
import { memoByValue } from './memo-by-value';
import { getVerticalFrame, toY, type TimelineMetrics } from './timeline-metrics';
import type { CardDrag } from './use-card-drag';

const SNAP_DURATION_MS = 70;

interface DraggedCardProps {
  drag: CardDrag;
  metrics: TimelineMetrics;
}

/** The lifted copy of a card, with the start that dropping it would give. */
export const DraggedCard = memoByValue(function DraggedCard({ drag, metrics }: DraggedCardProps): ReactNode {
  const { card, slot, phase } = drag;
  const styles = useStyles();
  const { formatMinuteOfDay } = useFormatter();
  const x = metrics.directionSign * slot.columnIndex * metrics.columnWidth;
  const y = toY(metrics, slot.minute);
  const duration = phase === 'held' ? SNAP_DURATION_MS : MOTION_DURATION_MS;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, { duration }) }, { translateY: withTiming(y, { duration }) }],
  }));
  const size = { width: metrics.columnWidth - 2 * CARD_INSET, height: getVerticalFrame(metrics, card).height };

  return (
    <Animated.View aria-hidden style={[styles.card, size, positionStyle]}>
      <CardFace appointment={card.appointment} durationMin={card.end - card.start} width={size.width} />
      {phase === 'held' && (
        <View style={styles.time}>
          <Text variant="secondary" weight="semiBold" color="textInverse" isTabular maxFontSizeMultiplier={1.3}>
            {formatMinuteOfDay(slot.minute)}
          </Text>
        </View>
      )}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    top: 0,
    start: CARD_INSET,
    borderRadius: RADIUS.small,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  time: {
    position: 'absolute',
    bottom: '100%',
    start: 0,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textPrimary,
  },
}));
