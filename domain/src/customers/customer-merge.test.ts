import { createCustomer, type Customer } from './customer';
import { chooseKeptCustomer, mergeCustomerRecords } from './customer-merge';

function createRecord(fields: Partial<Customer>): Customer {
  return {
    ...createCustomer({ id: 'kept', name: 'Jonas Weber', phone: null, email: null, notes: '', is_guest: false }, 0),
    ...fields,
  };
}

test('mergeCustomerRecords takes a missing phone from the removed record and makes it searchable', () => {
  const merged = mergeCustomerRecords(createRecord({}), createRecord({ phone: '+4915100000142' }), 1);

  expect(merged).toMatchObject({ phone: '+4915100000142', notes: '', search_tokens: expect.arrayContaining(['0142']) });
});

test('mergeCustomerRecords keeps both notes and a second phone', () => {
  const kept = createRecord({ phone: '+4915100000142', notes: 'No. 2' });
  const removed = createRecord({ phone: '+4915100000143', notes: 'Sensitive skin' });

  expect(mergeCustomerRecords(kept, removed, 1).notes).toBe('No. 2\nSensitive skin\n+4915100000143');
});

test('mergeCustomerRecords keeps a block of either record', () => {
  const merged = mergeCustomerRecords(createRecord({}), createRecord({ online_booking_blocked: true }), 1);

  expect(merged.online_booking_blocked).toBe(true);
});

test('chooseKeptCustomer prefers a customer to a guest', () => {
  expect(chooseKeptCustomer(createRecord({ id: 'guest', is_guest: true }), createRecord({})).id).toBe('kept');
});
