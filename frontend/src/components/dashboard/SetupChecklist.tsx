import type { Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServicesQuery } from '../../api/catalog';
import { useShopNavigation } from '../../navigation/routes';
import { NewAppointmentSheet } from '../booking/NewAppointmentSheet';
import { ListCard, ListRow, ListSkeleton, openSheet, QueryContent, Section, Text } from '../ui';

const STEPS = [
  { name: 'services', icon: 'cut-outline' },
  { name: 'workers', icon: 'people-outline' },
  { name: 'appointment', icon: 'calendar-outline' },
] as const;

/** The steps from an empty shop to its first appointment. */
export function SetupChecklist({ workers }: { workers: readonly Worker[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const servicesQuery = useServicesQuery();
  const isDone = {
    services: servicesQuery.data?.some((service) => !service.archived) ?? false,
    workers: workers.some((worker) => worker.active),
    appointment: false,
  };
  const startStep = {
    services: () => navigation.navigate('Catalog'),
    workers: () =>
      isDone.workers ? navigation.navigate('Team') : navigation.navigate('WorkerEdit', { workerId: null }),
    appointment: () => openSheet(<NewAppointmentSheet />),
  };
  const doneCount = STEPS.filter(({ name }) => isDone[name]).length;

  return (
    <Section
      title={t('dashboard.setup.title')}
      action={
        <Text variant="secondary" weight="medium" color="accentText">
          {t('dashboard.setup.progress', { done: doneCount, total: STEPS.length })}
        </Text>
      }
    >
      <QueryContent query={servicesQuery} skeleton={<ListSkeleton rowCount={STEPS.length} />}>
        {() => (
          <ListCard>
            {STEPS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={isDone[name] ? 'checkmark' : icon}
                tone={isDone[name] ? 'neutral' : 'accent'}
                title={t(`dashboard.setup.${name}.title`)}
                subtitle={isDone[name] ? t('dashboard.setup.done') : t(`dashboard.setup.${name}.subtitle`)}
                requiresConnection
                onPress={startStep[name]}
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
