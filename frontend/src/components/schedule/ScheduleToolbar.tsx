import type { Appointment, Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { CalendarSheet } from '../calendar/CalendarSheet';
import { DayStrip } from '../calendar/DayStrip';
import { ConnectionBadge } from '../connection/ConnectionBadge';
import { Chip, ChipBar, Column, Icon, IconButton, openSheet, Row, Text, Touchable } from '../ui';
import { AppointmentSearchSheet } from './AppointmentSearchSheet';
import { openAppointment } from './open-appointment';
import { StatusFilterChip } from './StatusFilterControls';
import type { ScheduleView } from './use-schedule-view';
import { useStripStart } from './use-strip-start';

function MonthButton({ date, onSelect }: { date: string; onSelect: (date: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isThisYear = date.slice(0, 4) === useToday().slice(0, 4);
  const month = formatDate(date, isThisYear ? 'month' : 'monthWithYear');
  return (
    <Touchable
      aria-label={t('schedule.pickDate', { month })}
      onPress={() => openSheet(<CalendarSheet date={date} onSelect={onSelect} />)}
      style={styles.month}
    >
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3} style={styles.monthName}>
        {month}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

export function ScheduleToolbar({
  schedule,
  workers,
}: {
  schedule: ScheduleView;
  workers: readonly Worker[];
}): ReactNode {
  const { t } = useTranslation();
  const { view, selectDate, selectWorker, selectStatusFilter, revealAppointment } = schedule;
  const stripStart = useStripStart(view.date);
  const workerChoices = workers.length > 1 ? [{ id: null, name: t('schedule.allWorkers') }, ...workers] : [];

  function showAppointment(appointment: Appointment): void {
    revealAppointment(appointment);
    openAppointment(appointment.id);
  }

  return (
    <Column gap="sm" style={styles.toolbar}>
      <Row>
        <MonthButton date={view.date} onSelect={selectDate} />
        <ConnectionBadge />
        <IconButton
          icon="search-outline"
          label={t('schedule.search.title')}
          onPress={() => openSheet(<AppointmentSearchSheet onSelect={showAppointment} />)}
        />
      </Row>
      <DayStrip date={view.date} firstDate={stripStart} onSelect={selectDate} />
      <ChipBar>
        <StatusFilterChip value={view.statusFilter} onChange={selectStatusFilter} />
        {workerChoices.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === view.workerId} onPress={() => selectWorker(id)} />
        ))}
      </ChipBar>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  month: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  monthName: { flexShrink: 1, textTransform: 'capitalize' },
});
