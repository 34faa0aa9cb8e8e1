import type { team as source } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof source> = {
  title: 'Équipe',
  addWorker: 'Ajouter un coiffeur',
  empty: {
    title: 'Ajoutez votre premier coiffeur',
    message: 'Toute personne qui reçoit des clients, vous compris.',
  },
  active: 'Actif',
  inactive: 'Inactif',
  away: 'Absent',
  deactivated: 'Désactivés',
  status: {
    booked_one: '{{count}}\u00a0rendez-vous',
    booked_other: '{{count}}\u00a0rendez-vous',
    offToday: 'En repos aujourd’hui',
    away: 'Absence : {{dates}}',
    noServices: 'Aucune prestation attribuée',
  },
  form: {
    newTitle: 'Nouveau coiffeur',
    editTitle: 'Modifier le coiffeur',
    name: 'Nom',
    phone: 'Téléphone (facultatif)',
    hours: 'Horaires de la semaine',
    services: 'Prestations',
    noServices: 'Le catalogue n’a pas encore de prestation. Chaque ajout pourra lui être attribué.',
    limits: 'Limites de réservation',
    maxPerDay: 'Rendez-vous par jour au plus',
    maxPerDayHint: 'Laissez vide pour ne pas limiter',
    minNotice: 'Délai minimum',
    minNoticeHint: 'Temps minimum entre la réservation et le rendez-vous',
    minutes: 'min',
    commission: 'Commission',
    serviceCommission: 'Prestations',
    productCommission: 'Produits',
    saved: 'Fiche de {{name}} enregistrée',
  },
  absences: {
    title: 'Absences',
    add: 'Ajouter une absence',
    hint: 'Repos, congés ou maladie',
  },
  activation: {
    deactivate: 'Désactiver {{name}}',
    reactivate: 'Réactiver {{name}}',
    hint: 'Un coiffeur inactif ne peut plus être réservé. Son historique et ses statistiques restent.',
    deactivated: '{{name}} ne peut plus recevoir de réservations',
    reactivated: '{{name}} peut de nouveau recevoir des réservations',
  },
  refusals: {
    worker_has_appointments: 'Déplacez ou annulez d’abord ses rendez-vous à venir.',
  },
};
