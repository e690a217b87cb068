import { MAX_IMAGE_SIZE_BYTES } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { createImageForm, createSolidImage, uploadTestImage } from '../../../testing/images';
import { createTestPlayer } from '../../../testing/players';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const { client } = await createTestPlayer(server);

// HEIC's container with another codec: sharp cannot encode HEVC.
const HEIF_FILE = await createSolidImage().heif({ compression: 'av1' }).toBuffer();

describe('POST /media', () => {
  it('returns a URL that needs no header, before the image is attached', async () => {
    const image = await uploadTestImage(client);

    const response = await server.anonymousClient.get(image.url);

    expect(response.status).toBe(200);
    expect(response.headers.get('content-type')).toBe('image/webp');
  });

  it.each([
    ['a HEIF file', HEIF_FILE],
    ['an SVG file', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a text file', 'not an image'],
    ['an empty file', ''],
  ])('returns 415 for %s that is declared as JPEG', async (_description, content) => {
    const response = await client.post('/media', createImageForm(content));

    expect(response.status).toBe(415);
    expect(response.body.detail).toContain('JPEG, PNG or WebP');
  });

  it('returns 413 for a file over 20 MB', async () => {
    const form = createImageForm(Buffer.alloc(MAX_IMAGE_SIZE_BYTES + 1));

    expect((await client.post('/media', form)).status).toBe(413);
  });

  it.each([
    ['a form with no file', new FormData()],
    ['a JSON body', { file: 'photo.jpg' }],
  ])('returns 400 for %s', async (_description, body) => {
    expect((await client.post('/media', body)).status).toBe(400);
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=missing'])(
    'returns 400 for a malformed body of type %s',
    async (contentType) => {
      const response = await client
        .withHeaders({ 'content-type': contentType })
        .post('/media', 'x');

      expect(response.status).toBe(400);
    },
  );

  it('returns 429 only to the account that has reached the upload limit', async () => {
    const uploader = await createTestPlayer(server);
    await exhaustRateLimit(server, 'imageUpload', uploader.account.id);

    await expect(uploadTestImage(uploader.client)).rejects.toThrow('status 429');
    await expect(uploadTestImage(client)).resolves.toHaveProperty('id');
  });
});
