import { hasNameField } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { Button, Column, EmptyState, ListSkeleton, Notice, openSheet, Screen } from '../../ui';
import { CardList } from '../CardList';
import { ColumnsSheet } from './ColumnsSheet';
import { ImportFileCard } from './ImportFileCard';
import { PreviewGroupTabs, PreviewRow, type PreviewGroup, type PreviewItem } from './PreviewGroups';
import type { ImportFile, PreviewedFile } from './use-import-file';

interface ImportReviewProps {
  file: PreviewedFile;
  importFile: ImportFile;
  onImport: () => void;
}

export function ImportReview({ file, importFile, onImport }: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const [group, setGroup] = useState<PreviewGroup>('new_customers');
  const { isLoading, errorMessage, chooseFile, changeMapping } = importFile;
  const { preview } = file;
  const { layout } = preview;
  const needsColumns = layout !== null && !hasNameField(layout.mapping.fields);
  const count = preview.new_customers.length;
  const emptyTitle = t(needsColumns ? 'refusals.file_name_column_missing' : `customers.import.emptyGroups.${group}`);

  function editColumns(): void {
    if (layout) openSheet(<ColumnsSheet layout={layout} onApply={changeMapping} />);
  }

  const mainAction = needsColumns
    ? { label: t('customers.import.chooseColumns'), onPress: editColumns }
    : {
        label: count > 0 ? t('customers.import.start', { count }) : t('customers.import.chooseOtherFile'),
        onPress: count > 0 ? onImport : chooseFile,
      };

  return (
    <Screen
      title={t('customers.import.title')}
      isScrollable={false}
      footer={
        <>
          {errorMessage !== null && <Notice message={errorMessage} />}
          <Button {...mainAction} requiresConnection isLoading={isLoading} />
        </>
      }
    >
      <CardList<PreviewItem>
        items={isLoading ? [] : preview[group]}
        getKey={(_, index) => `${group}-${index}`}
        renderRow={(item) => <PreviewRow item={item} isCard={layout === null} />}
        header={
          <Column gap="md" style={styles.header}>
            <ImportFileCard file={file} isDisabled={isLoading} onChooseFile={chooseFile} onEditColumns={editColumns} />
            {!needsColumns && <PreviewGroupTabs preview={preview} selectedGroup={group} onSelect={setGroup} />}
          </Column>
        }
        empty={isLoading ? <ListSkeleton /> : <EmptyState illustration="search" title={emptyTitle} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
