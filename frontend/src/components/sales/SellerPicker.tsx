import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkersQuery } from '../../api/workers';
import { Chip, ChipBar, Section } from '../ui';

interface SellerPickerProps {
  /** Null credits the sale to no worker. */
  workerId: string | null;
  onChange: (workerId: string | null) => void;
}

export function SellerPicker({ workerId, onChange }: SellerPickerProps): ReactNode {
  const { t } = useTranslation();
  const workers = useWorkersQuery().data?.filter((worker) => worker.active || worker.id === workerId) ?? [];
  return (
    <Section title={t('sales.soldBy')}>
      <ChipBar>
        <Chip label={t('sales.noSeller')} isSelected={workerId === null} onPress={() => onChange(null)} />
        {workers.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === workerId} onPress={() => onChange(id)} />
        ))}
      </ChipBar>
    </Section>
  );
}
