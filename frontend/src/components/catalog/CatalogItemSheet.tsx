import type { CatalogItem, Category, CategoryKind, Worker } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveProductMutation, useSaveServiceMutation, useSetCatalogItemStateMutation } from '../../api/catalog';
import { createId } from '../../api/create-id';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';
import { SaveFooter } from '../form/SaveFooter';
import { Sheet, showToast, useCloseSheet } from '../ui';
import { createItemFormSchema, createNewItemValues, toItemFormValues } from './catalog-item-form';
import { CatalogItemFields } from './CatalogItemFields';

interface CatalogItemSheetProps {
  kind: CategoryKind;
  /** The categories of `kind`. */
  categories: Category[];
  /** The active workers. */
  workers: Worker[];
  /** The item to edit or restore. */
  item?: CatalogItem;
  /** The category of a new item. The default is the first one. */
  categoryId?: string;
}

export function CatalogItemSheet({ kind, categories, workers, item, categoryId }: CatalogItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currency, language } = useShop();
  const close = useCloseSheet();
  const saveService = useSaveServiceMutation();
  const saveProduct = useSaveProductMutation();
  const setItemState = useSetCatalogItemStateMutation();
  const [initialValues] = useState(() => {
    const firstCategory = categories[0] ?? {
      id: createId(),
      name: t(`catalog.${kind}.defaultCategory`, { lng: language }),
    };
    const category = categories.find(({ id }) => id === (item?.category_id ?? categoryId)) ?? firstCategory;
    return item
      ? toItemFormValues(item, category, workers, currency)
      : createNewItemValues(createId(), category, workers);
  });
  const { control, formState, handleSubmit } = useZodForm(createItemFormSchema(currency), initialValues);
  const { isDirty, dirtyFields } = formState;

  function confirmSave({ name }: CatalogItem): void {
    close();
    showToast({ message: t('catalog.form.saved', { name }) });
  }

  const submitForm = handleSubmit(({ duration_min, worker_ids, stock_note, ...request }) => {
    if (kind === 'product') {
      saveProduct.mutate({ ...request, stock_note: stock_note || null }, { onSuccess: confirmSave });
      return;
    }
    const keepsWorkers = item !== undefined && !dirtyFields.worker_ids;
    saveService.mutate(
      { ...request, duration_min, worker_ids: keepsWorkers ? null : worker_ids },
      { onSuccess: confirmSave },
    );
  });

  function archiveItem({ id, name, available }: CatalogItem): void {
    const restoreItem = (): void => setItemState.mutate({ kind, id, available, archived: false });
    setItemState.mutate(
      { kind, id, available, archived: true },
      {
        onSuccess: () => {
          close();
          const actions = [{ label: t('common.actions.undo'), onPress: restoreItem }];
          showToast({ message: t('catalog.archive.done', { name }), actions });
        },
      },
    );
  }

  return (
    <Sheet
      title={t(item ? `catalog.${kind}.editTitle` : `catalog.${kind}.newTitle`)}
      hasUnsavedChanges={isDirty}
      footer={
        <SaveFooter
          save={{
            label: item?.archived ? t('catalog.archive.restore') : undefined,
            isLoading: saveService.isPending || saveProduct.isPending,
            onPress: () => void submitForm(),
          }}
          remove={
            item?.archived === false
              ? {
                  label: t('catalog.archive.action'),
                  isLoading: setItemState.isPending,
                  onPress: () => archiveItem(item),
                }
              : undefined
          }
        />
      }
    >
      <CatalogItemFields control={control} kind={kind} categories={categories} workers={workers} />
    </Sheet>
  );
}
