import { inviteMemberOperation, isRefusal } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteMemberMutation } from '../../api/members';
import { useZodForm } from '../../hooks/use-zod-form';
import { i18next } from '../../i18n';
import { getErrorMessage } from '../../i18n/error-messages';
import { RequestError } from '../auth/RequestError';
import { FormTextField } from '../form/FormTextField';
import { Button, Sheet, showToast, Text, useCloseSheet } from '../ui';

export function showInvitationToast(email: string, isEmailSent: boolean): void {
  const message = i18next.t(isEmailSent ? 'settings.members.invited' : 'settings.members.invitedWithoutEmail', {
    email,
  });
  showToast({ message, isError: !isEmailSent });
}

export function InviteSheet(): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const invite = useInviteMemberMutation();
  const form = useZodForm(inviteMemberOperation.request, { email: '' });

  const submit = form.handleSubmit((request) =>
    invite.mutate(request, {
      onSuccess: ({ is_email_sent }) => {
        close();
        showInvitationToast(request.email, is_email_sent);
      },
      onError: (error) => {
        if (isRefusal(error, 'already_member')) form.setError('email', { message: getErrorMessage(error) });
      },
    }),
  );

  return (
    <Sheet
      title={t('settings.members.invite')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Button
          label={t('settings.members.send')}
          isLoading={invite.isPending}
          requiresConnection
          onPress={() => void submit()}
        />
      }
    >
      <Text color="textSecondary">{t('settings.members.inviteHint')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        autoFocus
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      {!isRefusal(invite.error, 'already_member') && (
        <RequestError error={invite.error} onRetry={() => void submit()} />
      )}
    </Sheet>
  );
}
