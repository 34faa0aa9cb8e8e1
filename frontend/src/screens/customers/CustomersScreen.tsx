import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerFilter } from '../../api/customer-search';
import { CustomerList } from '../../components/customers/CustomerList';
import { TransferSheet } from '../../components/customers/TransferSheet';
import { Chip, ChipBar, IconButton, openSheet, Screen, SearchField } from '../../components/ui';
import { useShopNavigation } from '../../navigation/routes';

const FILTERS: CustomerFilter[] = ['all', 'due'];

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');

  return (
    <Screen
      title={t('common.tabs.Customers')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('customers.transfer.title')}
            onPress={() => openSheet(<TransferSheet />)}
          />
          <IconButton
            icon="add"
            variant="primary"
            label={t('customers.add')}
            requiresConnection
            onPress={() => navigation.navigate('CustomerEdit', { customerId: null })}
          />
        </>
      }
      toolbar={
        <>
          <SearchField label={t('customers.searchLabel')} value={searchText} onChangeText={setSearchText} />
          {searchText === '' && (
            <ChipBar>
              {FILTERS.map((option) => (
                <Chip
                  key={option}
                  label={t(`customers.list.${option}`)}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipBar>
          )}
        </>
      }
    >
      <CustomerList searchText={searchText} filter={filter} />
    </Screen>
  );
}
