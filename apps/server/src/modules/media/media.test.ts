import { crc32 } from 'node:zlib';

import { MAX_IMAGE_SIZE_BYTES } from '@lucarne/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  createImageForm,
  createSolidImage,
  openImageRequest,
  uploadTestImage,
} from '../../../testing/images';
import { readMediaFiles } from '../../../testing/installations';
import { createTestPlayer } from '../../../testing/players';
import { downloadFile } from '../../../testing/processed-videos';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const { client, sessionId } = await createTestPlayer(server);

// HEIC's container with another codec: sharp cannot encode HEVC.
const HEIF_FILE = await createSolidImage().heif({ compression: 'av1' }).toBuffer();

/** The header claims the given size, but the data is that of a tiny image and cannot be decoded. */
async function createPngHeader(sidePx: number, bitDepth: number): Promise<Buffer> {
  const png = await createSolidImage().png().toBuffer();
  png.writeUInt32BE(sidePx, 16);
  png.writeUInt32BE(sidePx, 20);
  png.writeUInt8(bitDepth, 24);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function isTextStored(text: string): Promise<boolean> {
  const files = await readMediaFiles(server.config.mediaDirectory);
  return Object.values(files).some((content) => content.includes(text));
}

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

  it.each([
    [8000, 8],
    [50_000, 8],
    [7000, 16],
  ])('returns 413 for a %i-pixel square of %i-bit samples', async (sidePx, bitDepth) => {
    const form = createImageForm(await createPngHeader(sidePx, bitDepth));

    expect((await client.post('/media', form)).status).toBe(413);
  });

  it('keeps no copy of the original and its metadata', async () => {
    const image = createSolidImage().withExif({ IFD0: { Artist: 'Private name' } });

    await uploadTestImage(client, await image.jpeg().toBuffer());

    expect(await isTextStored('Private name')).toBe(false);
  });

  it('holds an incomplete body on disk until its connection closes', async () => {
    const upload = openImageRequest(server, sessionId);
    const isBodyStored = () => isTextStored('incomplete body');

    upload.write('incomplete body');
    await expect.poll(isBodyStored, { timeout: 30_000 }).toBe(true);
    upload.destroy();

    await expect.poll(isBodyStored, { timeout: 30_000 }).toBe(false);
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

describe('a 20-megapixel photo', async () => {
  const photo = await createSolidImage(5000, 4000)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  it('is resized upright', async () => {
    const { url } = await uploadTestImage((await createTestPlayer(server)).client, photo);

    expect(await sharp(await downloadFile(url)).metadata()).toMatchObject({
      width: 640,
      height: 800,
    });
  });

  it('is refused when it is truncated', async () => {
    const upload = uploadTestImage(
      (await createTestPlayer(server)).client,
      photo.subarray(0, photo.length / 2),
    );

    await expect(upload).rejects.toThrow('image_unsupported');
  });
});
