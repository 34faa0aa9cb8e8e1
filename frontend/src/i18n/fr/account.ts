import type { account as source } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
  title: 'Compte',
  roles: { owner: 'Propriétaire', manager: 'Gérant' },
  roleAt: '{{role}} · {{name}}',
  preferences: 'Préférences',
  shops: 'Salons',
  language: 'Langue',
  languageRestart: 'L’application redémarre pour passer à l’arabe ou le quitter.',
  followPhone: 'Comme le téléphone',
  theme: { title: 'Thème', light: 'Clair', dark: 'Sombre' },
  switchShop: 'Changer ou ajouter un salon',
  switchShopHint: 'Vos salons et invitations',
  cannotBeUndone: 'Vous ne pourrez pas revenir en arrière. Continuer ?',
  password: {
    title: 'Définir un mot de passe',
    hint: 'Connectez-vous sans attendre de code',
    explanation: 'Il remplace tout mot de passe précédent. Les codes par e-mail restent possibles.',
    label: 'Nouveau mot de passe',
    save: 'Enregistrer le mot de passe',
    confirmTitle: 'Confirmez que c’est vous',
    saved: 'Mot de passe enregistré',
  },
  leave: {
    action: 'Quitter ce salon',
    title: 'Quitter {{name}} ?',
    message: 'Vous perdez l’accès aussitôt. Le propriétaire peut vous réinviter.',
    confirm: 'Quitter le salon',
  },
  deleteShop: {
    action: 'Supprimer ce salon',
    hint: 'Pour le quitter, cédez-le dans Membres',
    title: 'Supprimer {{name}} ?',
    message:
      'Ses rendez-vous, clients, ventes et stories sont effacés définitivement. Les gérants perdent l’accès, le lien de réservation cesse de fonctionner et les clients ne sont pas prévenus.',
    typeName: 'Saisissez « {{name}} » pour confirmer',
    confirm: 'Supprimer définitivement',
  },
  signOut: {
    action: 'Se déconnecter',
    pending: 'Déconnexion…',
    title: 'Se déconnecter ?',
    message: 'Les alertes s’arrêtent et le planning hors ligne est effacé de ce téléphone.',
  },
  deleteAccount: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message: 'Vous quittez tous vos salons et votre accès est effacé définitivement. Les salons gardent leurs données.',
    ownsShops: 'Vous êtes propriétaire de {{names}}. Cédez ou supprimez d’abord chacun de vos salons.',
    done: 'Votre compte est supprimé',
    hold: 'Maintenir pour supprimer',
  },
};
