import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { AppError, ValidationError } from '../errors';
import { formatErrorMessage } from '../locales/errors';
import { formatFieldErrors } from './error-handler';
import { getPageLanguage } from './pages';

/** The values and errors of a hosted form. It never includes a password. */
export interface FormState {
  email: string;
  newEmail?: string;
  fieldErrors: Record<string, string>;
  formError?: string;
}

const typedEmailSchema = z.string().max(1000);
const submittedEmailSchema = z
  .object({ email: typedEmailSchema, newEmail: typedEmailSchema.optional() })
  .catch({ email: '' });

export function createFormState(reply: FastifyReply, formError?: string): FormState {
  return { ...submittedEmailSchema.parse(reply.request.body), fieldErrors: {}, formError };
}

/** Sets the status of `reply` for invalid input or a rate limit, and rethrows any other `error`. */
export function convertToFormState(reply: FastifyReply, error: unknown): FormState {
  const language = getPageLanguage(reply.request);
  if (error instanceof ValidationError) {
    return { ...createFormState(reply.code(400)), fieldErrors: formatFieldErrors(error, language) };
  }
  if (error instanceof AppError && error.code === 'rate_limited') {
    reply.code(429).header('retry-after', error.extensions.retryAfterSec);
    return createFormState(reply, formatErrorMessage(error, language));
  }
  throw error;
}
