import {
  hasNameField,
  importFieldSchema,
  type ColumnMapping,
  type ImportField,
  type TableLayout,
} from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, ListCard, ListRow, openSheet, OptionSheet, Sheet, SwitchRow, useCloseSheet } from '../../ui';

interface ColumnRowProps {
  column: TableLayout['columns'][number];
  field: ImportField | null;
  onChange: (field: ImportField | null) => void;
}

function ColumnRow({ column, field, onChange }: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const title = column.title || t('customers.import.columnNumber', { number: column.index + 1 });
  const getFieldName = (value: ImportField | null): string => t(`customers.import.fields.${value ?? 'none'}`);
  const options = [...importFieldSchema.options, null].map((value) => ({ value, title: getFieldName(value) }));
  return (
    <ListRow
      title={title}
      subtitle={column.sample}
      maxLineCount={1}
      action={
        <Chip
          label={getFieldName(field)}
          aria-label={t('customers.import.columnLabel', { column: title, field: getFieldName(field) })}
          trailingIcon="chevron-down"
          isSelected={field !== null}
          style={styles.chip}
          onPress={() =>
            openSheet(
              <OptionSheet
                title={title}
                subtitle={column.sample}
                options={options}
                value={field}
                onSelect={onChange}
              />,
            )
          }
        />
      }
    />
  );
}

export function ColumnsSheet({
  layout,
  onApply,
}: {
  layout: TableLayout;
  onApply: (mapping: ColumnMapping) => void;
}): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const [mapping, setMapping] = useState(layout.mapping);
  const hasName = hasNameField(mapping.fields);

  function changeField(columnIndex: number, field: ImportField | null): void {
    const length = Math.max(mapping.fields.length, columnIndex + 1);
    const fields = Array.from({ length }, (_, index) =>
      index === columnIndex ? field : (mapping.fields[index] ?? null),
    );
    setMapping({ ...mapping, fields });
  }

  function applyMapping(): void {
    close();
    onApply(mapping);
  }

  return (
    <Sheet
      title={t('customers.import.columns')}
      subtitle={t(hasName ? 'customers.import.columnsHint' : 'refusals.file_name_column_missing')}
      hasUnsavedChanges={mapping !== layout.mapping}
      footer={
        <Button
          label={t('customers.import.applyColumns')}
          requiresConnection
          isDisabled={!hasName}
          onPress={applyMapping}
        />
      }
    >
      <ListCard>
        {layout.columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            field={mapping.fields[column.index] ?? null}
            onChange={(field) => changeField(column.index, field)}
          />
        ))}
      </ListCard>
      <ListCard>
        <SwitchRow
          title={t('customers.import.hasHeader')}
          value={mapping.has_header}
          onChange={(has_header) => setMapping({ ...mapping, has_header })}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '55%' } });
