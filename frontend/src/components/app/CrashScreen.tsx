import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="scissors"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
