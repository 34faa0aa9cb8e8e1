import type { portal as source } from '../en/portal';
import type { Translation } from '../translation';

export const portal: Translation<typeof source> = {
  access: {
    title: 'Lien de réservation personnel',
    disabledHint: 'Envoie par SMS un lien vers ses rendez-vous',
    enabledHint: 'Ce client peut voir ses rendez-vous et réserver',
    needsPhone: 'Ajoutez d’abord un numéro de téléphone',
    invited: 'Le lien part par SMS',
    revoked: 'Son lien ne fonctionne plus',
  },
  link: {
    title: 'Votre page de réservation',
    hint: 'Vos clients scannent ce code pour réserver. Affichez-le à la caisse ou sur la porte.',
    showCode: 'Afficher le code QR',
    code: 'Code QR de votre page de réservation',
    share: 'Partager le lien de réservation',
    shareText: 'Réservez chez {{shopName}} : {{url}}',
    copy: 'Copier le lien',
    copied: 'Lien copié',
    preview: 'Aperçu',
    bookingOff: 'La réservation en ligne est désactivée : la page présente seulement votre salon.',
  },
};
