import type { team as source } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof source> = {
  refusals: {
    worker_has_appointments: 'Déplacez ou annulez d’abord ses rendez-vous à venir.',
  },
};
