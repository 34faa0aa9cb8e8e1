import type { Appointment } from '../appointments/appointment';
import { createCustomer } from './customer';
import { createAppointmentsCsv, createCustomersCsv } from './customer-export';

const SHOP = { timezone: 'Europe/Berlin', currency: 'EUR' };

test('createCustomersCsv writes a byte order mark, and no cell that Excel reads as a formula or a number for a phone', () => {
  const details = { name: '=1+1', phone: '+4915100000142', email: null, notes: '@home' };
  const customer = createCustomer({ ...details, id: 'a', is_guest: false }, 0);

  expect(createCustomersCsv([customer], SHOP, (column) => column)).toBe(
    `\ufeffname,phone,email,notes,visits,spend,noShows,lastVisit\r\n"'=1+1","'+4915100000142",,"'@home",0,0.00,0,\r\n`,
  );
});

test("createAppointmentsCsv writes times in the shop's zone", () => {
  const appointment = {
    date: '2027-06-07',
    start: Date.parse('2027-06-07T08:00:00Z'),
    end: Date.parse('2027-06-07T08:45:00Z'),
    customer_name: null,
    customer_phone: null,
    services: [{ name: 'Cut' }, { name: 'Beard' }],
    status: 'completed',
    price_minor: 4150,
    notes: '',
  } as Appointment;

  const text = createAppointmentsCsv([appointment], SHOP, {
    getColumnTitle: String,
    getWorkerName: () => 'Marco',
    getStatusName: String,
  });

  expect(text.split('\r\n')[1]).toBe('2027-06-07,10:00,10:45,,,Marco,"Cut, Beard",completed,41.50,');
});
