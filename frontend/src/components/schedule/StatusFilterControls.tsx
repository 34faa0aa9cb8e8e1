import { appointmentStatusSchema } from '@chairday/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, openSheet, OptionSheet } from '../ui';
import type { StatusFilter } from './day-layout';

const FILTERS: StatusFilter[] = ['standard', 'all', ...appointmentStatusSchema.options];

interface StatusFilterProps {
  value: StatusFilter;
  onChange: (filter: StatusFilter) => void;
}

function getFilterName(t: TFunction, filter: StatusFilter): string {
  return filter === 'standard' || filter === 'all' ? t(`schedule.filter.${filter}`) : t(`common.status.${filter}`);
}

export function StatusFilterButton({ value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  const title = t('schedule.filter.title');
  const options = FILTERS.map((filter) => ({ value: filter, title: getFilterName(t, filter) }));
  return (
    <IconButton
      icon="filter"
      variant={value === 'standard' ? 'plain' : 'accent'}
      label={title}
      onPress={() => openSheet(<OptionSheet title={title} options={options} value={value} onSelect={onChange} />)}
    />
  );
}

/** Names the filter while one is set, and clears it. */
export function StatusFilterChip({ value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  if (value === 'standard') return null;
  const filter = getFilterName(t, value);
  return (
    <Chip
      label={filter}
      aria-label={t('schedule.filter.clear', { filter })}
      isSelected
      trailingIcon="close"
      onPress={() => onChange('standard')}
    />
  );
}
