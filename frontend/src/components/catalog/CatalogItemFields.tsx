import type { Category, CategoryKind, Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createId } from '../../api/create-id';
import { useShop } from '../../hooks/use-shop';
import { FormTextField } from '../form/FormTextField';
import { MultiSelectSection } from '../form/MultiSelectSection';
import { Chip, Column, ListCard, Row, Section, SwitchRow } from '../ui';
import type { ItemFormControl } from './catalog-item-form';

interface CatalogItemFieldsProps {
  control: ItemFormControl;
  kind: CategoryKind;
  categories: Category[];
  workers: Worker[];
}

function CategoryField({ control, categories }: Pick<CatalogItemFieldsProps, 'control' | 'categories'>): ReactNode {
  const { t } = useTranslation();
  const { field: idField } = useController({ control, name: 'category_id' });
  const { field: nameField } = useController({ control, name: 'new_category_name' });
  const isNewCategory = !categories.some(({ id }) => id === idField.value);

  function selectCategory({ id, name }: Pick<Category, 'id' | 'name'>): void {
    idField.onChange(id);
    nameField.onChange(name);
  }

  return (
    <>
      {categories.length > 0 && (
        <Section title={t('catalog.form.category')}>
          <Row wraps>
            {categories.map((category) => (
              <Chip
                key={category.id}
                label={category.name}
                isSelected={category.id === idField.value}
                onPress={() => selectCategory(category)}
              />
            ))}
            <Chip
              label={t('catalog.categories.add')}
              icon="add"
              isSelected={isNewCategory}
              onPress={isNewCategory ? undefined : () => selectCategory({ id: createId(), name: '' })}
            />
          </Row>
        </Section>
      )}
      {isNewCategory && (
        <FormTextField
          control={control}
          name="new_category_name"
          label={t('catalog.categories.name')}
          returnKeyType="done"
        />
      )}
    </>
  );
}

export function CatalogItemFields({ control, kind, categories, workers }: CatalogItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { field: workerIds } = useController({ control, name: 'worker_ids' });
  const { field: available } = useController({ control, name: 'available' });
  const isService = kind === 'service';

  return (
    <>
      <FormTextField control={control} name="name" label={t('catalog.form.name')} returnKeyType="done" />
      <Row gap="xl" align="flex-start">
        <Column isFlexible>
          <FormTextField
            control={control}
            name="price_minor"
            kind="decimal"
            label={t('catalog.form.price')}
            suffix={currency}
          />
        </Column>
        {isService && (
          <Column isFlexible>
            <FormTextField
              control={control}
              name="duration_min"
              kind="integer"
              label={t('catalog.form.duration')}
              suffix={t('catalog.form.minutes')}
              selectTextOnFocus
            />
          </Column>
        )}
      </Row>
      {!isService && (
        <FormTextField control={control} name="stock_note" label={t('catalog.form.stockNote')} returnKeyType="done" />
      )}
      <CategoryField control={control} categories={categories} />
      {isService && workers.length > 0 && (
        <MultiSelectSection
          title={t('catalog.form.workers')}
          options={workers}
          value={workerIds.value}
          onChange={workerIds.onChange}
        />
      )}
      <ListCard>
        <SwitchRow
          title={t('catalog.form.available')}
          subtitle={t(`catalog.${kind}.availableHint`)}
          value={available.value}
          onChange={available.onChange}
        />
      </ListCard>
    </>
  );
}
