import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectShop } from '../../stores/session';
import { ListRow } from '../ui';

/** Closes the shop and shows the shop picker, which cannot load while offline. */
export function SwitchShopRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="swap-horizontal-outline"
      title={t('account.switchShop')}
      subtitle={t('account.switchShopHint')}
      requiresConnection
      onPress={() => selectShop(null)}
    />
  );
}
