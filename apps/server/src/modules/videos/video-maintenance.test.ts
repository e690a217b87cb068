import { Readable } from 'node:stream';

import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import { createTestUpload, getTestVideo, getUploadState, sendChunk } from '../../../testing/videos';
import { DAY_MS } from '../../infrastructure/clock';
import { receiveChunk } from '../uploads/uploads.service';
import { cleanUpVideos } from './video-maintenance';

const server = await setUpTestServer();

async function createPartialUpload() {
  const { client } = await createTestUser(server, { role: 'player' });
  const upload = await createTestUpload(client);
  await sendChunk(upload, 0, 'abc');
  return { client, upload };
}

async function cleanUpAfterDays(dayCount: number): Promise<void> {
  server.clock.advanceTime(dayCount * DAY_MS);
  await cleanUpVideos(server);
}

describe('cleanUpVideos', () => {
  it('marks an upload that is idle for 7 days as failed', async () => {
    const { client, upload } = await createPartialUpload();

    await cleanUpAfterDays(7);

    expect(await getTestVideo(client, upload.id)).toMatchObject({
      status: 'failed',
      failureCode: 'upload_expired',
    });
  });

  it('removes the file of an upload that is idle for 7 days', async () => {
    const { upload } = await createPartialUpload();

    await cleanUpAfterDays(7);

    expect(await server.fileStore.listIds('videos')).not.toContain(upload.id);
  });

  it('counts the 7 days from the last chunk', async () => {
    const { client, upload } = await createPartialUpload();
    server.clock.advanceTime(6 * DAY_MS);
    await sendChunk(upload, 3, 'def');

    await cleanUpAfterDays(6);

    expect(await getTestVideo(client, upload.id)).toMatchObject({ status: 'uploading' });
    expect(await server.fileStore.listIds('videos')).toContain(upload.id);
  });

  it('does not count the 7 days from a repeated POST /videos', async () => {
    const { client, upload } = await createPartialUpload();
    server.clock.advanceTime(6 * DAY_MS);
    await createTestUpload(client, { id: upload.id });

    await cleanUpAfterDays(1);

    expect(await getTestVideo(client, upload.id)).toMatchObject({ failureCode: 'upload_expired' });
  });

  it('does not count the 7 days from a chunk that is cut before its first byte', async () => {
    const { client, upload } = await createPartialUpload();
    server.clock.advanceTime(6 * DAY_MS);
    const range = { start: 3, end: 6, totalBytes: upload.sizeBytes };
    await receiveChunk(server, upload.id, upload.uploadToken, { range, body: Readable.from([]) });

    await cleanUpAfterDays(1);

    expect(await getTestVideo(client, upload.id)).toMatchObject({ failureCode: 'upload_expired' });
  });

  it('lets a repeated POST /videos restart an expired upload', async () => {
    const { client, upload } = await createPartialUpload();
    await cleanUpAfterDays(7);

    const restartedUpload = await createTestUpload(client, { id: upload.id });

    expect(restartedUpload).toMatchObject({ status: 'uploading', failureCode: null });
    expect(await getUploadState(restartedUpload)).toMatchObject({ body: { offset: 0 } });
  });
});
