import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/use-clock';
import { SHADOWS, SPACING } from '../../theme';
import { NewAppointmentSheet } from '../booking/NewAppointmentSheet';
import { Chip, IconButton, openSheet } from '../ui';
import type { ScheduleView } from './use-schedule-view';

export function FloatingActions({ schedule: { view, selectDate } }: { schedule: ScheduleView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const date = view.date < today ? today : view.date;
  return (
    <View style={styles.actions}>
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
    </View>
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
