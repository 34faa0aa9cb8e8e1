import type { notifications as source } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  refusals: {
    message_outdated: 'Ce message n’est plus à jour et n’a pas été envoyé.',
  },
};
