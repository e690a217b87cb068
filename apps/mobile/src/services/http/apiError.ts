import { type ErrorCode, problemSchema } from '@lucarne/contracts';
import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

/** The `error` of every query and mutation. It is a plain object because Redux stores it. */
export interface ApiError {
  kind: 'offline' | 'timeout' | 'network' | 'cancelled' | 'response';
  /** Set when `kind` is `response`. */
  status?: number;
  /** This field and the next two are set when the response body is a problem. */
  code?: string;
  detail?: string;
  fieldErrors?: Record<string, string>;
  /** The wait that a rate limit imposes. */
  retryAfterSec?: number;
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return { kind: 'network' };
  if (error.response === undefined) {
    return { kind: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' };
  }
  const problem = problemSchema.safeParse(error.response.data).data;
  const { code, detail, fieldErrors } = problem ?? {};
  const retryAfterSec = z.number().safeParse(problem?.retryAfterSec).data;
  return {
    kind: 'response',
    status: error.response.status,
    code,
    detail,
    fieldErrors,
    retryAfterSec,
  };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return isApiError(error) && error.code === code;
}

/** A `catch` handler for a request that has nothing left to do once its object is deleted. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

/**
 * The object is missing or no longer visible, so its cached copy must not be shown. A response with
 * no problem code comes from a proxy, and says nothing about the object.
 */
export function isUnavailableError(error: unknown): boolean {
  return (
    isApiError(error) && error.code !== undefined && (error.status === 403 || error.status === 404)
  );
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 423, 429];

/** The same request can succeed later, so queued work stays queued. */
export function isTransientError(error: unknown): boolean {
  if (!isApiError(error) || error.status === undefined) return true;
  return error.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(error.status);
}
