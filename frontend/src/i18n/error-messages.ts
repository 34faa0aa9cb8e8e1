import { Refusal, type ValidationReason } from '@chairday/domain';
import type * as z from 'zod';
import { i18next } from '.';
import { common } from './en/common';

function isValidationReason(value: unknown): value is ValidationReason {
  return typeof value === 'string' && value in common.validation;
}

/** What to tell the user about a failed read or write. A refusal's details fill its placeholders. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof Refusal)) return i18next.t('common.unexpectedError');
  const template: unknown = i18next.getResource(i18next.language, 'translation', `refusals.${error.reason}`);
  // The details are only known at run time, whereas `t` requires each placeholder at compile time.
  return i18next.services.interpolator.interpolate(String(template), error.details, i18next.language, {});
}

function getTooSmallMessage(origin: string, limit: number): string {
  if (origin === 'array') return i18next.t('common.validation.tooFew', { limit });
  if (origin !== 'string') return i18next.t('common.validation.tooSmall', { limit });
  return limit === 1 ? i18next.t('common.validation.required') : i18next.t('common.validation.tooShort', { limit });
}

function getTooBigMessage(origin: string, limit: number): string {
  if (origin === 'array') return i18next.t('common.validation.tooMany', { limit });
  return i18next.t(origin === 'string' ? 'common.validation.tooLong' : 'common.validation.tooLarge', { limit });
}

/** A zod error map: the message shown under a field. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      return getTooSmallMessage(issue.origin, Number(issue.minimum));
    case 'too_big':
      return getTooBigMessage(issue.origin, Number(issue.maximum));
    case 'invalid_type':
      return i18next.t(issue.expected === 'int' ? 'common.validation.wholeNumber' : 'common.validation.required');
    case 'invalid_format':
      return i18next.t(issue.format === 'email' ? 'common.validation.email' : 'common.validation.invalid_choice');
    default: {
      const reason: unknown = issue.code === 'custom' ? issue.params?.reason : undefined;
      return i18next.t(`common.validation.${isValidationReason(reason) ? reason : 'invalid_choice'}`);
    }
  }
}
