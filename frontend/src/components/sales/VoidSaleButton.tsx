import type { Sale } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../api/create-id';
import { useVoidSaleMutation } from '../../api/sales';
import { askConfirmation, Button, showToast, useCloseSheet, type ButtonProps } from '../ui';

export function VoidSaleButton({ sale, style }: { sale: Sale } & Pick<ButtonProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const voidSale = useVoidSaleMutation(() => {
    close();
    showToast({ message: t('sales.events.payment_voided') });
  });
  const [changeId] = useState(createId);

  function askToVoid(): void {
    askConfirmation({
      title: t('sales.void.title'),
      message: t('sales.void.message'),
      confirmLabel: t('sales.void.action'),
      cancelLabel: t('sales.void.keep'),
      isDestructive: true,
      onConfirm: () => voidSale.mutate({ change_id: changeId, sale_id: sale.id, expected_version: sale.version }),
    });
  }

  return (
    <Button
      variant="danger"
      label={t('sales.void.action')}
      isLoading={voidSale.isPending}
      requiresConnection
      style={style}
      onPress={askToVoid}
    />
  );
}
