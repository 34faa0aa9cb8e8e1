import type { sales as source } from '../en/sales';
import type { Translation } from '../translation';

export const sales: Translation<typeof source> = {
  refusals: {
    already_paid: 'Ce rendez-vous a déjà un paiement.',
    sale_voided: 'Ce paiement a été annulé et ne peut plus être modifié.',
    discount_too_large: 'La remise dépasse le prix des prestations.',
    product_unavailable: '{{name}} n’est plus en vente. Retirez-le pour continuer.',
  },
};
