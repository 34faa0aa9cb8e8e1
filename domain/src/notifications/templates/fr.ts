import type { MessageTemplates } from './message-templates';

export const fr: MessageTemplates = {
  appointment: {
    confirmed: {
      subject: 'Votre rendez-vous est confirmé',
      single: ({ date, time, worker }) => `Votre rendez-vous du ${date} à ${time} avec ${worker} est confirmé.`,
      series: ({ date, time, worker, count }) =>
        `Vos ${count} rendez-vous sont confirmés. Le premier a lieu le ${date} à ${time} avec ${worker}.`,
    },
    rescheduled: {
      subject: 'Votre rendez-vous est modifié',
      single: ({ date, time, worker }) => `Votre rendez-vous a désormais lieu le ${date} à ${time} avec ${worker}.`,
      series: ({ date, time, worker, count }) =>
        `${count} de vos rendez-vous sont modifiés. Le premier a désormais lieu le ${date} à ${time} avec ${worker}.`,
    },
    cancelled: {
      subject: 'Votre rendez-vous est annulé',
      single: ({ date, time }) => `Votre rendez-vous du ${date} à ${time} est annulé.`,
      series: ({ date, time, count }) => `${count} de vos rendez-vous sont annulés, à partir du ${date} à ${time}.`,
    },
    reminder: {
      subject: 'Rappel de rendez-vous',
      single: ({ date, time, worker }) => `Nous vous rappelons votre rendez-vous du ${date} à ${time} avec ${worker}.`,
    },
  },
  invitation: { subject: 'Réservez en ligne', text: 'Vous pouvez désormais voir vos visites et réserver en ligne.' },
  addLabel: (label, value) => `${label} : ${value}`,
  linkLabel: 'Votre lien privé',
  phoneLabel: 'Appelez-nous',
  greeting: (shop) => `Bonjour, ici ${shop}.`,
  greetingTopic: ({ date, time }) => `Nous vous écrivons au sujet de votre rendez-vous du ${date} à ${time}.`,
  alertTitles: {
    booked: 'Nouvelle réservation',
    requested: 'Réservation à confirmer',
    rescheduled: 'Réservation déplacée',
    cancelled: 'Réservation annulée',
  },
  alertBody: (customer, { date, time, worker }) => `${customer}, ${date} à ${time} avec ${worker}`,
  walkIn: 'Sans rendez-vous',
};
