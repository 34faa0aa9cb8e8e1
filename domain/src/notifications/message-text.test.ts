import { createWhatsAppGreeting, renderCustomerMessage, renderMemberAlert, type MessageContent } from './message-text';

const SHOP = {
  name: 'Northside',
  language: 'en',
  country: 'US',
  timezone: 'Europe/Berlin',
  phone: '+493023125000',
  address: 'Lychener Straße 12',
} as const;
const start = Date.parse('2027-06-07T10:00+02:00');
const CONFIRMATION: MessageContent = {
  kind: 'confirmed',
  start,
  appointment_count: 1,
  workerName: 'Marco',
  link: 'https://example.com/b/1',
};

test.each([
  ['en', 'US', 'Northside: Your appointment on Mon, Jun 7 at 10:00 AM with Marco is confirmed.'],
  ['fr', 'FR', 'Northside : Votre rendez-vous du lun. 7 juin à 10:00 avec Marco est confirmé.'],
  ['ar', 'MA', 'Northside: تم تأكيد موعدك يوم الاثنين، 7 يونيو الساعة 10:00 مع Marco.'],
] as const)('renderCustomerMessage writes an SMS in %s-%s', (language, country, expected) => {
  const { sms } = renderCustomerMessage({ ...SHOP, language, country }, CONFIRMATION);

  expect(sms.split('\n')[0]).toBe(expected);
});

test('renderCustomerMessage signs an e-mail with the address and phone of the shop', () => {
  expect(renderCustomerMessage(SHOP, CONFIRMATION).email).toEqual({
    subject: 'Northside: Your appointment is confirmed',
    text: [
      'Your appointment on Mon, Jun 7 at 10:00 AM with Marco is confirmed.',
      'Your private link: https://example.com/b/1',
      'Northside\nLychener Straße 12\nCall us: +493023125000',
    ].join('\n\n'),
  });
});

test('renderCustomerMessage ends an SMS without a link with the phone of the shop', () => {
  const { sms } = renderCustomerMessage(SHOP, { ...CONFIRMATION, kind: 'cancelled', appointment_count: 3, link: null });

  expect(sms).toBe(
    'Northside: 3 of your appointments are cancelled, starting with Mon, Jun 7 at 10:00 AM.\nCall us: +493023125000',
  );
});

test('renderMemberAlert names a walk-in without a customer', () => {
  expect(
    renderMemberAlert(SHOP, { kind: 'booked', start, customer_name: null, appointment_count: 1 }, 'Marco'),
  ).toEqual({
    title: 'New booking · Northside',
    body: 'Walk-in, Mon, Jun 7 at 10:00 AM with Marco',
  });
});

test.each([
  [null, 'Hello, this is Northside.'],
  [{ start }, 'Hello, this is Northside. We are writing about your appointment on Mon, Jun 7 at 10:00 AM.'],
])('createWhatsAppGreeting handles the appointment %j', (appointment, expected) => {
  expect(createWhatsAppGreeting(SHOP, appointment)).toBe(expected);
});
