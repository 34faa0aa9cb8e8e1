import type { RequestOf, Shop, updateShopOperation } from '@chairday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopMutation } from '../../api/use-shop-mutation';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useShop } from '../../hooks/use-shop';
import { showToast } from '../ui';

export type ShopChanges = RequestOf<typeof updateShopOperation>;
type UpdateMutation = ShopMutation<typeof updateShopOperation>;

export interface ShopDraft {
  /** The shop with the unsaved changes applied. */
  draft: Shop;
  changeDraft: (changes: ShopChanges) => void;
}

/** The fields of `values` that differ from `base`. Saving only these keeps what another member changed meanwhile. */
export function pickChangedFields(values: ShopChanges, base: ShopChanges): ShopChanges {
  const baseValues = new Map<string, unknown>(Object.entries(base));
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(baseValues.get(field))),
  );
}

/** Guards a settings screen against losing changes. Returns a function that saves them, then leaves the screen. */
export function useShopSaver(mutation: UpdateMutation, hasChanges: boolean): (changes: ShopChanges) => void {
  const { t } = useTranslation();
  const leaveScreen = useDiscardGuard(hasChanges);

  function confirmSave(): void {
    showToast({ message: t('settings.saved') });
    leaveScreen();
  }

  return (changes) =>
    Object.keys(changes).length === 0 ? leaveScreen() : mutation.mutate(changes, { onSuccess: confirmSave });
}

/** The state of a settings screen whose inputs are all choices, and so need no validation. */
export function useShopDraft(
  mutation: UpdateMutation,
): ShopDraft & { save: { isLoading: boolean; onPress: () => void } } {
  const shop = useShop();
  const [changes, setChanges] = useState<ShopChanges>({});
  const saveChanges = useShopSaver(mutation, Object.keys(changes).length > 0);
  return {
    draft: { ...shop, ...changes },
    changeDraft: (newChanges) => setChanges((current) => pickChangedFields({ ...current, ...newChanges }, shop)),
    save: { isLoading: mutation.isPending, onPress: () => saveChanges(changes) },
  };
}
