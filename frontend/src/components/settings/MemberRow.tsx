import type { Member } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveMemberMutation } from '../../api/members';
import { askConfirmation, Avatar, Badge, ListRow, openSheet, OptionSheet } from '../ui';
import { TransferSheet } from './TransferSheet';

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const removal = useRemoveMemberMutation();
  const { email, role, user_id } = member;
  const row = {
    title: email,
    maxLineCount: 1,
    subtitle: t(`account.roles.${role}`),
    leading: <Avatar name={email} size={36} />,
  };

  function askToRemove(): void {
    askConfirmation({
      title: t('settings.members.removeTitle', { email }),
      message: t('settings.members.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
      onConfirm: () => removal.mutate({ user_id }),
    });
  }

  function showActions(): void {
    openSheet(
      <OptionSheet
        title={email}
        options={[
          { value: 'transfer', icon: 'key-outline', title: t('settings.members.transfer') },
          { value: 'remove', icon: 'person-remove-outline', tone: 'danger', title: t('settings.members.remove') },
        ]}
        onSelect={(action) => (action === 'remove' ? askToRemove() : openSheet(<TransferSheet member={member} />))}
      />,
    );
  }

  if (role === 'owner') return <ListRow {...row} trailing={<Badge label={t('settings.members.you')} />} />;
  return <ListRow {...row} requiresConnection isDisabled={removal.isPending} onPress={showActions} />;
}
