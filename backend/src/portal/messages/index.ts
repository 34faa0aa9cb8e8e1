import type { Language } from '@chairday/domain';
import { ar } from './ar';
import { en } from './en';
import { fr } from './fr';

export type Messages = typeof en;

export const MESSAGES: Record<Language, Messages> = { en, fr, ar };
