import { request, type ClientRequest } from 'node:http';

import type { UploadedImage } from '@lucarne/contracts';
import sharp, { type Sharp } from 'sharp';

import { createAccessToken } from '../src/access/access-tokens';
import type { AppContext } from '../src/context';
import { requireSuccess, type TestClient } from './test-client';

export function createSolidImage(width = 64, height = 64, background = '#c81e28'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createImageForm(content: Uint8Array | string): FormData {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadTestImage(
  client: TestClient,
  content?: Uint8Array,
): Promise<UploadedImage> {
  const form = createImageForm(content ?? (await createSolidImage().jpeg().toBuffer()));
  return requireSuccess(client.post<UploadedImage>('/media', form));
}

/** Starts `POST /media`. The caller writes the file's content, and never completes it. */
export function openImageRequest(context: AppContext, sessionId: string): ClientRequest {
  const imageRequest = request(`${context.config.publicUrl}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${createAccessToken(context, sessionId)}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  imageRequest.write(
    '--boundary\r\ncontent-disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n',
  );
  // The request can only end with its connection.
  return imageRequest.on('error', () => undefined);
}
