import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkersQuery } from '../../api/workers';
import { SPACING } from '../../theme';
import { Avatar, Chip, openSheet, OptionSheet, type Option } from '../ui';

interface WorkerFilterProps {
  /** Null for all workers. */
  workerId: string | null;
  onSelect: (workerId: string | null) => void;
}

export function WorkerFilter({ workerId, onSelect }: WorkerFilterProps): ReactNode {
  const { t } = useTranslation();
  const workers = useWorkersQuery().data ?? [];
  const options: Option<string | null>[] = [
    { value: null, title: t('stats.allWorkers'), icon: 'people-outline' },
    ...workers.map((worker) => ({
      value: worker.id,
      title: worker.name,
      subtitle: worker.active ? undefined : t('stats.inactiveWorker'),
      leading: <Avatar name={worker.name} photoUrl={worker.photo_url} size={36} />,
    })),
  ];
  return (
    <Chip
      label={workers.find((worker) => worker.id === workerId)?.name ?? t('stats.allWorkers')}
      trailingIcon="chevron-down"
      style={styles.chip}
      onPress={() =>
        openSheet(
          <OptionSheet title={t('stats.workerFilter')} options={options} value={workerId} onSelect={onSelect} />,
        )
      }
    />
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '50%', paddingHorizontal: SPACING.md } });
