import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UP_NEXT_COUNT, useAppointmentsQuery, useHasAppointmentsQuery } from '../../api/appointments';
import { useReloadShop } from '../../api/live/reload-shop';
import { useWorkersQuery } from '../../api/workers';
import { AgendaSection } from '../../components/dashboard/AgendaSection';
import { DashboardHeader } from '../../components/dashboard/DashboardHeader';
import { DashboardSkeleton } from '../../components/dashboard/DashboardSkeleton';
import { NeedsYouSection } from '../../components/dashboard/NeedsYouSection';
import { QuickActions } from '../../components/dashboard/QuickActions';
import { SetupChecklist } from '../../components/dashboard/SetupChecklist';
import { TodayCard } from '../../components/dashboard/TodayCard';
import { useAgenda } from '../../components/dashboard/use-agenda';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { combineQueries, EmptyState, QueryContent, Screen, TextButton } from '../../components/ui';
import { useToday } from '../../hooks/use-clock';
import { useShopNavigation } from '../../navigation/routes';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const reloadShop = useReloadShop();
  const today = useToday();
  const agenda = useAgenda();
  const todayQuery = combineQueries({ appointments: useAppointmentsQuery(today), workers: useWorkersQuery() });
  const hasAppointments = useHasAppointmentsQuery().data;
  const [nextAppointment] = agenda.upcoming;
  const isIdle = agenda.isComplete && agenda.upcoming.length + agenda.inProgress.length === 0;

  function openSchedule(): void {
    navigation.navigate('Tabs', { screen: 'Schedule', params: { date: nextAppointment?.date } });
  }

  return (
    <Screen onRefresh={reloadShop}>
      <DashboardHeader appointment={nextAppointment} workers={todayQuery.data?.workers} />
      <QueryContent query={todayQuery} skeleton={<DashboardSkeleton />}>
        {({ appointments, workers }) => (
          <>
            <TodayCard appointments={appointments} />
            <QuickActions />
            {isIdle && hasAppointments === false && <SetupChecklist workers={workers} />}
            <NeedsYouSection agenda={agenda} workers={workers} />
            <AgendaSection
              title={t('dashboard.upNext')}
              action={<TextButton label={t('common.tabs.Schedule')} onPress={openSchedule} />}
              appointments={agenda.upcoming.slice(0, UP_NEXT_COUNT)}
              workers={workers}
            />
            <AgendaSection title={t('dashboard.inProgress')} appointments={agenda.inProgress} workers={workers} />
            <PushPermissionCard />
            {isIdle && hasAppointments && (
              <EmptyState
                illustration="chair"
                title={t('dashboard.empty.title')}
                message={t('dashboard.empty.message')}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
