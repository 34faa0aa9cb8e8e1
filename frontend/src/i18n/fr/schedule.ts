import type { schedule as source } from '../en/schedule';
import type { Translation } from '../translation';

export const schedule: Translation<typeof source> = {
  connection: { connecting: 'Connexion', live: 'En direct', polling: 'Différé', offline: 'Hors ligne' },
  pickDate: '{{month}}, choisir une date',
  backToToday: 'Revenir à aujourd’hui',
  allWorkers: 'Tous',
  newAppointment: 'Nouveau rendez-vous',
  blockTime: 'Bloquer un créneau',
  addAbsence: 'Ajouter une absence',
  editWorker: 'Modifier horaires et prestations',
  workerOptions: 'Options pour {{worker}}, {{summary}}',
  bookedShare: '{{percent}} % pris',
  dayOff: 'Repos',
  away: 'Absence',
  blocked: 'Bloqué',
  messageFailed: 'Message non remis',
  dragHint: 'Maintenez et faites glisser pour le déplacer.',
  emptyDay: 'Rien de prévu. Appuyez longuement sur un créneau pour le réserver.',
  moved: '{{name}} passe à {{time}} avec {{worker}}',
  filter: {
    title: 'Filtrer par statut',
    standard: 'Tous sauf les annulés',
    all: 'Tous avec les annulés',
    clear: 'Retirer le filtre : {{filter}}',
    noMatches: 'Aucun rendez-vous avec ce statut.',
  },
  search: {
    title: 'Trouver un rendez-vous',
    field: 'Nom ou téléphone du client',
    prompt: 'De quel client s’agit-il ?',
    promptHint: 'Saisissez un nom, ou les quatre derniers chiffres d’un numéro.',
    noMatches: 'Aucun rendez-vous pour ce client',
    upcoming: 'Aujourd’hui et à venir',
    past: 'Passés',
  },
  noWorkers: {
    title: 'Ajoutez votre premier coiffeur',
    message: 'Chaque coiffeur a ici sa colonne, avec ses horaires et ses rendez-vous.',
    action: 'Ajouter un coiffeur',
  },
};
