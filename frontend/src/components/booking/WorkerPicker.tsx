import { hasAllServices, type Worker } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, Section } from '../ui';
import { ChoiceChip } from './ChoiceChip';

/** The number of workers whose chips fit beside "Anyone" on a small phone. */
const VISIBLE_WORKER_COUNT = 3;

interface WorkerPickerProps {
  workers: Worker[];
  serviceIds: string[];
  /** Null is "Anyone". */
  workerId: string | null;
  onChange: (workerId: string | null) => void;
}

export function WorkerPicker({ workers, serviceIds, workerId, onChange }: WorkerPickerProps): ReactNode {
  const { t } = useTranslation();
  // A preselected worker whose chip would be out of view comes first.
  const [leadingId] = useState(() => workers.slice(VISIBLE_WORKER_COUNT).find(({ id }) => id === workerId)?.id);
  const options = [
    ...(workers.length > 1 ? [{ id: null, name: t('booking.worker.anyone'), isQualified: true }] : []),
    ...[...workers]
      .sort((first, second) => Number(second.id === leadingId) - Number(first.id === leadingId))
      .map((worker) => ({ ...worker, isQualified: hasAllServices(worker, serviceIds) })),
  ];

  return (
    <Section title={t('booking.worker.title')}>
      <ChipBar>
        {options.map(({ id, name, isQualified }) => {
          const isSelected = id === workerId || options.length === 1;
          return (
            <ChoiceChip
              key={id}
              role="radio"
              label={name}
              isSelected={isSelected}
              isDisabled={!isQualified && !isSelected}
              onPress={() => onChange(id)}
            />
          );
        })}
      </ChipBar>
    </Section>
  );
}
