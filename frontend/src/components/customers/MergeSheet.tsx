import { chooseKeptCustomer, type Customer } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerSearchQuery } from '../../api/customer-search';
import { useMergeCustomersMutation } from '../../api/customers';
import {
  Avatar,
  Button,
  CheckRow,
  closeAllSheets,
  ListCard,
  openSheet,
  QueryContent,
  SearchField,
  Section,
  Sheet,
  showToast,
  Text,
} from '../ui';
import { NoCustomerMatch } from './CustomerList';
import { CustomerRow } from './CustomerRow';
import { useCustomerText } from './use-customer-text';

export interface MergeProps {
  customer: Customer;
  onMerged: (keptId: string) => void;
}

export function MergeSheet({ customer, other, onMerged }: MergeProps & { other: Customer }): ReactNode {
  const { t } = useTranslation();
  const { describeCustomer } = useCustomerText();
  const mergeCustomers = useMergeCustomersMutation();
  const [kept, setKept] = useState(chooseKeptCustomer(customer, other));

  function mergeRecords(): void {
    const removed = kept.id === customer.id ? other : customer;
    const onSuccess = (): void => {
      closeAllSheets();
      showToast({ message: t('customers.merge.done', { name: kept.name }) });
      onMerged(kept.id);
    };
    mergeCustomers.mutate({ kept_id: kept.id, removed_id: removed.id }, { onSuccess });
  }

  return (
    <Sheet
      title={t('customers.merge.title')}
      footer={
        <Button
          label={t('customers.merge.confirm', { name: kept.name })}
          requiresConnection
          isLoading={mergeCustomers.isPending}
          onPress={mergeRecords}
        />
      }
    >
      <Text color="textSecondary">{t('customers.merge.explanation')}</Text>
      <Section title={t('customers.merge.keep')}>
        <ListCard role="radiogroup" aria-label={t('customers.merge.keep')}>
          {[customer, other].map((option) => (
            <CheckRow
              key={option.id}
              role="radio"
              leading={<Avatar name={option.name} />}
              title={option.name}
              subtitle={describeCustomer(option)}
              value={option.id === kept.id}
              isDisabled={mergeCustomers.isPending}
              onChange={() => setKept(option)}
            />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}

export function MergePickerSheet({ customer, onMerged }: MergeProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useCustomerSearchQuery(searchText);

  function renderMatches(matches: Customer[]): ReactNode {
    const others = matches.filter((match) => match.id !== customer.id);
    if (others.length === 0) return <NoCustomerMatch />;
    return (
      <ListCard>
        {others.map((other) => (
          <CustomerRow
            key={other.id}
            customer={other}
            onPress={() => openSheet(<MergeSheet customer={customer} other={other} onMerged={onMerged} />)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Sheet
      title={t('customers.merge.pickTitle', { name: customer.name })}
      isTall
      toolbar={<SearchField label={t('customers.searchLabel')} value={searchText} onChangeText={setSearchText} />}
    >
      <QueryContent query={query}>{renderMatches}</QueryContent>
    </Sheet>
  );
}
