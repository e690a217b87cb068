import { readdir, rename } from 'node:fs/promises';

import { sql } from 'kysely';
import { pino } from 'pino';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createFfmpegWrapper, createPausedEncoder } from '../../../testing/ffmpeg-wrappers';
import { startWorkerProcess, WORKER_ENTRY_POINT } from '../../../testing/processes';
import { runWhileUnmounted } from '../../../testing/installations';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestEnvironment } from '../../../testing/test-environment';
import { createTestUser } from '../../../testing/users';
import { createVideoFile } from '../../../testing/video-files';
import { createTestUpload, getTestVideo, uploadTestVideo } from '../../../testing/videos';
import { LEASE_DURATION_MS } from './video-lease';
import { recoverRenditionJobs } from './video-maintenance';
import { MAX_ATTEMPT_COUNT } from './video-processing';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });
const { databaseUrl, mediaDirectory, ffmpegPath: realFfmpegPath } = server.config;
const videoFile = await createVideoFile(server.config, { outputArguments: ['-c:v', 'mpeg4'] });

const POLL_OPTIONS = { timeout: 50_000 };

afterEach(() => {
  server.config.ffmpegPath = realFfmpegPath;
});

async function uploadVideo() {
  const { client } = await createTestUser(server, { role: 'player' });
  const { id } = await uploadTestVideo(client, videoFile);
  return { client, id, getVideo: () => getTestVideo(client, id) };
}

async function wrapFfmpeg(shellCommand: string): Promise<void> {
  server.config.ffmpegPath = await createFfmpegWrapper(server.config, shellCommand);
}

async function pauseEncoder(fileName: string) {
  const { ffmpegPath, resume, hasStarted } = await createPausedEncoder(server.config, fileName);
  server.config.ffmpegPath = ffmpegPath;
  onTestFinished(resume);
  return { resume, waitForStart: () => vi.waitUntil(hasStarted, POLL_OPTIONS) };
}

async function startWorker() {
  const environment = createTestEnvironment(databaseUrl, mediaDirectory);
  const worker = await startWorkerProcess(WORKER_ENTRY_POINT, {
    ...environment,
    FFMPEG_PATH: server.config.ffmpegPath,
  });
  onTestFinished(() => worker.stop('SIGKILL'));
  return worker;
}

async function runRecovery(): Promise<void> {
  server.config.ffmpegPath = realFfmpegPath;
  await recoverRenditionJobs(server);
  await server.runJobs();
}

async function setAttemptCount(videoId: string, attemptCount: number): Promise<void> {
  await server.database
    .updateTable('videos')
    .set({ attemptCount })
    .where('id', '=', videoId)
    .execute();
}

describe('encoder faults', () => {
  it('leaves no file when the video is deleted during encoding', async () => {
    const encoder = await pauseEncoder('720p.mp4');
    const { client, id } = await uploadVideo();
    const jobs = server.runJobs();
    await encoder.waitForStart();

    await client.delete(`/videos/${id}`);
    await jobs;

    expect(await server.fileStore.listIds('videos')).not.toContain(id);
  });

  it('retries when the encoder is killed', async () => {
    await wrapFfmpeg('kill -KILL $$');
    const { getVideo } = await uploadVideo();
    await server.runJobs();

    await runRecovery();

    expect(await getVideo()).toMatchObject({ status: 'ready' });
  });

  it.each([
    'Cannot allocate memory',
    'Cannot allocate memory; Invalid data found when processing input',
    'pthread_create failed: Resource temporarily unavailable',
    'error while loading shared libraries',
  ])('retries when ffmpeg fails with "%s"', async (message) => {
    await wrapFfmpeg(`echo "${message}" >&2; exit 1`);
    const { getVideo } = await uploadVideo();
    await server.runJobs();

    await runRecovery();

    expect(await getVideo()).toMatchObject({ status: 'ready' });
  });

  it('keeps a queued video while the media directory is unmounted', async () => {
    const { getVideo } = await uploadVideo();
    await runWhileUnmounted(server, () => server.runJobs());

    await runRecovery();

    expect(await getVideo()).toMatchObject({ status: 'ready' });
  });

  it('retries when the encoder crashes once', async () => {
    await wrapFfmpeg('ulimit -c 0; mkdir "$0.crashed" 2>/dev/null && kill -ABRT $$');
    const { getVideo } = await uploadVideo();

    await server.runJobs();

    expect(await getVideo()).toMatchObject({ status: 'ready' });
  });

  it('encodes the kept original when POST /videos is repeated after processing_failed', async () => {
    await wrapFfmpeg('ulimit -c 0; kill -SEGV $$');
    const { client, id, getVideo } = await uploadVideo();
    await server.runJobs();
    server.config.ffmpegPath = realFfmpegPath;

    await createTestUpload(client, { id });
    await server.runJobs();

    expect(await getVideo()).toMatchObject({ status: 'ready' });
  });

  it('fails a video whose last allowed attempt is killed', async () => {
    await wrapFfmpeg('kill -KILL $$');
    const { id, getVideo } = await uploadVideo();
    await setAttemptCount(id, MAX_ATTEMPT_COUNT - 1);
    await server.runJobs();

    await runRecovery();

    expect(await getVideo()).toMatchObject({ failureCode: 'processing_failed' });
  });

  it.each(['No space left on device', 'Input/output error'])(
    'does not count an attempt that fails with "%s"',
    async (message) => {
      await wrapFfmpeg(`echo "${message}" >&2; exit 1`);
      const { id, getVideo } = await uploadVideo();
      await setAttemptCount(id, MAX_ATTEMPT_COUNT - 1);
      await server.runJobs();

      await runRecovery();

      expect(await getVideo()).toMatchObject({ status: 'ready' });
    },
  );

  it('fails a video that crashes the encoder', async () => {
    await wrapFfmpeg('ulimit -c 0; kill -SEGV $$');
    const { getVideo } = await uploadVideo();

    await server.runJobs();

    expect(await getVideo()).toMatchObject({ failureCode: 'processing_failed' });
  });

  it('keeps a video ready when its 360p encode fails', async () => {
    await wrapFfmpeg('case "$*" in *360p.mp4) exit 1; esac');
    const { getVideo } = await uploadVideo();

    await server.runJobs();

    expect(await getVideo()).toMatchObject({
      status: 'ready',
      renditions: [{ resolution: '720p' }],
    });
  });

  it('changes nothing when a completed job runs again', async () => {
    const { id, getVideo } = await uploadVideo();
    await server.runJobs();
    const expectedVideo = await getVideo();

    await server.jobQueue.addJob(server.database, 'create_720p_rendition', { videoId: id });
    await server.runJobs();

    expect(await getVideo()).toEqual(expectedVideo);
  });
});

describe('the rendition queue', () => {
  it('encodes every video of a player', async () => {
    const { client } = await uploadVideo();
    const { id } = await uploadTestVideo(client, videoFile);

    await server.runJobs();

    expect(await getTestVideo(client, id)).toMatchObject({ renditions: [{}, {}] });
  });

  it('encodes the next video of a player who deletes the queued one', async () => {
    const { client, id: deletedId } = await uploadVideo();
    const { id } = await uploadTestVideo(client, videoFile);

    await client.delete(`/videos/${deletedId}`);
    await server.runJobs();

    expect(await getTestVideo(client, id)).toMatchObject({ status: 'ready' });
  });

  it('keeps the run_at of a waiting job during recovery', async () => {
    await uploadVideo();
    const listRunTimes = () =>
      sql`select key, run_at from graphile_worker.jobs order by id`.execute(server.database);
    const { rows: expectedRows } = await listRunTimes();

    await recoverRenditionJobs(server);

    expect((await listRunTimes()).rows).toEqual(expectedRows);
  });

  it('keeps the featured video first when an older upload becomes ready', async () => {
    const { client } = await createTestUser(server, { role: 'player' });
    const { id: olderId } = await createTestUpload(client, { sizeBytes: videoFile.length });
    const { id: featuredId } = await uploadTestVideo(client, videoFile);
    await server.runJobs();

    await uploadTestVideo(client, videoFile, { id: olderId });
    await server.runJobs();

    expect((await client.get('/videos')).body).toMatchObject({
      items: [{ id: featuredId }, { id: olderId, status: 'ready' }],
    });
  });
});

describe('restored backup', () => {
  it('completes a processing video whose original has been replaced by its rendition', async () => {
    const { id, getVideo } = await uploadVideo();
    const getPath = (fileName: string) => server.fileStore.getPath('videos', id, fileName);
    await rename(getPath('original'), getPath('720p.mp4'));

    await server.runJobs();

    expect(await getVideo()).toMatchObject({ status: 'ready' });
  });
});

describe('worker process', () => {
  it('recovers a video whose worker is killed while its encoder keeps running', async () => {
    const encoder = await pauseEncoder('720p.mp4');
    const { id, getVideo } = await uploadVideo();
    const worker = await startWorker();
    await encoder.waitForStart();

    await worker.stop('SIGKILL');
    await encoder.resume();
    server.clock.setTime(new Date(Date.now() + LEASE_DURATION_MS).toISOString());
    await runRecovery();

    const fileNames = await readdir(server.fileStore.getPath('videos', id, '.'));
    expect(await getVideo()).toMatchObject({ status: 'ready' });
    expect(fileNames.sort()).toEqual(['360p.mp4', '720p.mp4', 'thumbnail.jpg']);
  });

  it('encodes the video of a second player while those of the first are blocked', async () => {
    const { client } = await createTestUser(server, { role: 'player' });
    const blockedIds = ['1', '2', '3'].map(
      (digit) => `aaaaaaaa-0000-4000-8000-00000000000${digit}`,
    );
    for (const id of blockedIds) await uploadTestVideo(client, videoFile, { id });
    const encoder = await pauseEncoder('/aaaaaaaa-*720p.mp4');
    await startWorker();
    await encoder.waitForStart();
    await uploadTestVideo(client, videoFile, { id: 'aaaaaaaa-0000-4000-8000-000000000004' });

    const { getVideo } = await uploadVideo();

    await expect.poll(getVideo, POLL_OPTIONS).toMatchObject({ status: 'ready' });
  });

  it('makes videos ready while 360p encodes are blocked', async () => {
    await pauseEncoder('360p.mp4');
    await startWorker();

    for (let videoIndex = 0; videoIndex < 3; videoIndex++) {
      const { getVideo } = await uploadVideo();

      await expect.poll(getVideo, POLL_OPTIONS).toMatchObject({ status: 'ready' });
    }
  });
});
