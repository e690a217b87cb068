import { type ApiError, hasErrorCode, isTransientError } from '@/services/http/apiError';

import type { UploadFailureCode } from './uploadQueueSlice';

export class RangeResponseError extends Error implements ApiError {
  readonly kind = 'response';

  constructor(
    readonly status: number,
    readonly code: string | undefined,
  ) {
    super(`PUT of a range returned status ${status} with code ${code}`);
  }
}

export class MissingFileError extends Error {
  constructor(filePath: string) {
    super(`filePath ${filePath} does not exist`);
  }
}

export function isRetryableError(error: unknown): boolean {
  return !(error instanceof MissingFileError) && isTransientError(error);
}

/** `error` is the one that ended the last attempt. */
export function getFailureCode(error: unknown): UploadFailureCode {
  if (error instanceof MissingFileError) return 'file_missing';
  if (hasErrorCode(error, 'video_limit_reached')) return 'video_limit_reached';
  return isTransientError(error) ? 'retries_exhausted' : 'upload_refused';
}
