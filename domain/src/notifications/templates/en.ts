import type { MessageTemplates } from './message-templates';

export const en: MessageTemplates = {
  appointment: {
    confirmed: {
      subject: 'Your appointment is confirmed',
      single: ({ date, time, worker }) => `Your appointment on ${date} at ${time} with ${worker} is confirmed.`,
      series: ({ date, time, worker, count }) =>
        `Your ${count} appointments are confirmed. The first is on ${date} at ${time} with ${worker}.`,
    },
    rescheduled: {
      subject: 'Your appointment has changed',
      single: ({ date, time, worker }) => `Your appointment is now on ${date} at ${time} with ${worker}.`,
      series: ({ date, time, worker, count }) =>
        `${count} of your appointments have changed. The first is now on ${date} at ${time} with ${worker}.`,
    },
    cancelled: {
      subject: 'Your appointment is cancelled',
      single: ({ date, time }) => `Your appointment on ${date} at ${time} is cancelled.`,
      series: ({ date, time, count }) =>
        `${count} of your appointments are cancelled, starting with ${date} at ${time}.`,
    },
    reminder: {
      subject: 'Appointment reminder',
      single: ({ date, time, worker }) => `A reminder of your appointment on ${date} at ${time} with ${worker}.`,
    },
  },
  invitation: { subject: 'Book online', text: 'You can now see your visits and book online.' },
  addLabel: (label, value) => `${label}: ${value}`,
  linkLabel: 'Your private link',
  phoneLabel: 'Call us',
  greeting: (shop) => `Hello, this is ${shop}.`,
  greetingTopic: ({ date, time }) => `We are writing about your appointment on ${date} at ${time}.`,
  alertTitles: {
    booked: 'New booking',
    requested: 'Booking to confirm',
    rescheduled: 'Booking moved',
    cancelled: 'Booking cancelled',
  },
  alertBody: (customer, { date, time, worker }) => `${customer}, ${date} at ${time} with ${worker}`,
  walkIn: 'Walk-in',
};
