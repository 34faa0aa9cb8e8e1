import { createWhatsAppGreeting, toDate, type Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';
import { openWhatsApp } from '../../services/contact-links';
import { Avatar, Badge, IconButton, ListRow, type ListRowProps } from '../ui';
import { useCustomerText } from './use-customer-text';

interface CustomerRowProps extends Partial<ListRowProps> {
  customer: Customer;
}

export function CustomerRow({ customer, ...props }: CustomerRowProps): ReactNode {
  const { t } = useTranslation();
  const { describeCustomer } = useCustomerText();
  const isBadgeShown = customer.online_booking_blocked && props.action === undefined;
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={describeCustomer(customer)}
      trailing={isBadgeShown ? <Badge tone="danger" label={t('customers.blocked')} /> : undefined}
      {...props}
    />
  );
}

/** Shows when the customer last came, and offers to write to them. */
export function DueCustomerRow({ customer, onPress }: Pick<CustomerRowProps, 'customer' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const { formatDate } = useFormatter();
  const { describeInterval } = useCustomerText();
  const { name, phone, summary } = customer;
  const day = summary.last_visit_at === null ? '' : formatDate(toDate(summary.last_visit_at, shop.timezone), 'short');
  const messageButton = phone !== null && (
    <IconButton
      icon="logo-whatsapp"
      variant="accent"
      label={t('customers.list.messageCustomer', { name })}
      onPress={() => openWhatsApp(phone, createWhatsAppGreeting(shop, null))}
    />
  );
  return (
    <CustomerRow
      customer={customer}
      subtitle={joinDetails(t('customers.list.lastVisit', { day }), describeInterval(customer))}
      action={messageButton}
      onPress={onPress}
    />
  );
}
