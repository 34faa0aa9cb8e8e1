import type { media as source } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof source> = {
  stories: {
    title: 'Stories',
    add: 'Ajouter des photos ou vidéos',
    hint: 'Affichées dans cet ordre sur votre page de réservation. Maintenez et glissez pour les déplacer.',
    full: 'Vous avez {{limit}} stories, le maximum. Supprimez-en une pour en ajouter.',
    emptyTitle: 'Montrez votre savoir-faire',
    emptyMessage: 'Vos photos et vidéos de 60 secondes au plus s’affichent sur votre page de réservation.',
    position: {
      photo: 'Photo {{position}} sur {{total}}',
      video: 'Vidéo {{position}} sur {{total}}',
    },
    options: 'Options : {{label}}',
    moveFirst: 'Placer en premier',
    moveEarlier: 'Avancer d’une place',
    moveLater: 'Reculer d’une place',
    deleteTitle: 'Supprimer cette story ?',
    deleteMessage: 'Elle disparaît de votre page de réservation, définitivement.',
    previous: 'Story précédente',
    next: 'Story suivante',
    loadFailed: 'Impossible de charger cette story. Vérifiez votre connexion.',
  },
  upload: {
    waiting: 'En attente',
    preparing: 'Préparation',
    uploading: 'Envoi',
    cancel: 'Annuler l’envoi',
    dismiss: 'Ignorer',
  },
  photo: {
    add: 'Ajouter une photo',
    change: 'Changer la photo',
  },
  banner: {
    add: 'Ajouter une bannière',
    change: 'Changer la bannière',
  },
  permission: {
    title: 'Chairday n’a pas accès à vos photos',
    message: 'Autorisez l’accès aux photos et vidéos dans les réglages du téléphone, puis réessayez.',
    openSettings: 'Ouvrir les réglages',
  },
  refusals: {
    storage_not_configured: 'Le stockage des photos et vidéos n’est pas configuré.',
    video_too_long: 'Une vidéo doit durer 60 secondes au plus.',
    video_too_large: 'Une vidéo doit peser 50 Mo au plus après compression.',
    media_unreadable: 'Ce fichier est illisible. Choisissez-en un autre.',
    upload_failed: 'L’envoi a échoué.',
    upload_stalled: 'L’envoi ne progresse plus.',
  },
};
