import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useToday } from '../../hooks/use-clock';
import { MOTION_DURATION_MS, SHADOWS, SPACING } from '../../theme';
import { NewAppointmentSheet } from '../booking/NewAppointmentSheet';
import { Chip, IconButton, openSheet, useToastStore } from '../ui';
import type { ScheduleView } from './use-schedule-view';

/** The height that a toast of two lines covers. */
const TOAST_CLEARANCE = 100;

export function FloatingActions({ schedule: { view, selectDate } }: { schedule: ScheduleView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const date = view.date < today ? today : view.date;
  const offset = useToastStore(({ toast }) => (toast === null ? 0 : -TOAST_CLEARANCE));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: MOTION_DURATION_MS }) }],
  }));

  return (
    <Animated.View style={[styles.actions, offsetStyle]}>
      {view.date !== today && (
        <Chip
          label={t('common.today')}
          aria-label={t('schedule.backToToday')}
          icon={view.date > today ? 'arrow-back' : 'arrow-forward'}
          onPress={() => selectDate(today)}
          style={styles.today}
        />
      )}
      <IconButton
        icon="add"
        variant="floating"
        label={t('schedule.newAppointment')}
        requiresConnection
        onPress={() => openSheet(<NewAppointmentSheet date={date} workerId={view.workerId ?? undefined} />)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    end: SPACING.screen,
    bottom: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  today: { boxShadow: SHADOWS.floating },
});
