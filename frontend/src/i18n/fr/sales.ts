import type { sales as source } from '../en/sales';
import type { Translation } from '../translation';

export const sales: Translation<typeof source> = {
  refusals: {
    already_paid: 'Ce rendez-vous a déjà un paiement.',
  },
};
