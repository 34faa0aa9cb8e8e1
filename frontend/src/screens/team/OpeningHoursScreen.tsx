import { applyOpeningHoursChange, listChangedWeekdays, type Worker, type WorkingRange } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateShopMutation } from '../../api/shop';
import { useWorkersQuery } from '../../api/workers';
import { SaveFooter } from '../../components/form/SaveFooter';
import { ApplyHoursSheet, type ProposedHours } from '../../components/hours/ApplyHoursSheet';
import { ClosuresSection } from '../../components/hours/ClosuresSection';
import { WeeklyHoursEditor } from '../../components/hours/WeeklyHoursEditor';
import { openSheet, QueryContent, Screen, Section, showToast, Text } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useShop } from '../../hooks/use-shop';

function listProposals(workers: readonly Worker[], before: WorkingRange[], after: WorkingRange[]): ProposedHours[] {
  return workers
    .filter((worker) => worker.active)
    .map((worker) => ({
      worker,
      workerId: worker.id,
      before: worker.working_hours,
      after: applyOpeningHoursChange(worker.working_hours, before, after),
    }))
    .filter((proposal) => listChangedWeekdays(proposal.before, proposal.after).length > 0);
}

export function OpeningHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { opening_hours: storedHours, week_start } = useShop();
  const workersQuery = useWorkersQuery();
  const updateShop = useUpdateShopMutation();
  const [editedHours, setEditedHours] = useState<WorkingRange[] | null>(null);
  const hours = editedHours ?? storedHours;
  const isChanged = listChangedWeekdays(storedHours, hours).length > 0;
  useDiscardGuard(isChanged);

  function saveHours(): void {
    const proposals = listProposals(workersQuery.data ?? [], storedHours, hours);
    updateShop.mutate(
      { opening_hours: hours },
      {
        onSuccess: () => {
          setEditedHours(null);
          if (proposals.length > 0) openSheet(<ApplyHoursSheet proposals={proposals} />);
          else showToast({ message: t('hours.opening.saved') });
        },
      },
    );
  }

  return (
    <Screen
      title={t('hours.opening.title')}
      footer={isChanged && <SaveFooter save={{ isLoading: updateShop.isPending, onPress: saveHours }} />}
    >
      <Section title={t('hours.opening.week')}>
        <QueryContent query={workersQuery}>
          {() => <WeeklyHoursEditor value={hours} onChange={setEditedHours} weekStart={week_start} />}
        </QueryContent>
        <Text variant="secondary" color="textSecondary">
          {t('hours.opening.hint')}
        </Text>
      </Section>
      <ClosuresSection />
    </Screen>
  );
}
