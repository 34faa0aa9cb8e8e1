import type { notifications as source } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{unread}} à lire',
  unread: 'Non lue',
  showEarlier: 'Voir les précédentes',
  timeWithWorker: '{{time}} avec {{worker}}',
  appointmentCount_one: '{{count}} rendez-vous',
  appointmentCount_many: '{{count}} rendez-vous',
  appointmentCount_other: '{{count}} rendez-vous',
  empty: {
    title: 'Rien de nouveau',
    message:
      'Les réservations et annulations des clients et de vos collègues s’affichent ici, ainsi que les messages non envoyés.',
    action: 'Ouvrir le planning',
  },
  alerts: {
    booked: 'Nouvelle réservation',
    requested: 'Demande de réservation',
    rescheduled: 'Déplacée par le client',
    cancelled: 'Réservation annulée',
  },
  channels: { sms: 'SMS', email: 'E-mail' },
  sent: {
    confirmed: 'Confirmation envoyée',
    rescheduled: 'Modification envoyée',
    cancelled: 'Annulation envoyée',
    reminder: 'Rappel envoyé',
    portal_invite: 'Invitation envoyée',
  },
  failed: {
    confirmed: 'Confirmation non envoyée',
    rescheduled: 'Modification non envoyée',
    cancelled: 'Annulation non envoyée',
    reminder: 'Rappel non envoyé',
    portal_invite: 'Invitation non envoyée',
  },
  errors: {
    not_configured: 'L’envoi automatique n’est pas configuré.',
    rejected: 'Envoi refusé. Vérifiez les coordonnées du client.',
    unreachable: 'Le service d’envoi est injoignable.',
    timeout: 'Le service d’envoi n’a pas répondu à temps.',
    interrupted: 'L’envoi a été interrompu et n’a peut-être pas abouti.',
    rate_limited: 'La limite quotidienne des réservations en ligne est atteinte.',
  },
  resolutions: {
    sent_from_phone: 'Envoyé depuis un téléphone à la place.',
    dismissed: 'L’avertissement a été ignoré.',
  },
  failure: {
    summary: 'Le dernier message à ce client n’a pas été envoyé.',
    outdated: 'Il n’est plus à jour.',
    sendFromPhone: 'Envoyer de ce téléphone',
    dismiss: 'Ignorer l’avertissement',
    askIfSent: 'Avez-vous envoyé le message ?',
    wasSent: 'Oui, il est envoyé',
    wasNotSent: 'Pas encore',
    retried: {
      sent: 'Message envoyé',
      failed: 'Toujours pas envoyé. Vous pouvez l’envoyer de ce téléphone.',
      queued: 'Le message est en attente d’envoi.',
    },
  },
  history: {
    title: 'Historique',
    open: 'voir l’historique',
    byYou: 'Vous',
    byCustomer: 'Client, en ligne',
    newValue: 'Après : {{current}}',
    oldValue: 'Avant : {{previous}}',
    events: {
      created: 'Réservé',
      edited: 'Modifié',
      moved: 'Déplacé',
      undone: 'Modification annulée',
      payment_recorded: 'Paiement enregistré',
      payment_corrected: 'Paiement corrigé',
      payment_voided: 'Paiement annulé',
    },
  },
  push: {
    channelName: 'Réservations et annulations',
    notNow: 'Plus tard',
    askable: {
      title: 'Ne manquez aucune réservation',
      message: 'Recevez une alerte à chaque réservation ou annulation, même quand Chairday est fermé.',
      action: 'Activer les alertes',
    },
    blocked: {
      title: 'Alertes désactivées sur ce téléphone',
      message:
        'Les nouvelles réservations ne s’affichent que sur la cloche. Autorisez les notifications dans les réglages du téléphone.',
      action: 'Ouvrir les réglages',
    },
  },
  refusals: {
    message_outdated: 'Ce message n’est plus à jour et n’a pas été envoyé.',
    no_recipient: 'Ce client n’a pas de numéro de téléphone.',
  },
};
