import type { IncomingHttpHeaders } from 'node:http';

import { AppError } from '../../errors';

// 15 digits keep each number a safe integer.
const CONTENT_RANGE_PATTERN = /^bytes (\d{1,15})-(\d{1,15})\/(\d{1,15})$/i;

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
  totalBytes: number;
}

/** Throws `upload_range_invalid` unless `Content-Range` is valid and matches `Content-Length`. */
export function parseContentRange(headers: IncomingHttpHeaders): ByteRange {
  const match = CONTENT_RANGE_PATTERN.exec(headers['content-range'] ?? '');
  if (match === null) throw new AppError('upload_range_invalid');

  const start = Number(match[1]);
  const end = Number(match[2]) + 1;
  const totalBytes = Number(match[3]);
  if (start >= end || end > totalBytes || Number(headers['content-length']) !== end - start) {
    throw new AppError('upload_range_invalid');
  }
  return { start, end, totalBytes };
}
