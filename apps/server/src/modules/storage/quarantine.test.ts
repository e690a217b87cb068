import { expect, it } from 'vitest';

import { readMediaFiles } from '../../../testing/installations';
import { createTestPlayer } from '../../../testing/players';
import { insertReadyVideo } from '../../../testing/ready-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUpload } from '../../../testing/videos';
import { HOUR_MS } from '../../infrastructure/clock';
import { cleanUpVideos } from '../videos/video-maintenance';
import { openMediaDirectory } from './open-installation';
import { QUARANTINE_DURATION_MS } from './quarantine';

const server = await setUpTestServer();

/** Deletes the row of a ready video, as the restore of an older dump does, then runs the clean-up. */
async function createQuarantinedVideo() {
  const { profile } = await createTestPlayer(server);
  const row = await server.database
    .deleteFrom('videos')
    .where('id', '=', await insertReadyVideo(server, profile.id))
    .returning(['id', 'profileId', 'title', 'status', 'sizeBytes', 'createdAt'])
    .executeTakeFirstOrThrow();
  await cleanUpVideos(server);
  return row;
}

async function findRenditionPath(videoId: string): Promise<string | undefined> {
  const filePaths = Object.keys(await readMediaFiles(server.config.mediaDirectory));
  return filePaths.find((filePath) => filePath.includes(videoId) && filePath.endsWith('720p.mp4'));
}

it('keeps files that have no row in quarantine until the last hour of 30 days', async () => {
  const { id } = await createQuarantinedVideo();

  server.clock.advanceTime(QUARANTINE_DURATION_MS - HOUR_MS);
  await cleanUpVideos(server);

  expect(await findRenditionPath(id)).toMatch(/^quarantine/);
});

it('deletes quarantined files after 30 days', async () => {
  const { id } = await createQuarantinedVideo();

  server.clock.advanceTime(QUARANTINE_DURATION_MS);
  await cleanUpVideos(server);

  expect(await findRenditionPath(id)).toBeUndefined();
});

it('restores quarantined files at start when their row exists again', async () => {
  const row = await createQuarantinedVideo();
  await server.database.insertInto('videos').values(row).execute();

  await openMediaDirectory(server);

  expect(await findRenditionPath(row.id)).toMatch(/^videos/);
});

it('gives no quarantined file to a new upload that reuses the ID', async () => {
  const { id } = await createQuarantinedVideo();
  await createTestUpload((await createTestPlayer(server)).client, { id });

  await cleanUpVideos(server);

  expect(await findRenditionPath(id)).toMatch(/^quarantine/);
});
