import { isActiveStatus } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useFormatter } from '../../hooks/use-formatter';
import { useConnectionStore } from '../../stores/connection';
import { createThemedStyles, MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADIUS } from '../../theme';
import { Touchable } from '../ui';
import { CardFace } from './CardFace';
import type { CardLayout } from './day-layout';
import { memoByValue } from './memo-by-value';
import { openAppointment } from './open-appointment';
import { getVerticalFrame, type TimelineMetrics } from './timeline-metrics';

export const CARD_INSET = 2;

interface AppointmentCardProps {
  card: CardLayout;
  workerName: string;
  metrics: TimelineMetrics;
  /** A copy of the card is being dragged. */
  isLifted: boolean;
}

function Highlight({ appointmentId }: { appointmentId: string }): ReactNode {
  const styles = useStyles();
  const isHighlighted = useConnectionStore((store) => store.highlightedIds.includes(appointmentId));
  if (!isHighlighted) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={styles.highlight}
    />
  );
}

export const AppointmentCard = memoByValue(function AppointmentCard(props: AppointmentCardProps): ReactNode {
  const { card, workerName, metrics, isLifted } = props;
  const { appointment } = card;
  const { t } = useTranslation();
  const { formatList, formatTimeRange } = useFormatter();
  const styles = useStyles();
  const frame = getVerticalFrame(metrics, card);
  const laneWidth = (metrics.columnWidth - CARD_INSET) / card.laneCount;
  // Only downward: a later card is drawn on top, so slop above it would take presses from the earlier one.
  const hitSlop = { bottom: Math.max(MIN_TOUCH_SIZE - frame.height, 0) };
  const label = formatList([
    appointment.customer_name ?? t('common.walkIn'),
    formatTimeRange(appointment),
    ...appointment.services.map(({ name }) => name),
    workerName,
    t(`common.status.${appointment.status}`),
    ...(appointment.has_failed_message ? [t('schedule.messageFailed')] : []),
  ]);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isActiveStatus(appointment.status) ? t('schedule.dragHint') : undefined}
      hitSlop={hitSlop}
      isDisabled={isLifted}
      onPress={() => openAppointment(appointment.id)}
      style={[styles.card, frame, { start: CARD_INSET + card.laneIndex * laneWidth, width: laneWidth - CARD_INSET }]}
    >
      <CardFace appointment={appointment} durationMin={card.end - card.start} width={laneWidth} />
      <Highlight appointmentId={appointment.id} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { position: 'absolute', paddingVertical: 1 },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.small,
    borderColor: colors.accent,
    boxShadow: `0 0 10px ${colors.accent}`,
  },
}));
