import type { Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { CustomerRow } from '../customers/CustomerRow';
import { ListCard } from '../ui';
import { toBookingCustomer, type BookingCustomer } from './booking-draft';

interface CustomerOptionsProps {
  customers: Customer[];
  onSelect: (customer: BookingCustomer) => void;
}

export function CustomerOptions({ customers, onSelect }: CustomerOptionsProps): ReactNode {
  return (
    <ListCard>
      {customers.map((customer) => (
        <CustomerRow
          key={customer.id}
          customer={customer}
          trailing={null}
          onPress={() => onSelect(toBookingCustomer(customer))}
        />
      ))}
    </ListCard>
  );
}
