import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerQuery } from '../../api/customers';
import { CustomerForm } from '../../components/customers/CustomerForm';
import { ErrorState, Screen, Skeleton, SkeletonBlock } from '../../components/ui';
import type { ShopScreenProps } from '../../navigation/routes';
import { RADIUS } from '../../theme';

export function CustomerEditScreen({ route }: ShopScreenProps<'CustomerEdit'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const { data: customer = null, error, refetch } = useCustomerQuery(customerId);
  if (customerId === null || customer !== null) return <CustomerForm customer={customer} />;

  return (
    <Screen title={t('customers.form.editTitle')}>
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={380} radius={RADIUS.card} />
        </Skeleton>
      )}
    </Screen>
  );
}
