import { hasAllServices, type Assignment, type Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Avatar, CheckRow, ListCard, Notice } from '../ui';
import { describeViolations } from './ask-to-override';

interface WalkInWorkersProps {
  workers: Worker[];
  serviceIds: string[];
  options: Assignment[];
  selectedId: string | undefined;
  now: number;
  onSelect: (workerId: string) => void;
}

/** Every worker in display order, with the time from which they can take the walk-in. */
export function WalkInWorkers({
  workers,
  serviceIds,
  options,
  selectedId,
  now,
  onSelect,
}: WalkInWorkersProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  if (options.length === 0) return <Notice tone="warning" message={t('booking.walkIn.nobody')} />;

  function describeOption(option: Assignment | undefined): string {
    if (option === undefined) return t('booking.walkIn.unavailable');
    if (option.violations.length > 0) return describeViolations(option.violations.slice(0, 1));
    return option.start === now
      ? t('booking.walkIn.freeNow')
      : t('booking.walkIn.freeAt', { time: formatTime(option.start) });
  }

  return (
    <ListCard>
      {workers.map(({ id, name, photo_url, service_ids }) => {
        const option = options.find(({ workerId }) => workerId === id);
        return (
          <CheckRow
            key={id}
            role="radio"
            leading={<Avatar name={name} photoUrl={photo_url} size={36} />}
            title={name}
            subtitle={
              hasAllServices({ service_ids }, serviceIds) ? describeOption(option) : t('booking.walkIn.notQualified')
            }
            value={id === selectedId}
            isDisabled={option === undefined}
            onChange={() => onSelect(id)}
          />
        );
      })}
    </ListCard>
  );
}
