import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeSignInMutation } from '../../api/auth';
import { CodeForm } from '../../components/auth/CodeForm';
import { StepHeading } from '../../components/auth/StepHeading';
import { Screen, Text } from '../../components/ui';
import type { AuthRoutes } from '../../navigation/onboarding-routes';

export function CodeScreen({ route }: NativeStackScreenProps<AuthRoutes, 'Code'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const signIn = useCodeSignInMutation(email);
  return (
    <Screen title={t('auth.signIn')}>
      <StepHeading title={t('auth.code.title')} message={t('auth.code.sentTo', { email })} />
      <CodeForm email={email} submission={signIn} onSubmit={(code) => signIn.mutate(code)} />
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('auth.code.notArrived')}
      </Text>
    </Screen>
  );
}
