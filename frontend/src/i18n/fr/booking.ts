import type { booking as source } from '../en/booking';
import type { Translation } from '../translation';

export const booking: Translation<typeof source> = {
  statusToast: {
    confirmed: 'Rendez-vous confirmé : {{name}}',
    completed: 'Terminé : {{name}}',
    no_show: 'Absence notée : {{name}}',
    cancelled: 'Rendez-vous annulé : {{name}}',
  },
  bulkStatusToast: {
    confirmed_one: '{{count}} rendez-vous confirmé',
    confirmed_other: '{{count}} rendez-vous confirmés',
    completed_one: '{{count}} rendez-vous terminé',
    completed_other: '{{count}} rendez-vous terminés',
    no_show_one: '{{count}} absence notée',
    no_show_other: '{{count}} absences notées',
    cancelled_one: '{{count}} rendez-vous annulé',
    cancelled_other: '{{count}} rendez-vous annulés',
  },
  addPayment: 'Encaisser',
  override: {
    title: 'Garder cet horaire quand même ?',
    confirm: 'Garder cet horaire',
    cancel: 'Choisir un autre horaire',
  },
  violations: {
    outside_hours: 'C’est en dehors des heures de travail.',
    absence: 'Cette personne est absente ce jour-là.',
    time_block: 'Ce créneau est bloqué.',
    min_notice: 'L’heure est passée ou le préavis est trop court.',
    max_per_day: 'Le maximum de rendez-vous par jour est atteint.',
    slot_taken: 'Cet horaire chevauche un autre rendez-vous.',
    worker_inactive: 'Cette personne n’est plus active.',
    service_not_assigned: 'Cette personne ne propose pas toutes ces prestations.',
    past_midnight: 'Le rendez-vous finirait après minuit.',
  },
  refusals: {
    slot_taken: 'Ce créneau vient d’être pris',
    rule_broken: 'Ce créneau n’est plus disponible.',
    worker_inactive: 'Cette personne n’est plus active.',
    service_not_assigned: 'Cette personne ne propose pas toutes ces prestations.',
    past_midnight: 'Un rendez-vous doit finir avant minuit.',
    service_unavailable: 'Une de ces prestations n’est plus disponible.',
    status_final: 'Ce rendez-vous est déjà clôturé.',
    invalid_transition: 'Confirmez d’abord ce rendez-vous.',
    not_started: 'Ce rendez-vous n’a pas encore commencé.',
    undo_unavailable: 'Il est trop tard pour revenir en arrière.',
  },
};
