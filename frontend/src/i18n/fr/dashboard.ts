import type { dashboard as source } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof source> = {
  nextAppointment: 'Prochain rendez-vous',
  startsIn: 'dans {{duration}}',
  servicesWithWorker: '{{services}} avec {{worker}}',
  revenue: 'Recette du jour',
  stillToCome: 'à venir',
  counts: {
    booked: 'Réservés',
    confirmed: 'Confirmés',
    pending: 'En attente',
    cancelled: 'Annulés',
    totalLabel: 'Rendez-vous aujourd’hui : {{total}}',
    statusLabel: '{{status}} aujourd’hui : {{total}}',
  },
  book: 'Réserver',
  needsYou: {
    title: 'À traiter',
    request: '{{name}} demande {{time}}',
    confirmLabel: 'Confirmer {{name}}',
    showAll: 'Voir les {{total}}',
    showFewer: 'Voir moins',
    unmarked_one: '{{count}} visite à clôturer',
    unmarked_other: '{{count}} visites à clôturer',
    unmarkedHint: 'Elles comptent dans la recette une fois terminées. Décochez les absents.',
    complete: 'Terminer',
    completeAll: 'Tout terminer',
    completeSelected: 'Terminer la sélection ({{total}})',
    open: 'Ouvrir {{name}}',
    allMarked: 'Toutes les visites sont clôturées',
  },
  upNext: 'À suivre',
  inProgress: 'En cours',
  empty: {
    title: 'Aucun rendez-vous à venir',
    message: 'Les nouvelles réservations apparaissent ici dès qu’elles sont prises.',
  },
  setup: {
    title: 'Préparez votre salon',
    progress: '{{done}} sur {{total}}',
    done: 'Fait',
    services: { title: 'Ajoutez vos prestations', subtitle: 'Partez d’une carte toute prête' },
    workers: { title: 'Ajoutez votre équipe', subtitle: 'Ses horaires et ses prestations' },
    appointment: { title: 'Prenez un premier rendez-vous', subtitle: 'Un nom et un numéro suffisent' },
  },
};
