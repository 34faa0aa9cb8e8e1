import type { dashboard as source } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof source> = {};
