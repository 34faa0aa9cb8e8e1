import type { CategoryKind } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, openSheet, TextButton } from '../ui';
import { SuggestedMenuSheet } from './SuggestedMenuSheet';

export function CatalogEmptyState({ kind, onAdd }: { kind: CategoryKind; onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const addAction = { label: t(`catalog.${kind}.add`), requiresConnection: true, onPress: onAdd };
  const menuAction = {
    label: t('catalog.menu.open'),
    requiresConnection: true,
    onPress: () => openSheet(<SuggestedMenuSheet />),
  };
  const isService = kind === 'service';
  return (
    <Column align="center">
      <EmptyState
        illustration={isService ? 'scissors' : 'receipt'}
        title={t(`catalog.${kind}.emptyTitle`)}
        message={t(`catalog.${kind}.emptyMessage`)}
        action={isService ? menuAction : addAction}
      />
      {isService && <TextButton {...addAction} icon="add" />}
    </Column>
  );
}
