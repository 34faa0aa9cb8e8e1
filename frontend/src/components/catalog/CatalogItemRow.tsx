import type { CatalogItem, CategoryKind, Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetCatalogItemStateMutation } from '../../api/catalog';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { SwitchButton } from '../form/SwitchButton';
import { ListRow, Text } from '../ui';

interface CatalogItemRowProps {
  kind: CategoryKind;
  item: CatalogItem;
  /** The active workers. */
  workers: Worker[];
  onPress: () => void;
}

export function CatalogItemRow({ kind, item, workers, onPress }: CatalogItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatter();
  const setItemState = useSetCatalogItemStateMutation();
  const isUnassigned = kind === 'service' && !workers.some((worker) => worker.service_ids.includes(item.id));
  const details = joinDetails(
    'duration_min' in item ? formatDuration(item.duration_min) : item.stock_note,
    item.available ? isUnassigned && workers.length > 0 && t('catalog.unassigned') : t('catalog.unavailable'),
  );

  return (
    <ListRow
      title={item.name}
      subtitle={details}
      trailing={
        <Text variant="strong" color={item.available ? 'accentText' : 'textSecondary'} isTabular>
          {formatMoney(item.price_minor)}
        </Text>
      }
      action={
        <SwitchButton
          label={t('catalog.toggleAvailability', { name: item.name })}
          value={item.available}
          requiresConnection
          onChange={(available) => setItemState.mutate({ kind, id: item.id, available, archived: false })}
        />
      }
      onPress={onPress}
    />
  );
}
