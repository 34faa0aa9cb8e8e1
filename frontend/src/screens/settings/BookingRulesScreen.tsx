import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateShopMutation } from '../../api/shop';
import { SaveFooter } from '../../components/form/SaveFooter';
import {
  ConfirmationSection,
  MessagesSection,
  OnlineBookingSection,
} from '../../components/settings/BookingRuleSections';
import { useShopDraft } from '../../components/settings/use-shop-draft';
import { Screen } from '../../components/ui';

export function BookingRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { save, ...shopDraft } = useShopDraft(useUpdateShopMutation());
  return (
    <Screen title={t('settings.rules.title')} footer={<SaveFooter save={save} />}>
      <ConfirmationSection {...shopDraft} />
      <OnlineBookingSection {...shopDraft} />
      <MessagesSection {...shopDraft} />
    </Screen>
  );
}
