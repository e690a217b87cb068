import type { Page, Video } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';
import type { TestClient } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';
import { createTestUpload, postVideo, sendChunk } from '../../../testing/videos';

const server = await setUpTestServer();

async function createPlayerClient(): Promise<TestClient> {
  return (await createTestUser(server, { role: 'player' })).client;
}

async function listTitles(
  client: TestClient,
  query?: { cursor: string | null },
): Promise<string[]> {
  const response = await client.get<Page<Video>>('/videos', query);
  return response.body.items.map((video) => video.title);
}

describe('POST /videos', () => {
  it('creates an uploading video with its details', async () => {
    const details = {
      title: 'Final',
      shirtNumber: 9,
      description: 'In red',
      matchDate: '2030-05-01',
    };

    const response = await postVideo(await createPlayerClient(), details);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...details,
      status: 'uploading',
      thumbUrl: null,
      renditions: [],
    });
  });

  it.each([
    [{ sizeBytes: 300_000_001 }, 413, 'video_too_large'],
    [{ sizeBytes: 2 ** 40 }, 413, 'video_too_large'],
    [{ durationSec: 181.5 }, 400, 'video_too_long'],
    [{ matchDate: '2031-01-01' }, 400, 'invalid_input'],
  ])('refuses %o before any byte is sent', async (input, status, code) => {
    const response = await postVideo(await createPlayerClient(), input);

    expect(response).toMatchObject({ status, body: { code } });
  });

  it('leaves exactly 10 videos after 20 concurrent creations', async () => {
    const client = await createPlayerClient();

    const responses = await Promise.all(Array.from({ length: 20 }, () => postVideo(client)));

    expect(responses.filter((response) => response.status === 409)).toHaveLength(10);
    expect(await listTitles(client)).toHaveLength(10);
  });

  it('returns 200 for a repeated ID when the player has 10 videos', async () => {
    const client = await createPlayerClient();
    const { id } = await createTestUpload(client);
    await Promise.all(Array.from({ length: 9 }, () => createTestUpload(client)));

    const response = await postVideo(client, { id });

    expect(response).toMatchObject({ status: 200, body: { id } });
  });

  it("returns 404 for the ID of another player's video", async () => {
    const { id } = await createTestUpload(await createPlayerClient());

    const response = await postVideo(await createPlayerClient(), { id });

    expect(response.status).toBe(404);
  });

  it('returns 403 to a scout', async () => {
    const { client } = await createTestUser(server, { role: 'scout' });

    expect(await postVideo(client)).toMatchObject({ status: 403 });
  });
});

describe('GET /videos', () => {
  it('continues from the cursor in creation order', async () => {
    const client = await createPlayerClient();
    for (const title of ['A', 'B', 'C']) await createTestUpload(client, { title });

    const firstPage = await client.get<Page<Video>>('/videos', { limit: 1 });

    expect(await listTitles(client, { cursor: firstPage.body.nextCursor })).toEqual(['B', 'C']);
  });
});

describe('PUT /videos/order', () => {
  it('puts the listed videos first and keeps the order of the others', async () => {
    const client = await createPlayerClient();
    for (const title of ['A', 'B']) await createTestUpload(client, { title });
    const videoC = await createTestUpload(client, { title: 'C' });
    const videoD = await createTestUpload(client, { title: 'D' });

    await client.put('/videos/order', { videoIds: [videoD.id, videoC.id] });

    expect(await listTitles(client)).toEqual(['D', 'C', 'A', 'B']);
  });

  it("does not move another player's video", async () => {
    const ownerClient = await createPlayerClient();
    await createTestUpload(ownerClient, { title: 'A' });
    const { id } = await createTestUpload(ownerClient, { title: 'B' });
    const otherClient = await createPlayerClient();

    await otherClient.put('/videos/order', { videoIds: [id] });

    expect(await listTitles(ownerClient)).toEqual(['A', 'B']);
  });
});

describe('/videos/:id', () => {
  it('keeps the fields that a PATCH omits', async () => {
    const client = await createPlayerClient();
    const { id } = await createTestUpload(client, { title: 'Old', shirtNumber: 9 });

    const response = await client.patch(`/videos/${id}`, { title: 'New' });

    expect(response.body).toMatchObject({ title: 'New', shirtNumber: 9 });
  });

  it('clears a field that a PATCH sets to null', async () => {
    const client = await createPlayerClient();
    const { id } = await createTestUpload(client, { shirtNumber: 9 });

    const response = await client.patch(`/videos/${id}`, { shirtNumber: null });

    expect(response.body).toMatchObject({ shirtNumber: null });
  });

  it('removes the record and its files on DELETE', async () => {
    const client = await createPlayerClient();
    const upload = await createTestUpload(client);
    await sendChunk(upload, 0, 'abc');

    const response = await client.delete(`/videos/${upload.id}`);

    expect(response.status).toBe(204);
    expect(await listTitles(client)).toEqual([]);
    expect(await server.fileStore.listIds('videos')).not.toContain(upload.id);
  });

  it.each(['get', 'patch', 'delete'] as const)(
    "returns 404 for %s on another player's video",
    async (method) => {
      const { id } = await createTestUpload(await createPlayerClient());
      const otherClient = await createPlayerClient();

      const response = await otherClient[method](`/videos/${id}`);

      expect(response.status).toBe(404);
    },
  );
});
