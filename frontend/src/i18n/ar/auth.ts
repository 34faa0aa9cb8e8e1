import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  refusals: {
    code_invalid: 'الرمز خاطئ أو منتهي الصلاحية.',
    code_locked: 'رموز خاطئة كثيرة. حاول بعد 15 دقيقة.',
  },
};
