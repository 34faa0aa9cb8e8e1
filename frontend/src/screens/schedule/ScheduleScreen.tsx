import { addDays, toMinuteOfDay } from '@chairday/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkersQuery } from '../../api/workers';
import { listShownWorkers } from '../../components/schedule/day-layout';
import { FloatingActions } from '../../components/schedule/FloatingActions';
import { ScheduleTimeline } from '../../components/schedule/ScheduleTimeline';
import { ScheduleToolbar } from '../../components/schedule/ScheduleToolbar';
import { StatusFilterButton } from '../../components/schedule/StatusFilterControls';
import { TimelineSkeleton } from '../../components/schedule/TimelineSkeleton';
import { useScheduleDay } from '../../components/schedule/use-schedule-day';
import { useScheduleView } from '../../components/schedule/use-schedule-view';
import { EmptyState, QueryContent, Screen, useBottomInset } from '../../components/ui';
import { useToday } from '../../hooks/use-clock';
import { useShopNavigation, type TabRoutes } from '../../navigation/routes';

function NoWorkersPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  return (
    <EmptyState
      illustration="chair"
      title={t('schedule.noWorkers.title')}
      message={t('schedule.noWorkers.message')}
      action={{
        label: t('schedule.noWorkers.action'),
        icon: 'add',
        requiresConnection: true,
        onPress: () => navigation.navigate('WorkerEdit', { workerId: null }),
      }}
    />
  );
}

export function ScheduleScreen({ route }: BottomTabScreenProps<TabRoutes, 'Schedule'>): ReactNode {
  const bottomInset = useBottomInset();
  const today = useToday();
  const selection = useScheduleView(route.params);
  const { date, timeZone, workerId, statusFilter } = selection.view;
  const dayQuery = useScheduleDay(date);
  const workers = listShownWorkers(useWorkersQuery().data ?? [], dayQuery.data?.appointments ?? []);
  // The selected worker has no column after a deactivation.
  const view = { ...selection.view, workerId: workers.some(({ id }) => id === workerId) ? workerId : null };
  const schedule = { ...selection, view };
  const focusMinute = schedule.revealedMinute ?? (date === today ? toMinuteOfDay(Date.now(), timeZone) : null);

  return (
    <Screen isScrollable={false} toolbar={<ScheduleToolbar schedule={schedule} workers={workers} />}>
      <View style={{ flex: 1, marginBottom: bottomInset }}>
        <QueryContent query={dayQuery} skeleton={<TimelineSkeleton />}>
          {(data) =>
            workers.length === 0 ? (
              <NoWorkersPrompt />
            ) : (
              <ScheduleTimeline
                key={`${date} ${statusFilter} ${String(schedule.revealedMinute)}`}
                data={data}
                view={view}
                focusMinute={focusMinute}
                cornerControl={<StatusFilterButton value={statusFilter} onChange={schedule.selectStatusFilter} />}
                onSwipeDay={(dayOffset) => schedule.selectDate(addDays(date, dayOffset))}
              />
            )
          }
        </QueryContent>
        {workers.length > 0 && <FloatingActions schedule={schedule} />}
      </View>
    </Screen>
  );
}
