import { toDate, type Invitation } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteMemberMutation, useRevokeInvitationMutation } from '../../api/members';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { getErrorMessage } from '../../i18n/error-messages';
import { ListRow, openSheet, OptionSheet, showToast } from '../ui';
import { showInvitationToast } from './InviteSheet';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timezone } = useShop();
  const resending = useInviteMemberMutation();
  const revocation = useRevokeInvitationMutation();
  const { id, email, expires_at } = invitation;
  const isExpired = expires_at <= useCurrentMinute();

  function resendInvitation(): void {
    resending.mutate(
      { email },
      {
        onSuccess: ({ is_email_sent }) => showInvitationToast(email, is_email_sent),
        onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
      },
    );
  }

  function showActions(): void {
    openSheet(
      <OptionSheet
        title={email}
        options={[
          { value: 'resend', icon: 'paper-plane-outline', title: t('settings.members.resend') },
          { value: 'revoke', icon: 'close-circle-outline', tone: 'danger', title: t('settings.members.revoke') },
        ]}
        onSelect={(action) => (action === 'resend' ? resendInvitation() : revocation.mutate({ invitation_id: id }))}
      />,
    );
  }

  return (
    <ListRow
      icon={isExpired ? 'hourglass-outline' : 'mail-outline'}
      tone={isExpired ? 'neutral' : 'warning'}
      title={email}
      maxLineCount={1}
      subtitle={
        isExpired
          ? t('settings.members.expired')
          : t('settings.members.expiresOn', { date: formatDate(toDate(expires_at, timezone), 'short') })
      }
      requiresConnection
      isDisabled={resending.isPending || revocation.isPending}
      onPress={showActions}
    />
  );
}
