import type { catalog as source } from '../en/catalog';
import type { Translation } from '../translation';

export const catalog: Translation<typeof source> = {
  refusals: {
    category_not_empty: 'Déplacez ou retirez d’abord son contenu.',
  },
};
