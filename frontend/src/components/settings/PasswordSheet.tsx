import { isRefusal, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useRequestCodeMutation, useSetPasswordMutation } from '../../api/auth';
import { useZodForm } from '../../hooks/use-zod-form';
import { useSessionUser } from '../../stores/session';
import { CodeForm } from '../auth/CodeForm';
import { PasswordField } from '../auth/PasswordField';
import { RequestError } from '../auth/RequestError';
import { Button, Sheet, showToast, Text, useCloseSheet } from '../ui';

const formSchema = z.object({ password: newPasswordSchema });

/** Sets or replaces the password. Unless the user has just signed in, an e-mailed code confirms it. */
export function PasswordSheet(): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const { email } = useSessionUser();
  const setPassword = useSetPasswordMutation();
  const requestCode = useRequestCodeMutation();
  const form = useZodForm(formSchema, { password: '' });
  const isSaving = setPassword.isPending || requestCode.isPending;

  function savePassword(password: string, code: string | null): void {
    setPassword.mutate(
      { password, code },
      {
        onSuccess: () => {
          close();
          showToast({ message: t('account.password.saved') });
        },
        onError: (error) => {
          if (isRefusal(error, 'password_weak')) requestCode.reset();
          if (!isRefusal(error, 'code_required')) return;
          setPassword.reset();
          requestCode.mutate(email);
        },
      },
    );
  }

  const submit = form.handleSubmit(({ password }) => savePassword(password, null));

  if (requestCode.isSuccess) {
    return (
      <Sheet title={t('account.password.confirmTitle')} hasUnsavedChanges>
        <Text color="textSecondary">{t('auth.code.sentTo', { email })}</Text>
        <CodeForm
          email={email}
          submission={setPassword}
          onSubmit={(code) => savePassword(form.getValues('password'), code)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('account.password.title')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Button
          label={t('account.password.save')}
          isLoading={isSaving}
          requiresConnection
          onPress={() => void submit()}
        />
      }
    >
      <Text color="textSecondary">{t('account.password.explanation')}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password.label')}
        hint={t('common.validation.tooShort', { limit: MIN_PASSWORD_LENGTH })}
        autoFocus
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      {!isSaving && <RequestError error={setPassword.error ?? requestCode.error} onRetry={() => void submit()} />}
    </Sheet>
  );
}
