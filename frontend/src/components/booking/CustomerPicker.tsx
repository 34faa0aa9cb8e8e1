import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useCustomerSearchQuery } from '../../api/customer-search';
import { SPACING } from '../../theme';
import {
  Chip,
  Column,
  OfflineBanner,
  openSheet,
  QueryContent,
  Row,
  SearchField,
  Section,
  Sheet,
  Text,
  useCloseSheet,
} from '../ui';
import type { BookingCustomer } from './booking-draft';
import { CustomerOptions } from './CustomerOptions';
import { GuestSheet } from './GuestSheet';

interface CustomerPickerProps {
  onSelect: (customer: BookingCustomer) => void;
}

/** Recent customers, search, a new guest, or nobody. The list scrolls by itself, under the search field. */
export function CustomerPicker({ onSelect }: CustomerPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const customersQuery = useCustomerSearchQuery(searchText);
  const isSearching = searchText.trim() !== '';

  return (
    <>
      <Column gap="md" style={styles.content}>
        <OfflineBanner />
        <SearchField label={t('booking.customer.search')} value={searchText} onChangeText={setSearchText} />
        <Row wraps>
          <Chip
            icon="person-add-outline"
            label={t('booking.guest.title')}
            onPress={() => openSheet(<GuestSheet searchText={searchText.trim()} onSelect={onSelect} />)}
          />
          <Chip icon="walk-outline" label={t('booking.customer.none')} onPress={() => onSelect({ kind: 'none' })} />
        </Row>
      </Column>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <Section title={t(isSearching ? 'booking.customer.matches' : 'booking.customer.recent')}>
          <QueryContent query={customersQuery}>
            {(customers) =>
              customers.length === 0 ? (
                <Text color="textSecondary">
                  {t(isSearching ? 'booking.customer.noMatches' : 'booking.customer.empty')}
                </Text>
              ) : (
                <CustomerOptions customers={customers} onSelect={onSelect} />
              )
            }
          </QueryContent>
        </Section>
      </ScrollView>
    </>
  );
}

export function CustomerPickerSheet({ onSelect }: CustomerPickerProps): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  return (
    <Sheet title={t('booking.customer.title')} isTall isScrollable={false}>
      <CustomerPicker
        onSelect={(customer) => {
          close();
          onSelect(customer);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs } });
