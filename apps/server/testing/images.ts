import type { UploadedImage } from '@lucarne/contracts';
import sharp, { type Sharp } from 'sharp';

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
