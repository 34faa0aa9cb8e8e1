import type { Absence, Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingAbsencesQuery } from '../../api/absences';
import { useWorkersQuery } from '../../api/workers';
import { WorkerRow } from '../../components/team/WorkerRow';
import { EmptyState, IconButton, ListCard, QueryContent, Screen, Section } from '../../components/ui';
import { useShopNavigation } from '../../navigation/routes';

interface WorkerListProps {
  title: string;
  workers: Worker[];
  absences: Absence[];
}

function WorkerList({ title, workers, absences }: WorkerListProps): ReactNode {
  const navigation = useShopNavigation();
  if (workers.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {workers.map((worker) => (
          <WorkerRow
            key={worker.id}
            worker={worker}
            absences={absences.filter((absence) => absence.worker_id === worker.id)}
            onPress={() => navigation.navigate('WorkerEdit', { workerId: worker.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const workersQuery = useWorkersQuery();
  // The list is readable without absences, which the offline copy does not hold.
  const { data: absences = [], refetch: refetchAbsences } = useUpcomingAbsencesQuery();
  const addAction = {
    label: t('team.addWorker'),
    requiresConnection: true,
    onPress: () => navigation.navigate('WorkerEdit', { workerId: null }),
  };

  return (
    <Screen
      title={t('team.title')}
      actions={<IconButton icon="add" variant="primary" {...addAction} />}
      onRefresh={() => Promise.all([workersQuery.refetch(), refetchAbsences()])}
    >
      <QueryContent query={workersQuery}>
        {(workers) =>
          workers.length === 0 ? (
            <EmptyState
              illustration="chair"
              title={t('team.empty.title')}
              message={t('team.empty.message')}
              action={addAction}
            />
          ) : (
            <>
              <WorkerList
                title={t('common.today')}
                workers={workers.filter((worker) => worker.active)}
                absences={absences}
              />
              <WorkerList
                title={t('team.deactivated')}
                workers={workers.filter((worker) => !worker.active)}
                absences={[]}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
