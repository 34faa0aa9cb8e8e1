import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCustomerListQuery, type CustomerFilter } from '../../api/customer-search';
import { useShopNavigation } from '../../navigation/routes';
import { EmptyState, ListSkeleton, QueryContent, useBottomInset } from '../ui';
import { CardList } from './CardList';
import { CustomerRow, DueCustomerRow } from './CustomerRow';
import { LoadMoreButton } from './LoadMoreButton';

const SKELETON_ROW_COUNT = 8;

export function NoCustomerMatch(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('customers.list.noMatchTitle')}
      message={t('customers.list.noMatchMessage')}
    />
  );
}

function EmptyCustomerList({ kind }: { kind: CustomerFilter | 'search' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  if (kind === 'search') return <NoCustomerMatch />;
  if (kind === 'due') {
    return (
      <EmptyState
        illustration="calendar"
        title={t('customers.list.noDueTitle')}
        message={t('customers.list.noDueMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title={t('customers.list.emptyTitle')}
      message={t('customers.list.emptyMessage')}
      action={{
        label: t('customers.import.title'),
        requiresConnection: true,
        onPress: () => navigation.navigate('CustomerImport'),
      }}
    />
  );
}

export function CustomerList({ searchText, filter }: { searchText: string; filter: CustomerFilter }): ReactNode {
  const navigation = useShopNavigation();
  const bottomInset = useBottomInset();
  const query = useCustomerListQuery(searchText, filter);
  const Row = query.kind === 'due' ? DueCustomerRow : CustomerRow;
  const skeleton = <ListSkeleton rowCount={SKELETON_ROW_COUNT} />;

  function openCustomer(customerId: string): void {
    // The search field stays mounted under the next screen, and can keep the keyboard open over it.
    Keyboard.dismiss();
    navigation.navigate('CustomerDetail', { customerId });
  }

  return (
    <CardList
      // A list of another kind starts at its top.
      key={query.kind}
      items={query.data ?? []}
      getKey={(customer) => customer.id}
      renderRow={(customer) => <Row customer={customer} onPress={() => openCustomer(customer.id)} />}
      empty={
        <QueryContent query={query} skeleton={skeleton}>
          {() => (query.isPlaceholderData ? skeleton : <EmptyCustomerList kind={query.kind} />)}
        </QueryContent>
      }
      footer={<LoadMoreButton query={query} />}
      bottomInset={bottomInset}
      onEndReached={query.loadMore}
      onRefresh={query.refetch}
    />
  );
}
