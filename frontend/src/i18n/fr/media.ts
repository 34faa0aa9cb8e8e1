import type { media as source } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof source> = {
  refusals: {
    storage_not_configured: 'Le stockage des photos et vidéos n’est pas configuré.',
  },
};
