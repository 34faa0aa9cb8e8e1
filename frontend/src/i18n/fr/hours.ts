import type { hours as source } from '../en/hours';
import type { Translation } from '../translation';

export const hours: Translation<typeof source> = {};
