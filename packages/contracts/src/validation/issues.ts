import type { z } from 'zod';

import type { Language } from '../schemas/enums';
import { formatValidationMessage, type ValidationMessage } from './messages';

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Options for `refine` that select a localized message and, optionally, the field it concerns. */
export function withMessage(message: ValidationMessage, field?: string) {
  return { params: message, path: field === undefined ? [] : [field] };
}

function getLowerBoundMessage(origin: string, min: number): ValidationMessage {
  if (origin === 'string') return { key: min === 1 ? 'required' : 'minLength', min };
  return { key: origin === 'array' ? 'minItems' : 'minimum', min };
}

function getUpperBoundMessage(origin: string, max: number): ValidationMessage {
  if (origin === 'string') return { key: 'maxLength', max };
  return { key: origin === 'array' ? 'maxItems' : 'maximum', max };
}

/** A finalized issue has `input` only when it was parsed with `reportInput: true`. */
export function getIssueMessage(issue: Issue): ValidationMessage {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { key: 'required' };
  }
  switch (issue.code) {
    case 'custom':
      return { key: 'invalid', ...issue.params };
    case 'too_small':
      return getLowerBoundMessage(issue.origin, Number(issue.minimum));
    case 'too_big':
      return getUpperBoundMessage(issue.origin, Number(issue.maximum));
    case 'invalid_format':
      if (issue.format === 'date') return { key: 'date' };
      if (issue.format === 'time') return { key: 'time' };
      return { key: issue.format === 'email' ? 'email' : 'invalid' };
    default:
      return { key: 'invalid' };
  }
}

/** The `error` option of `schema.parse` and of `zodResolver`. */
export function createErrorMap(language: Language): z.core.$ZodErrorMap {
  return (issue) => formatValidationMessage(getIssueMessage(issue), language);
}
