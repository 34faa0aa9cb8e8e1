import { emailSchema } from '@chairday/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useRequestCodeMutation } from '../../api/auth';
import { RequestError } from '../../components/auth/RequestError';
import { WelcomeCard } from '../../components/auth/WelcomeCard';
import { FormTextField } from '../../components/form/FormTextField';
import { Button, Screen } from '../../components/ui';
import { useZodForm } from '../../hooks/use-zod-form';
import type { AuthRoutes } from '../../navigation/onboarding-routes';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthRoutes, 'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCodeMutation();
  const form = useZodForm(formSchema, { email: '' });

  const sendCode = form.handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  });

  return (
    <Screen
      footer={
        <>
          <RequestError error={requestCode.error} onRetry={() => void sendCode()} />
          <Button label={t('auth.sendCode')} isLoading={requestCode.isPending} onPress={() => void sendCode()} />
          <Button
            variant="secondary"
            label={t('auth.usePassword')}
            onPress={() => navigation.navigate('Password', { email: form.getValues('email') })}
          />
        </>
      }
    >
      <WelcomeCard />
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => void sendCode()}
      />
    </Screen>
  );
}
