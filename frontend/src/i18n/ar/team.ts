import type { team as source } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof source> = {
  refusals: {
    worker_has_appointments: 'انقل مواعيده القادمة أو ألغها أولًا.',
  },
};
