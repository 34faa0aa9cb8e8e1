import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { Avatar, ListCard, ListRow, openSheet, TextButton } from '../ui';
import { getCustomerSummary, type BookingCustomer } from './booking-draft';
import { CustomerPickerSheet } from './CustomerPicker';
import { useBookingText } from './use-booking-text';

interface CustomerCardProps {
  customer: BookingCustomer;
  isPrefilled: boolean;
  onChange: (customer: BookingCustomer) => void;
}

export function CustomerCard({ customer, isPrefilled, onChange }: CustomerCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const { formatLastVisit } = useBookingText();
  const openPicker = (): void => openSheet(<CustomerPickerSheet onSelect={onChange} />);

  if (customer.kind === 'none') {
    return (
      <ListCard>
        <ListRow
          icon="person-add-outline"
          title={t('booking.customer.add')}
          subtitle={t('booking.customer.optional')}
          onPress={openPicker}
        />
      </ListCard>
    );
  }

  const summary = getCustomerSummary(customer);
  const subtitle = joinDetails(
    summary ? formatLastVisit(summary) : customer.phone !== null && formatPhone(customer.phone),
    customer.kind === 'guest' && t('booking.guest.title'),
    isPrefilled && t('booking.customer.prefilled'),
  );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={subtitle}
        action={
          <TextButton
            label={t('common.actions.change')}
            aria-label={t('booking.customer.change')}
            onPress={openPicker}
          />
        }
      />
    </ListCard>
  );
}
