import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CustomerFilter } from '../../api/customer-search';
import { CustomerList } from '../../components/customers/CustomerList';
import { TransferSheet } from '../../components/customers/TransferSheet';
import { Chip, ChipBar, IconButton, openSheet, Screen, SearchField, useBottomInset } from '../../components/ui';
import { useShopNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';

const FILTERS: CustomerFilter[] = ['all', 'due'];

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');

  return (
    <Screen
      title={t('common.tabs.Customers')}
      isScrollable={false}
      actions={
        <IconButton
          icon="swap-vertical"
          label={t('customers.transfer.title')}
          onPress={() => openSheet(<TransferSheet />)}
        />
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
      <IconButton
        icon="add"
        variant="floating"
        label={t('customers.add')}
        requiresConnection
        style={[styles.addButton, { bottom: bottomInset + SPACING.lg }]}
        onPress={() => navigation.navigate('CustomerEdit', { customerId: null })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { position: 'absolute', end: SPACING.screen } });
