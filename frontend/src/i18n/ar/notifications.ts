import type { notifications as source } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof source> = {
  refusals: {
    message_outdated: 'هذه الرسالة قديمة ولم تُرسل.',
  },
};
