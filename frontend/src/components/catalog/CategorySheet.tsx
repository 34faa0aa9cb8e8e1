import { saveCategoryOperation, type Category, type CategoryKind } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCategoryMutation, useSaveCategoryMutation } from '../../api/catalog';
import { createId } from '../../api/create-id';
import { useZodForm } from '../../hooks/use-zod-form';
import { FormTextField } from '../form/FormTextField';
import { SaveFooter } from '../form/SaveFooter';
import { Sheet, useCloseSheet } from '../ui';

export function CategorySheet({ kind, category }: { kind: CategoryKind; category?: Category }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const saveCategory = useSaveCategoryMutation();
  const deleteCategory = useDeleteCategoryMutation();
  const [id] = useState(() => category?.id ?? createId());
  const { control, formState, handleSubmit } = useZodForm(saveCategoryOperation.request, {
    id,
    kind,
    name: category?.name ?? '',
  });
  const submitForm = handleSubmit((request) => saveCategory.mutate(request, { onSuccess: close }));

  return (
    <Sheet
      title={t(category ? 'catalog.categories.edit' : 'catalog.categories.add')}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <SaveFooter
          save={{ isLoading: saveCategory.isPending, onPress: () => void submitForm() }}
          remove={
            category && {
              isLoading: deleteCategory.isPending,
              onPress: () => deleteCategory.mutate({ id }, { onSuccess: close }),
            }
          }
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('catalog.categories.name')}
        autoFocus={category === undefined}
        returnKeyType="done"
      />
    </Sheet>
  );
}
