import { uploadStateSchema, type VideoUpload } from '@lucarne/contracts';
import { z } from 'zod';

import type { RangeResponse } from '@/device/types/uploadFiles';
import type { ApiError } from '@/services/http/apiError';
import type { SendContext } from '@/services/offline/QueuedWrite';
import type { AppThunk } from '@/store/AppThunk';

import { startInactivityTimer } from './uploadTimers';

type UploadAccess = Pick<VideoUpload, 'uploadUrl' | 'uploadToken'>;

/** One attempt of an upload. */
export interface UploadTask extends SendContext {
  upload: { id: string; filePath: string; sizeBytes: number };
  access: UploadAccess;
}

class RangeResponseError extends Error implements ApiError {
  readonly kind = 'response';

  constructor(
    readonly status: number,
    readonly code: string | undefined,
    readonly detail: string | undefined,
  ) {
    super(`PUT of a range returned status ${status} with code ${code}`);
  }
}

interface Range {
  offset: number;
  lengthBytes: number;
  onProgress?: (sentBytes: number) => void;
}

/** The fields that an upload reads from an upload state or a problem. */
const responseBodySchema = z
  .object({ offset: z.int(), code: z.string(), detail: z.string() })
  .partial();

export function fetchOffset({ uploadUrl, uploadToken }: UploadAccess): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { http }) => {
    const headers = { Authorization: `Bearer ${uploadToken}` };
    const response = await http.get<unknown>(uploadUrl, { headers });
    return uploadStateSchema.parse(response.data).offset;
  };
}

async function putRange(
  { device, upload, access, signal }: UploadTask,
  { offset, lengthBytes, onProgress }: Range,
): Promise<RangeResponse> {
  if (signal.aborted) throw new Error(`Upload ${upload.id} was aborted at offset ${offset}`);

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const inactivityTimer = startInactivityTimer(abortRequest);
  signal.addEventListener('abort', abortRequest);
  try {
    return await device.uploadFiles.sendRange({
      path: upload.filePath,
      offset,
      lengthBytes,
      url: access.uploadUrl,
      headers: {
        Authorization: `Bearer ${access.uploadToken}`,
        'Content-Range': `bytes ${offset}-${offset + lengthBytes - 1}/${upload.sizeBytes}`,
      },
      signal: controller.signal,
      onProgress(sentBytes) {
        inactivityTimer.restartTimer();
        onProgress?.(sentBytes);
      },
    });
  } finally {
    inactivityTimer.stopTimer();
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Returns the server's offset after the request, or `locked` while another request is writing. */
export async function sendRange(task: UploadTask, range: Range): Promise<number | 'locked'> {
  const { status, body } = await putRange(task, range);
  // A body that is not JSON comes from a proxy. It throws, and is retried like a network error.
  const { offset, code, detail } = responseBodySchema.parse(JSON.parse(body));
  if (code === 'upload_locked') return 'locked';
  if (offset === undefined) throw new RangeResponseError(status, code, detail);
  return offset;
}
