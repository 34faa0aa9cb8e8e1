import type { customers as source } from '../en/customers';
import type { Translation } from '../translation';

export const customers: Translation<typeof source> = {
  refusals: {
    file_too_large: 'Ce fichier dépasse 10 Mo.',
  },
};
