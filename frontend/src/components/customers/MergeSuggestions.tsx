import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSamePhoneCustomersQuery } from '../../api/customers';
import { useShopNavigation } from '../../navigation/routes';
import { Button, ListCard, openSheet, Section } from '../ui';
import { CustomerRow } from './CustomerRow';
import { MergeSheet, type MergeProps } from './MergeSheet';

/** Families share a phone, so a match on the phone alone is only a suggestion. */
export function MergeSuggestions({ customer, onMerged }: MergeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useShopNavigation();
  const others = useSamePhoneCustomersQuery(customer).data ?? [];
  if (others.length === 0) return null;

  return (
    <Section title={t('customers.merge.suggestionTitle')}>
      <ListCard>
        {others.map((other) => (
          <CustomerRow
            key={other.id}
            customer={other}
            subtitle={t('customers.merge.suggestionHint')}
            onPress={() => navigation.push('CustomerDetail', { customerId: other.id })}
            action={
              <Button
                label={t('customers.merge.suggestionAction')}
                aria-label={t('customers.merge.suggestionLabel', { name: other.name })}
                variant="secondary"
                isCompact
                requiresConnection
                onPress={() => openSheet(<MergeSheet customer={customer} other={other} onMerged={onMerged} />)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
