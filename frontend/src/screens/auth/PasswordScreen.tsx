import { currentPasswordSchema, emailSchema } from '@chairday/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { usePasswordSignInMutation, useRequestCodeMutation } from '../../api/auth';
import { PasswordField } from '../../components/auth/PasswordField';
import { RequestError } from '../../components/auth/RequestError';
import { StepHeading } from '../../components/auth/StepHeading';
import { FormTextField } from '../../components/form/FormTextField';
import { Button, Screen } from '../../components/ui';
import { useZodForm } from '../../hooks/use-zod-form';
import type { AuthRoutes } from '../../navigation/onboarding-routes';

const formSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function PasswordScreen({ navigation, route }: NativeStackScreenProps<AuthRoutes, 'Password'>): ReactNode {
  const { t } = useTranslation();
  const signIn = usePasswordSignInMutation();
  const requestCode = useRequestCodeMutation();
  const form = useZodForm(formSchema, { email: route.params.email, password: '' });
  const hasEmail = route.params.email !== '';

  const submit = form.handleSubmit((credentials) => {
    requestCode.reset();
    signIn.mutate(credentials);
  });

  async function sendCode(): Promise<void> {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues('email'));
    signIn.reset();
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  }

  return (
    <Screen
      title={t('auth.signIn')}
      footer={
        <>
          <RequestError error={signIn.error} onRetry={() => void submit()} />
          <RequestError error={requestCode.error} onRetry={() => void sendCode()} />
          <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={() => void submit()} />
          <Button
            variant="secondary"
            label={t('auth.password.forgot')}
            isLoading={requestCode.isPending}
            onPress={() => void sendCode()}
          />
        </>
      }
    >
      <StepHeading title={t('auth.password.title')} message={t('auth.password.message')} />
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        autoFocus={!hasEmail}
        autoComplete="username"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password.label')}
        autoFocus={hasEmail}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
