import { findChangedWorkerId, type AvailabilityChange, type ReassignmentRow } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveAppointmentsMutation } from '../../api/appointment-changes';
import { createId } from '../../api/create-id';
import { useReassignmentQuery } from '../../api/reassignment';
import { useWorkersQuery } from '../../api/workers';
import { useShop } from '../../hooks/use-shop';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { DeactivateButton } from '../team/DeactivateButton';
import { Button, EmptyState, openSheet, playHaptic, QueryContent, Sheet, useCloseSheet } from '../ui';
import { MoveTargetSheet } from './MoveTargetSheet';
import { PlanSections } from './PlanSections';
import { usePlanTitle } from './use-plan-title';
import { useReassignmentPlan } from './use-reassignment-plan';

/** Lists the appointments that `change` affects with a proposed plan, and applies the plan in one change. */
export function ReassignmentSheet({ change }: { change: AvailabilityChange }): ReactNode {
  const { t } = useTranslation();
  const { notify_on_change } = useShop();
  const close = useCloseSheet();
  const showUndoToast = useUndoToast();
  const moveAppointments = useMoveAppointmentsMutation();
  const query = useReassignmentQuery(change);
  const worker = useWorkersQuery().data?.find(({ id }) => id === findChangedWorkerId(change));
  const title = usePlanTitle(change, worker?.name ?? '');
  const { rows, listTargets, chooseTarget } = useReassignmentPlan(change, query.data);
  const moves = rows.flatMap(({ appointment, target }) =>
    target === null ? [] : [{ ...target, appointment_id: appointment.id, expected_version: appointment.version }],
  );

  function applyPlan(): void {
    const settledCount = rows.filter((row) => row.outcome !== 'no_slot').length;
    const isFinished = change.kind !== 'deactivation' && settledCount === query.data?.affectedCount;
    moveAppointments.mutate(
      { change_id: createId(), moves, overrides: [] },
      {
        onSuccess: (result) => {
          playHaptic('success');
          showUndoToast(t('hours.plan.moved', { count: moves.length }), result);
          if (isFinished) close();
        },
      },
    );
  }

  function openTargetSheet(row: ReassignmentRow): void {
    openSheet(
      <MoveTargetSheet
        row={row}
        targets={listTargets(row)}
        workers={query.data?.workers ?? []}
        onSelect={(target) => chooseTarget(row, target)}
      />,
    );
  }

  function renderFooter(): ReactNode {
    if (moves.length > 0) {
      const count = moves.length;
      return (
        <Button
          label={notify_on_change ? t('hours.plan.moveAndNotify', { count }) : t('hours.plan.move', { total: count })}
          requiresConnection
          isLoading={moveAppointments.isPending || query.isFetching}
          onPress={applyPlan}
        />
      );
    }
    if (change.kind === 'deactivation' && worker !== undefined && query.data?.affectedCount === 0) {
      return <DeactivateButton worker={worker} onDeactivated={close} onRefused={() => void query.refetch()} />;
    }
    return <Button label={t('common.actions.done')} variant="secondary" onPress={close} />;
  }

  return (
    <Sheet title={title} footer={renderFooter()}>
      <QueryContent query={query}>
        {({ affectedCount, workers }) =>
          affectedCount === 0 ? (
            <EmptyState illustration="calendar" title={t('hours.plan.settled')} />
          ) : (
            <PlanSections
              rows={rows}
              affectedCount={affectedCount}
              workers={workers}
              showsDates={change.kind !== 'absence' || change.absence.start_date !== change.absence.end_date}
              onChangePress={openTargetSheet}
            />
          )
        }
      </QueryContent>
    </Sheet>
  );
}
