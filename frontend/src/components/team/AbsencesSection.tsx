import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingAbsencesQuery } from '../../api/absences';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { AbsenceSheet } from '../hours/AbsenceSheet';
import { formatDateRange } from '../hours/format-hours';
import { ListCard, ListRow, ListSkeleton, openSheet, QueryContent, Section } from '../ui';

/** Absences are saved by their own sheet, independently of the worker's form. */
export function AbsencesSection({ workerId }: { workerId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Section title={t('team.absences.title')}>
      <QueryContent query={useUpcomingAbsencesQuery()} skeleton={<ListSkeleton rowCount={1} />}>
        {(absences) => (
          <ListCard>
            {absences
              .filter((absence) => absence.worker_id === workerId)
              .map((absence) => (
                <ListRow
                  key={absence.id}
                  icon="airplane-outline"
                  tone="warning"
                  title={formatDateRange(formatter, absence.start_date, absence.end_date, today)}
                  subtitle={absence.note}
                  onPress={() => openSheet(<AbsenceSheet workerId={workerId} absence={absence} />)}
                />
              ))}
            <ListRow
              icon="add"
              title={t('team.absences.add')}
              subtitle={t('team.absences.hint')}
              requiresConnection
              onPress={() => openSheet(<AbsenceSheet workerId={workerId} />)}
            />
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
