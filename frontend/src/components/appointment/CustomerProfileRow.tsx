import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerQuery } from '../../api/customers';
import { joinDetails } from '../../i18n/join-details';
import { useShopNavigation } from '../../navigation/routes';
import { closeAllSheets, ListRow } from '../ui';

export function CustomerProfileRow({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const { data: customer } = useCustomerQuery(customerId);
  const noShowCount = customer?.summary.no_show_count ?? 0;
  const highlights = joinDetails(
    noShowCount > 0 && t('booking.detail.noShows', { count: noShowCount }),
    customer?.notes,
  );
  return (
    <ListRow
      icon="person-outline"
      title={t('booking.detail.customerProfile')}
      subtitle={highlights || t('booking.detail.customerProfileHint')}
      onPress={() => {
        closeAllSheets();
        navigation.navigate('CustomerDetail', { customerId });
      }}
    />
  );
}
