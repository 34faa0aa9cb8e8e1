import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  refusals: {
    code_invalid: 'Ce code est incorrect ou a expiré.',
    code_locked: 'Trop de codes incorrects. Réessayez dans 15 minutes.',
  },
};
