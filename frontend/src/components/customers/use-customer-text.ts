import type { Customer } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';

const DAYS_PER_WEEK = 7;

interface CustomerText {
  /** The phone, or else the e-mail address. */
  describeContact: (customer: Pick<Customer, 'phone' | 'email'>) => string;
  /** The contact and the visit count, which tell two customers of one name apart. */
  describeCustomer: (customer: Customer) => string;
  /** "Every 3 weeks", or null for a customer without a usual interval. */
  describeInterval: (customer: Customer) => string | null;
}

export function useCustomerText(): CustomerText {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const describeContact: CustomerText['describeContact'] = ({ phone, email }) =>
    phone === null ? (email ?? t('customers.noPhone')) : formatPhone(phone);

  return {
    describeContact,
    describeCustomer(customer) {
      const count = customer.summary.visit_count;
      return joinDetails(describeContact(customer), count > 0 ? t('customers.visitCount', { count }) : null);
    },
    describeInterval({ summary: { usual_interval_days: dayCount } }) {
      if (dayCount === null) return null;
      const isInWeeks = dayCount >= 2 * DAYS_PER_WEEK || dayCount === DAYS_PER_WEEK;
      return isInWeeks
        ? t('customers.everyWeeks', { count: Math.round(dayCount / DAYS_PER_WEEK) })
        : t('customers.everyDays', { count: dayCount });
    },
  };
}
