import { isSameTarget, type MoveTarget, type ReassignmentRow, type Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { RescheduleSheet } from '../booking/RescheduleSheet';
import { Avatar, Chip, ChipBar, ListCard, ListRow, openSheet, Row, Column, Sheet, Text, useCloseSheet } from '../ui';

const TARGETS_PER_WORKER = 4;

interface MoveTargetSheetProps {
  row: ReassignmentRow;
  /** The free targets, the best first. */
  targets: MoveTarget[];
  workers: Worker[];
  /** Null leaves the appointment as it is. */
  onSelect: (target: MoveTarget | null) => void;
}

/** Changes one row of a plan: each free worker with the times nearest to the booked one. */
export function MoveTargetSheet({ row, targets, workers, onSelect }: MoveTargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatTimeRange } = useFormatter();
  const today = useToday();
  const close = useCloseSheet();
  const { appointment } = row;

  function selectTarget(target: MoveTarget | null): void {
    close();
    onSelect(target);
  }

  function renderWorker(worker: Worker): ReactNode {
    const nearestTargets = targets.filter((target) => target.worker_id === worker.id).slice(0, TARGETS_PER_WORKER);
    if (nearestTargets.length === 0) return null;
    return (
      <Column key={worker.id} gap="sm">
        <Row>
          <Avatar name={worker.name} photoUrl={worker.photo_url} size={28} />
          <Column isFlexible>
            <Text variant="strong" numberOfLines={1}>
              {worker.name}
            </Text>
          </Column>
        </Row>
        <ChipBar>
          {nearestTargets
            .sort((first, second) => first.start - second.start)
            .map((target) => (
              <Chip
                key={target.start}
                label={formatTime(target.start)}
                aria-label={`${worker.name} ${formatTime(target.start)}`}
                isSelected={isSameTarget(target, row.target)}
                onPress={() => selectTarget(target)}
              />
            ))}
        </ChipBar>
      </Column>
    );
  }

  return (
    <Sheet
      title={appointment.customer_name ?? t('common.walkIn')}
      subtitle={`${formatDay(appointment.date, today)} · ${formatTimeRange(appointment)}`}
    >
      {workers.map(renderWorker)}
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('hours.plan.otherTime')}
          onPress={() => {
            close();
            openSheet(<RescheduleSheet appointment={appointment} />);
          }}
        />
        <ListRow icon="remove" tone="neutral" title={t('hours.plan.keep')} onPress={() => selectTarget(null)} />
      </ListCard>
    </Sheet>
  );
}
