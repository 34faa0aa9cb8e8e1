import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerImport } from '../../../api/customer-import';
import { getErrorMessage } from '../../../i18n/error-messages';
import { askConfirmation, Button, Card, Column, EmptyState, Notice, ProgressBar, Screen, Text } from '../../ui';

interface ImportProgressProps {
  customerImport: CustomerImport;
  totalCount: number;
}

export function ImportProgress({ customerImport, totalCount }: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, error, importedCount, start } = customerImport;

  usePreventRemove(status === 'pending', ({ data }) =>
    askConfirmation({
      title: t('customers.import.stopTitle'),
      message: t('customers.import.stopMessage'),
      confirmLabel: t('customers.import.stop'),
      cancelLabel: t('customers.import.keepGoing'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  if (status === 'success') {
    return (
      <Screen
        title={t('customers.import.title')}
        footer={<Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          illustration="people"
          title={t('customers.import.done', { count: totalCount })}
          message={t('customers.import.doneMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('customers.import.title')}
      footer={
        error ? (
          <>
            <Notice message={getErrorMessage(error)} />
            <Button label={t('common.actions.continue')} requiresConnection onPress={start} />
          </>
        ) : (
          <Button label={t('customers.import.stop')} variant="secondary" onPress={() => navigation.goBack()} />
        )
      }
    >
      <EmptyState
        illustration={error ? 'disconnected' : 'people'}
        title={t(error ? 'customers.import.pausedTitle' : 'customers.import.progressTitle')}
        message={t(error ? 'customers.import.pausedHint' : 'customers.import.progressHint')}
      />
      <Card>
        <Column gap="md">
          <Text variant="header" isTabular isCentered>
            {t('customers.import.progress', { done: importedCount, total: totalCount })}
          </Text>
          <ProgressBar label={t('customers.import.progressTitle')} fraction={importedCount / totalCount} />
        </Column>
      </Card>
    </Screen>
  );
}
