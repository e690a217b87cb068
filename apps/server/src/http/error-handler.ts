import { STATUS_CODES } from 'node:http';

import {
  ERROR_STATUSES,
  formatValidationMessage,
  type ErrorCode,
  type Language,
  type Problem,
} from '@lucarne/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError, isMissingRowError } from '../database/errors';
import { AppError, createNotFoundError, ValidationError } from '../errors';
import { formatErrorMessage } from '../locales/errors';
import { isStorageError, isStorageFullError } from '../infrastructure/file-store';
import { getRequestLanguage } from './language';

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable',
};

export function convertToAppError(error: FastifyError | AppError): AppError {
  if (error instanceof AppError) return error;
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new AppError(ERROR_CODES_BY_STATUS[error.statusCode] ?? 'invalid_input');
  }
  if (isMissingRowError(error)) return createNotFoundError();
  if (isStorageFullError(error)) return new AppError('storage_full');
  const isUnavailable = isConnectionError(error) || isStorageError(error);
  return new AppError(isUnavailable ? 'service_unavailable' : 'internal_error');
}

export function formatFieldErrors(
  error: ValidationError,
  language: Language,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(error.fieldMessages).map(([field, message]) => [
      field,
      formatValidationMessage(message, language),
    ]),
  );
}

export function sendProblem(reply: FastifyReply, error: AppError): FastifyReply {
  const language = getRequestLanguage(reply.request);
  const status = ERROR_STATUSES[error.code];
  const problem: Problem = {
    ...error.extensions,
    title: STATUS_CODES[status] ?? error.code,
    status,
    code: error.code,
    detail: formatErrorMessage(error, language),
    fieldErrors: error instanceof ValidationError ? formatFieldErrors(error, language) : undefined,
  };
  reply.header('cache-control', 'no-store');
  if (error.code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  if (error.code === 'rate_limited') reply.header('retry-after', error.extensions.retryAfterSec);
  return reply.code(status).type('application/problem+json').send(problem);
}

/** A plugin's error can have `headers`, such as the `Content-Range` of a 416. */
export function handleError(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const appError = convertToAppError(error);
  if (ERROR_STATUSES[appError.code] >= 500) request.log.error({ err: error }, 'request failed');
  return sendProblem(reply.headers(error.headers ?? {}), appError);
}
