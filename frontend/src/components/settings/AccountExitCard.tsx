import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutMutation } from '../../api/auth';
import { useSessionUser } from '../../stores/session';
import { askConfirmation, ListCard, ListRow, openSheet } from '../ui';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** Sign out and Delete account, which a user needs with or without a shop. */
export function AccountExitCard({ offersDeletion = true }: { offersDeletion?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { email } = useSessionUser();
  const signOut = useSignOutMutation();

  function askToSignOut(): void {
    askConfirmation({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      onConfirm: () => signOut.mutate(),
    });
  }

  return (
    <ListCard>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t(signOut.isPending ? 'account.signOut.pending' : 'account.signOut.action')}
        subtitle={email}
        isDisabled={signOut.isPending}
        onPress={askToSignOut}
      />
      {offersDeletion && (
        <ListRow
          icon="person-remove-outline"
          tone="danger"
          title={t('account.deleteAccount.action')}
          requiresConnection
          onPress={() => openSheet(<DeleteAccountSheet />)}
        />
      )}
    </ListCard>
  );
}
