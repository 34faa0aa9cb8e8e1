import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveShopMutation } from '../../api/members';
import { useMember, useShop } from '../../hooks/use-shop';
import { askConfirmation, ListRow, openSheet } from '../ui';
import { DeleteShopSheet } from './DeleteShopSheet';

/** A manager can leave the shop, and its owner can delete it. */
export function ShopExitRow(): ReactNode {
  const { t } = useTranslation();
  const { name } = useShop();
  const leaveShop = useLeaveShopMutation();

  function askToLeave(): void {
    askConfirmation({
      title: t('account.leave.title', { name }),
      message: t('account.leave.message'),
      confirmLabel: t('account.leave.confirm'),
      isDestructive: true,
      onConfirm: () => leaveShop.mutate({}),
    });
  }

  return useMember().role === 'owner' ? (
    <ListRow
      icon="trash-outline"
      tone="danger"
      title={t('account.deleteShop.action')}
      subtitle={t('account.deleteShop.hint')}
      requiresConnection
      onPress={() => openSheet(<DeleteShopSheet />)}
    />
  ) : (
    <ListRow
      icon="exit-outline"
      tone="danger"
      title={t('account.leave.action')}
      subtitle={name}
      requiresConnection
      isDisabled={leaveShop.isPending}
      onPress={askToLeave}
    />
  );
}
