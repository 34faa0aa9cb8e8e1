import type { portal as source } from '../en/portal';
import type { Translation } from '../translation';

export const portal: Translation<typeof source> = {};
