import { pino } from 'pino';
import { expect, it, vi } from 'vitest';

import { requestTestExport } from '../../../testing/exports';
import { uploadTestImage } from '../../../testing/images';
import { createTestPlayer } from '../../../testing/players';
import { insertReadyVideo } from '../../../testing/ready-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUpload, postVideo, sendChunk } from '../../../testing/videos';
import { createExport } from '../personal-data/export-archive';
import { FREE_SPACE_CHECK_INTERVAL_BYTES, MIN_FREE_BYTES } from './free-space';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });

/** `spareBytes` is the free space above the reserve. */
function setSpareBytes(spareBytes: number) {
  return vi.spyOn(server.fileStore, 'getFreeBytes').mockResolvedValue(MIN_FREE_BYTES + spareBytes);
}

it.each([
  [1000, 201],
  [1001, 507],
])('answers a video of %i bytes with %i when 1000 are spare', async (sizeBytes, expectedStatus) => {
  const { client } = await createTestPlayer(server);
  setSpareBytes(1000);

  expect((await postVideo(client, { sizeBytes })).status).toBe(expectedStatus);
});

it('returns 507 for a chunk of an upload that started before the space was used', async () => {
  const upload = await createTestUpload((await createTestPlayer(server)).client);
  setSpareBytes(2);

  expect((await sendChunk(upload, 0, 'abc')).status).toBe(507);
});

it('stops a long chunk when other writes use the space', async () => {
  const sizeBytes = 2 * FREE_SPACE_CHECK_INTERVAL_BYTES;
  const upload = await createTestUpload((await createTestPlayer(server)).client, { sizeBytes });
  setSpareBytes(0).mockResolvedValueOnce(MIN_FREE_BYTES + sizeBytes);

  expect((await sendChunk(upload, 0, Buffer.alloc(sizeBytes))).status).toBe(507);
});

it('returns 507 for a photo', async () => {
  const { client } = await createTestPlayer(server);
  setSpareBytes(0);

  await expect(uploadTestImage(client)).rejects.toThrow('status 507');
});

it('returns 507 for an export whose media does not fit', async () => {
  const player = await createTestPlayer(server);
  await insertReadyVideo(server, player.profile.id);
  setSpareBytes(1);

  await expect(requestTestExport(player)).rejects.toThrow('status 507');
});

it('writes no archive when the space is used after the export was requested', async () => {
  const { id } = await requestTestExport(await createTestPlayer(server));
  setSpareBytes(-1);

  await expect(createExport(server, id)).rejects.toMatchObject({ code: 'storage_full' });
});
