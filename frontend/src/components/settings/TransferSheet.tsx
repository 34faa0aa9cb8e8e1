import type { Member } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransferOwnershipMutation } from '../../api/members';
import { Sheet, showToast, Text, useCloseSheet } from '../ui';
import { HoldButton } from './HoldButton';

export function TransferSheet({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const transfer = useTransferOwnershipMutation();
  const { email, user_id } = member;

  function transferOwnership(): void {
    const onSuccess = (): void => {
      close();
      showToast({ message: t('settings.members.transferred', { email }) });
    };
    transfer.mutate({ user_id }, { onSuccess });
  }

  return (
    <Sheet
      title={t('settings.members.transfer')}
      footer={
        <HoldButton
          label={t('settings.members.holdToTransfer')}
          confirmLabel={t('settings.members.transfer')}
          isLoading={transfer.isPending}
          onConfirm={transferOwnership}
        />
      }
    >
      <Text color="textSecondary">{t('settings.members.transferMessage', { email })}</Text>
    </Sheet>
  );
}
