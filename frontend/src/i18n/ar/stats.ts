import type { stats as source } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof source> = {};
