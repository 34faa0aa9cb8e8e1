import { importFieldSchema } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { ListCard, ListRow, TextButton } from '../../ui';
import type { PreviewedFile } from './use-import-file';

interface ImportFileCardProps {
  file: PreviewedFile;
  isDisabled: boolean;
  onChooseFile: () => void;
  onEditColumns: () => void;
}

export function ImportFileCard({ file, isDisabled, onChooseFile, onEditColumns }: ImportFileCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { layout } = file.preview;
  const fieldNames = importFieldSchema.options
    .filter((field) => layout?.columns.some(({ index }) => layout.mapping.fields[index] === field))
    .map((field) => t(`customers.import.fields.${field}`));

  return (
    <ListCard>
      <ListRow
        icon="document-outline"
        title={file.name}
        subtitle={layout?.sheet_name ? t('customers.import.sheetName', { name: layout.sheet_name }) : undefined}
        action={
          <TextButton
            label={t('common.actions.change')}
            aria-label={t('customers.import.chooseOtherFile')}
            isDisabled={isDisabled}
            requiresConnection
            onPress={onChooseFile}
          />
        }
      />
      {layout && (
        <ListRow
          icon="options-outline"
          title={t('customers.import.columns')}
          subtitle={formatList(fieldNames) || t('customers.import.noColumns')}
          isDisabled={isDisabled}
          onPress={onEditColumns}
        />
      )}
    </ListCard>
  );
}
