import type { PlayerDetail } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { createTestPlayer, updateTestProfile } from '../../../testing/players';
import { createProcessedVideo, getRenditionUrl } from '../../../testing/processed-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';
import { createVideoFile } from '../../../testing/video-files';
import { createTestUpload } from '../../../testing/videos';

const server = await setUpTestServer();
const videoFile = await createVideoFile(server.config);

async function createPlayerWithVideo() {
  const player = await createTestPlayer(server);
  return { ...player, video: await createProcessedVideo(server, player.client, videoFile) };
}

async function listVideosAsScout(profileId: string) {
  const { client } = await createTestUser(server, { role: 'scout' });
  return (await requireSuccess(client.get<PlayerDetail>(`/players/${profileId}`))).videos;
}

describe('video visibility', () => {
  it('shows a scout only the ready videos', async () => {
    const { client, profile, video } = await createPlayerWithVideo();
    await createTestUpload(client);
    await createProcessedVideo(server, client, Buffer.from('not a video'));

    expect(await listVideosAsScout(profile.id)).toMatchObject([{ id: video.id }]);
  });

  it("refuses a scout's earlier URL once the profile is hidden", async () => {
    const { client, profile } = await createPlayerWithVideo();
    const [video] = await listVideosAsScout(profile.id);

    await updateTestProfile(client, { visibility: 'hidden' });

    expect(await server.anonymousClient.get(getRenditionUrl(video, '720p'))).toMatchObject({
      status: 404,
    });
  });

  it('serves the owner of a hidden profile', async () => {
    const { client, video } = await createPlayerWithVideo();

    await updateTestProfile(client, { visibility: 'hidden' });

    expect(await server.anonymousClient.get(getRenditionUrl(video, '720p'))).toMatchObject({
      status: 200,
    });
  });

  it('serves a byte range', async () => {
    const { video } = await createPlayerWithVideo();

    const response = await server.anonymousClient
      .withHeaders({ range: 'bytes=4-7' })
      .get(getRenditionUrl(video, '720p'));

    expect(response).toMatchObject({ status: 206, body: 'ftyp' });
    expect(response.headers.get('content-type')).toBe('video/mp4');
  });

  it('refuses a URL without its signature', async () => {
    const { video } = await createPlayerWithVideo();

    const response = await server.anonymousClient.get(
      new URL(getRenditionUrl(video, '720p')).pathname,
    );

    expect(response.status).toBe(404);
  });
});
