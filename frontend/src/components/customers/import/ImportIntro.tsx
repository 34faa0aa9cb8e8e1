import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard, ListRow, Notice, Screen, Text } from '../../ui';
import type { ImportFile } from './use-import-file';

export function ImportIntro({ importFile }: { importFile: ImportFile }): ReactNode {
  const { t } = useTranslation();
  const { errorMessage, isLoading, chooseFile } = importFile;
  return (
    <Screen
      title={t('customers.import.title')}
      footer={
        <>
          {errorMessage !== null && <Notice message={errorMessage} />}
          <Button
            label={t(isLoading ? 'customers.import.reading' : 'customers.import.chooseFile')}
            icon="document-outline"
            requiresConnection
            isLoading={isLoading}
            onPress={chooseFile}
          />
        </>
      }
    >
      <EmptyState
        illustration="people"
        title={t('customers.import.introTitle')}
        message={t('customers.import.introMessage')}
      />
      <ListCard>
        <ListRow
          icon="grid-outline"
          title={t('customers.import.spreadsheetTitle')}
          subtitle={t('customers.import.spreadsheetHint')}
          maxLineCount={0}
        />
        <ListRow
          icon="person-circle-outline"
          title={t('customers.import.contactsTitle')}
          subtitle={t('customers.import.contactsHint')}
          maxLineCount={0}
        />
      </ListCard>
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('customers.import.limits')}
      </Text>
    </Screen>
  );
}
