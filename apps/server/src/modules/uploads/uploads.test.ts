import { once } from 'node:events';
import fs from 'node:fs';
import { readFile, truncate } from 'node:fs/promises';

import type { VideoUpload } from '@lucarne/contracts';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import {
  createTestUpload,
  getTestVideo,
  getUploadState,
  openChunkRequest,
  sendChunk,
} from '../../../testing/videos';
import { ORIGINAL_FILE_NAME } from '../videos/video-files';
import { LEASE_DURATION_MS } from '../videos/video-lease';
import { CHECKPOINT_INTERVAL_MS } from './uploads.service';

const server = await setUpTestServer();

const POLL_OPTIONS = { timeout: 30_000 };

async function createUpload(sizeBytes: number) {
  const { client } = await createTestUser(server, { role: 'player' });
  return { client, upload: await createTestUpload(client, { sizeBytes }) };
}

function getFilePath(upload: VideoUpload): string {
  return server.fileStore.getPath('videos', upload.id, ORIGINAL_FILE_NAME);
}

function readStoredText(upload: VideoUpload): Promise<string> {
  return readFile(getFilePath(upload), 'utf8');
}

/** Starts a request for the whole file, and returns once the server has written `prefix`. */
async function startStalledChunk(upload: VideoUpload, prefix: string) {
  const chunk = openChunkRequest(upload, { start: 0, length: upload.sizeBytes });
  chunk.request.write(prefix);
  await expect.poll(() => readStoredText(upload), POLL_OPTIONS).toBe(prefix);
  onTestFinished(() => void chunk.request.destroy());
  return chunk;
}

/** Repeats the chunk, as the app does, in case the lease holder renews just after the clock moves. */
function sendChunkAfterLeaseExpiry(upload: VideoUpload, content: string) {
  return vi.waitFor(async () => {
    server.clock.advanceTime(LEASE_DURATION_MS);
    const response = await sendChunk(upload, 0, content);
    expect(response.status).not.toBe(423);
    return response;
  }, POLL_OPTIONS);
}

function failNextWriteWithFullDisk(): void {
  const spy = vi.spyOn(fs, 'write').mockImplementationOnce((...writeArguments: unknown[]) => {
    const callback = writeArguments.at(-1) as (error: Error) => void;
    setImmediate(callback, Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
  });
  onTestFinished(() => spy.mockRestore());
}

describe('byte ranges', () => {
  it('appends consecutive chunks', async () => {
    const { upload } = await createUpload(10);
    await sendChunk(upload, 0, 'abc');

    const response = await sendChunk(upload, 3, 'def');

    expect(response).toEqual({ status: 200, body: { offset: 6, sizeBytes: 10 } });
    expect(await readStoredText(upload)).toBe('abcdef');
  });

  it('ignores a duplicate chunk', async () => {
    const { upload } = await createUpload(10);
    await sendChunk(upload, 0, 'abc');

    const response = await sendChunk(upload, 0, 'XXX');

    expect(response).toMatchObject({ status: 200, body: { offset: 3 } });
    expect(await readStoredText(upload)).toBe('abc');
  });

  it('skips the stored part of an overlapping chunk', async () => {
    const { upload } = await createUpload(10);
    await sendChunk(upload, 0, 'abcd');

    const response = await sendChunk(upload, 2, 'XXef');

    expect(response).toMatchObject({ status: 200, body: { offset: 6 } });
    expect(await readStoredText(upload)).toBe('abcdef');
  });

  it('returns 409 with the offset for a chunk that leaves a gap', async () => {
    const { upload } = await createUpload(10);
    await sendChunk(upload, 0, 'abc');

    const response = await sendChunk(upload, 4, 'efg');

    expect(response).toMatchObject({ status: 409, body: { offset: 3 } });
    expect(await readStoredText(upload)).toBe('abc');
  });

  it.each([
    ['a malformed range', 'bytes=0-2'],
    ['a reversed range', 'bytes 2-0/10'],
    ['a range past the end', 'bytes 8-10/10'],
    ['a changed total', 'bytes 0-2/11'],
    ['a range that differs from Content-Length', 'bytes 0-3/10'],
    ['an unsafe integer', 'bytes 0-2/99999999999999999999'],
  ])('returns 400 for %s', async (_description, contentRange) => {
    const { upload } = await createUpload(10);

    const response = await sendChunk(upload, 0, 'abc', { 'content-range': contentRange });

    expect(response).toMatchObject({ status: 400, body: { code: 'upload_range_invalid' } });
  });

  it('marks the video as processing after the last byte', async () => {
    const { client, upload } = await createUpload(3);

    await sendChunk(upload, 0, 'abc');

    expect(await getTestVideo(client, upload.id)).toMatchObject({ status: 'processing' });
  });

  it('returns 200 for a last chunk repeated after the worker has removed the file', async () => {
    const { upload } = await createUpload(3);
    await sendChunk(upload, 0, 'abc');
    await server.runJobs();

    const response = await sendChunk(upload, 0, 'abc');

    expect(response).toEqual({ status: 200, body: { offset: 3, sizeBytes: 3 } });
  });

  it.each(['keep-alive', 'close'])(
    'lets a client with Connection: %s finish sending a refused 20 MB chunk',
    async (connection) => {
      const { upload } = await createUpload(30_000_000);
      const chunk = openChunkRequest(upload, { start: 1, length: 20_000_000 }, { connection });

      await once(chunk.request.end(Buffer.alloc(20_000_000)), 'close');

      expect(await chunk.response).toMatchObject({ status: 409 });
    },
  );
});

describe('interrupted requests', () => {
  it('keeps the prefix of a chunk whose connection is aborted', async () => {
    const { upload } = await createUpload(10);
    const { request } = openChunkRequest(upload, { start: 0, length: 10 });

    request.write('abcd', () => request.destroy());

    await expect
      .poll(() => getUploadState(upload), POLL_OPTIONS)
      .toMatchObject({ body: { offset: 4 } });
    expect(await readStoredText(upload)).toBe('abcd');
  });

  it('commits the offset of a long request before it ends', async () => {
    const { upload } = await createUpload(10);
    const { request } = await startStalledChunk(upload, 'abcd');

    server.clock.advanceTime(CHECKPOINT_INTERVAL_MS);
    request.write('e');

    await expect
      .poll(() => getUploadState(upload), POLL_OPTIONS)
      .toMatchObject({ body: { offset: 4 } });
  });

  it('answers other routes while 50 uploads are stalled', async () => {
    const uploads = await Promise.all(Array.from({ length: 50 }, () => createUpload(2)));
    await Promise.all(uploads.map(({ upload }) => startStalledChunk(upload, 'a')));
    const { client } = await createTestUser(server, { role: 'scout' });

    const response = await client.get('/account');

    expect(response.status).toBe(200);
  });

  it('returns 404 and leaves no file when the video is deleted during a chunk', async () => {
    const { client, upload } = await createUpload(6);
    const chunk = await startStalledChunk(upload, 'abc');

    await client.delete(`/videos/${upload.id}`);
    chunk.request.end('def');

    expect(await chunk.response).toMatchObject({ status: 404 });
    expect(await server.fileStore.listIds('videos')).not.toContain(upload.id);
  });
});

describe('concurrent writers', () => {
  it('returns 423 to a second writer', async () => {
    const { upload } = await createUpload(6);
    await startStalledChunk(upload, 'abc');

    const response = await sendChunk(upload, 0, 'XXXXXX');

    expect(response).toMatchObject({ status: 423, body: { code: 'upload_locked' } });
    expect(await readStoredText(upload)).toBe('abc');
  });

  it('accepts a second writer once the lease has expired', async () => {
    const { upload } = await createUpload(10);
    await startStalledChunk(upload, 'abc');

    const response = await sendChunkAfterLeaseExpiry(upload, 'abcdef');

    expect(response).toMatchObject({ status: 200, body: { offset: 6 } });
  });

  it('writes nothing for a writer that has lost its lease', async () => {
    const { upload } = await createUpload(10);
    const staleChunk = await startStalledChunk(upload, 'abc');
    await sendChunkAfterLeaseExpiry(upload, 'abcdef');

    staleChunk.request.end('XXXXXXX');

    expect(await staleChunk.response).toMatchObject({ status: 423, body: { offset: 6 } });
    expect(await readStoredText(upload)).toBe('abcdef');
  });
});

describe('storage faults', () => {
  it('returns 507 to a client that is still sending when the disk is full', async () => {
    const { upload } = await createUpload(20_000_000);
    failNextWriteWithFullDisk();
    const chunk = openChunkRequest(upload, { start: 0, length: 20_000_000 });

    await once(chunk.request.end(Buffer.alloc(20_000_000)), 'close');

    expect(await chunk.response).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  });

  it('resumes from the acknowledged offset after a full disk', async () => {
    const { upload } = await createUpload(10);
    await sendChunk(upload, 0, 'abc');
    failNextWriteWithFullDisk();
    await sendChunk(upload, 3, 'XXX');

    await sendChunk(upload, 3, 'def');

    expect(await readStoredText(upload)).toBe('abcdef');
  });

  it('moves the offset back when the stored file is shorter than it', async () => {
    const { upload } = await createUpload(10);
    await sendChunk(upload, 0, 'abcdef');
    await truncate(getFilePath(upload), 2);

    const response = await sendChunk(upload, 6, 'gh');

    expect(response).toMatchObject({ status: 409, body: { offset: 2 } });
  });
});
