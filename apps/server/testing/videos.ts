import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';

import type {
  CreateVideoInput,
  Problem,
  UploadState,
  Video,
  VideoUpload,
} from '@lucarne/contracts';

import { createTestClient, requireSuccess, type TestClient } from './test-client';

interface UploadResponse {
  status: number | undefined;
  body: Partial<UploadState & Problem>;
}

/** Sends `POST /videos` with a new ID and default details. */
export function postVideo<Body = VideoUpload>(
  client: TestClient,
  input: Partial<CreateVideoInput> = {},
) {
  return client.post<Body>('/videos', {
    id: randomUUID(),
    title: 'Highlights',
    sizeBytes: 1000,
    ...input,
  });
}

/** A video that has received no byte. */
export function createTestUpload(
  client: TestClient,
  input?: Partial<CreateVideoInput>,
): Promise<VideoUpload> {
  return requireSuccess(postVideo(client, input));
}

export function getUploadState(upload: VideoUpload): Promise<UploadResponse> {
  const headers = { authorization: `Bearer ${upload.uploadToken}` };
  return createTestClient(upload.uploadUrl, () => headers).get(upload.uploadUrl);
}

/** Sends the headers of a chunk. The caller writes its body, and can stall or abort it. */
export function openChunkRequest(
  upload: VideoUpload,
  range: { start: number; length: number },
  headers: OutgoingHttpHeaders = {},
) {
  const chunkRequest = request(upload.uploadUrl, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${upload.uploadToken}`,
      'content-type': 'application/octet-stream',
      'content-range': `bytes ${range.start}-${range.start + range.length - 1}/${upload.sizeBytes}`,
      'content-length': range.length,
      ...headers,
    },
  });
  chunkRequest.flushHeaders();

  const response = (async (): Promise<UploadResponse> => {
    const [message] = (await once(chunkRequest, 'response')) as [IncomingMessage];
    return { status: message.statusCode, body: (await json(message)) as UploadResponse['body'] };
  })();
  // A caller that aborts the connection expects the error and does not await the response.
  chunkRequest.on('error', () => undefined);
  response.catch(() => undefined);
  return { request: chunkRequest, response };
}

export function sendChunk(
  upload: VideoUpload,
  start: number,
  content: Buffer | string,
  headers?: OutgoingHttpHeaders,
): Promise<UploadResponse> {
  const chunk = openChunkRequest(upload, { start, length: Buffer.byteLength(content) }, headers);
  chunk.request.end(content);
  return chunk.response;
}

/** Uploads all of `file`. The video is `processing` until a worker has run. */
export async function uploadTestVideo(
  client: TestClient,
  file: Buffer,
  input?: Partial<CreateVideoInput>,
): Promise<VideoUpload> {
  const upload = await createTestUpload(client, { sizeBytes: file.length, ...input });
  const { status } = await sendChunk(upload, 0, file);
  if (status !== 200) throw new Error(`Upload of video ${upload.id} failed with status ${status}`);
  return upload;
}

export function getTestVideo(client: TestClient, videoId: string): Promise<Video> {
  return requireSuccess(client.get<Video>(`/videos/${videoId}`));
}
