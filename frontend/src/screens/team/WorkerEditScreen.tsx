import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServicesQuery } from '../../api/catalog';
import { useWorkersQuery } from '../../api/workers';
import { WorkerForm } from '../../components/team/WorkerForm';
import { combineQueries, EmptyState, QueryContent, Screen } from '../../components/ui';
import type { ShopScreenProps } from '../../navigation/routes';

export function WorkerEditScreen({ route }: ShopScreenProps<'WorkerEdit'>): ReactNode {
  const { t } = useTranslation();
  const { workerId } = route.params;
  const query = combineQueries({ workers: useWorkersQuery(), services: useServicesQuery() });
  const worker = query.data?.workers.find(({ id }) => id === workerId);
  const title = t(workerId === null ? 'team.form.newTitle' : 'team.form.editTitle');

  if (query.data === undefined || (workerId !== null && worker === undefined)) {
    return (
      <Screen title={title}>
        <QueryContent query={query}>
          {() => <EmptyState illustration="search" title={t('common.refusals.not_found')} />}
        </QueryContent>
      </Screen>
    );
  }
  return <WorkerForm key={workerId} title={title} worker={worker} allServices={query.data.services} />;
}
