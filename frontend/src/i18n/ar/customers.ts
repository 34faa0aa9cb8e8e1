import type { customers as source } from '../en/customers';
import type { Translation } from '../translation';

export const customers: Translation<typeof source> = {
  refusals: {
    file_too_large: 'حجم الملف أكبر من 10 ميغابايت.',
  },
};
