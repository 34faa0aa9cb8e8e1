import type { Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { Avatar, ListRow } from '../ui';
import { joinParts, useAppointmentText } from './use-appointment-text';

export function CustomerOptionRow({ customer, onPress }: { customer: Customer; onPress: () => void }): ReactNode {
  const { formatPhone } = useFormatter();
  const { formatLastVisit } = useAppointmentText();
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinParts(customer.phone !== null && formatPhone(customer.phone), formatLastVisit(customer.summary))}
      trailing={null}
      onPress={onPress}
    />
  );
}
