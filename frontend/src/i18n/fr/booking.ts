import type { booking as source } from '../en/booking';
import type { Translation } from '../translation';

export const booking: Translation<typeof source> = {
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
