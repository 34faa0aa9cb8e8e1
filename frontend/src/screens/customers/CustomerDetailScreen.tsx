import { isRefusal, type Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerQuery } from '../../api/customers';
import { NewAppointmentSheet } from '../../components/booking/NewAppointmentSheet';
import { CustomerHabits, DueBackNotice } from '../../components/customers/CustomerHabits';
import { ContactButtons, CustomerHeader } from '../../components/customers/CustomerHeader';
import { OnlineBookingSettings, RecordActions } from '../../components/customers/CustomerSettings';
import { UpcomingVisits, VisitHistory } from '../../components/customers/CustomerVisits';
import { MergeSuggestions } from '../../components/customers/MergeSuggestions';
import {
  Button,
  EmptyState,
  IconButton,
  openSheet,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components/ui';
import type { ShopScreenProps } from '../../navigation/routes';
import { BUTTON_HEIGHT, RADIUS } from '../../theme';

function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={190} radius={RADIUS.sheet} />
      <SkeletonBlock height={BUTTON_HEIGHT} radius={RADIUS.full} />
      <SkeletonBlock height={124} radius={RADIUS.card} />
      <SkeletonBlock height={186} radius={RADIUS.card} />
    </Skeleton>
  );
}

function BookButton({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t(customer.summary.visit_count > 0 ? 'customers.detail.bookAgain' : 'customers.detail.book')}
      icon="add"
      requiresConnection
      onPress={() => openSheet(<NewAppointmentSheet customerId={customer.id} />)}
    />
  );
}

export function CustomerDetailScreen({ route, navigation }: ShopScreenProps<'CustomerDetail'>): ReactNode {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const query = useCustomerQuery(customerId);
  const editCustomer = (): void => navigation.navigate('CustomerEdit', { customerId });
  const showKeptCustomer = (keptId: string): void => navigation.setParams({ customerId: keptId });

  if (isRefusal(query.error, 'not_found')) {
    return (
      <Screen title={t('customers.detail.title')}>
        <EmptyState
          illustration="search"
          title={t('customers.detail.removed')}
          action={{
            label: t('customers.detail.showList'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Customers' }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('customers.detail.title')}
      actions={
        query.data && (
          <IconButton
            icon="create-outline"
            label={t('customers.form.editTitle')}
            requiresConnection
            onPress={editCustomer}
          />
        )
      }
      footer={query.data && <BookButton customer={query.data} />}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(customer) => (
          <>
            <CustomerHeader customer={customer} />
            {customer.phone !== null && <ContactButtons phone={customer.phone} />}
            <DueBackNotice customer={customer} />
            <CustomerHabits customer={customer} onEditNotes={editCustomer} />
            <MergeSuggestions customer={customer} onMerged={showKeptCustomer} />
            <UpcomingVisits customerId={customerId} />
            <VisitHistory customerId={customerId} />
            <OnlineBookingSettings customer={customer} />
            <RecordActions customer={customer} onMerged={showKeptCustomer} onErased={() => navigation.goBack()} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
