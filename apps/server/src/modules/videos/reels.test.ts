import { rename, writeFile } from 'node:fs/promises';

import type { Segment } from '@lucarne/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  convertFile,
  createNumberedVideo,
  listNumbers,
  readBeepTimesSec,
  readFrameNumbers,
} from '../../../testing/numbered-frames';
import {
  createProcessedVideo,
  downloadFile,
  getRenditionUrl,
} from '../../../testing/processed-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import { addPortraitRotation, createVideoFile } from '../../../testing/video-files';
import { getTestVideo, postVideo, uploadTestVideo } from '../../../testing/videos';

const server = await setUpTestServer();
const numberedFile = await createNumberedVideo(server.config);

async function createPlayerClient() {
  return (await createTestUser(server, { role: 'player' })).client;
}

async function renderReel(file: Buffer, segments: Segment[]) {
  const video = await createProcessedVideo(server, await createPlayerClient(), file, { segments });
  return { video, reel: await downloadFile(getRenditionUrl(video, '720p')) };
}

describe('POST /videos with segments', () => {
  const marker = { timeMs: 500, x: 0.5, y: 0.5 };

  it.each<[string, Segment[]]>([
    ['no segment', []],
    ['13 segments', Array<Segment>(13).fill({ startMs: 0, endMs: 1000 })],
    ['a negative start', [{ startMs: -1, endMs: 1000 }]],
    ['an empty segment', [{ startMs: 1000, endMs: 1000 }]],
    ['an end after the declared duration', [{ startMs: 0, endMs: 70_000 }]],
    ['a marker outside its segment', [{ startMs: 1000, endMs: 2000, marker }]],
    ['a marker outside the frame', [{ startMs: 0, endMs: 1000, marker: { ...marker, x: 1.1 } }]],
  ])('returns 400 for %s', async (_description, segments) => {
    const response = await postVideo(await createPlayerClient(), { durationSec: 60, segments });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });

  it('accepts a 180 s reel of a longer file', async () => {
    const segments = [{ startMs: 0, endMs: 179_000, marker }];

    const response = await postVideo(await createPlayerClient(), { durationSec: 720, segments });

    expect(response.status).toBe(201);
  });

  it('counts a held frame towards the 180 s', async () => {
    const segments = [{ startMs: 0, endMs: 179_500, marker }];

    const response = await postVideo(await createPlayerClient(), { segments });

    expect(response).toMatchObject({ status: 400, body: { code: 'video_too_long' } });
  });
});

describe.each([
  ['MP4', 'mp4', []],
  ['MP4 with open GOPs', 'mp4', ['-x264-params', 'open-gop=1']],
  ['MPEG-TS', 'ts', []],
  ['AVI', 'avi', ['-c:v', 'mpeg4', '-c:a', 'pcm_s16le']],
  ['Matroska', 'mkv', ['-c:a', 'pcm_s16le']],
])('a reel of an %s file', (_name, extension, outputArguments) => {
  it('has exactly the chosen frames, in playing order, with their sound', async () => {
    const file = await createNumberedVideo(server.config, { extension, outputArguments });

    const { reel } = await renderReel(file, [
      { startMs: 3960, endMs: 5290, marker: { timeMs: 4520, x: 0.5, y: 0.5 } },
      { startMs: 0, endMs: 20 },
      { startMs: 1490, endMs: 2490 },
    ]);

    const frameNumbers = await readFrameNumbers(server.config, reel);
    expect(frameNumbers).toEqual([
      ...listNumbers(119, 135),
      ...Array<number>(30).fill(135),
      ...listNumbers(135, 159),
      0,
      ...listNumbers(45, 75),
    ]);
    expect(await readBeepTimesSec(server.config, reel)).toEqual(
      [120, 150, 0, 60].map((number): unknown =>
        expect.closeTo(frameNumbers.indexOf(number) / 30, 1),
      ),
    );
  });
});

describe('a reel', () => {
  it.each([
    ['first', 1000, 30],
    ['last', 1100, 32],
  ])('holds the %s frame of a segment', async (_position, timeMs, expectedNumber) => {
    const marker = { timeMs, x: 0.5, y: 0.5 };

    const { reel } = await renderReel(numberedFile, [{ startMs: 1000, endMs: 1100, marker }]);

    expect(await readFrameNumbers(server.config, reel)).toEqual(
      [30, 31, 32, ...Array<number>(30).fill(expectedNumber)].sort(),
    );
  });

  it('ends with the file when a segment ends after it', async () => {
    const { reel } = await renderReel(numberedFile, [{ startMs: 5500, endMs: 9000 }]);

    expect(await readFrameNumbers(server.config, reel)).toEqual(listNumbers(165, 180));
  });

  it('keeps its sound in time after a segment in which the file has none', async () => {
    const outputArguments = ['-c:v', 'copy', '-af', 'atrim=end=2', '-f', 'mp4'];
    const file = await convertFile(server.config, numberedFile, outputArguments);

    const { reel } = await renderReel(file, [
      { startMs: 4000, endMs: 5000 },
      { startMs: 500, endMs: 1500 },
    ]);

    expect(await readBeepTimesSec(server.config, reel)).toEqual([expect.closeTo(1.5, 1)]);
  });

  it('fails as segments_invalid when a segment starts after the file ends', async () => {
    const segments = [{ startMs: 7000, endMs: 8000 }];

    const video = await createProcessedVideo(server, await createPlayerClient(), numberedFile, {
      segments,
    });

    expect(video).toMatchObject({ status: 'failed', failureCode: 'segments_invalid' });
  });

  it('is not cut twice when a restored backup has the reel instead of the original', async () => {
    const segments = [{ startMs: 3000, endMs: 5000 }];
    const { reel } = await renderReel(numberedFile, segments);
    const client = await createPlayerClient();
    const { id } = await uploadTestVideo(client, numberedFile, { segments });
    const getPath = (fileName: string) => server.fileStore.getPath('videos', id, fileName);
    await rename(getPath('original'), getPath('720p.mp4'));
    await writeFile(getPath('720p.mp4'), reel);

    await server.runJobs();

    expect(await getTestVideo(client, id)).toMatchObject({ status: 'ready', durationSec: 2 });
  });
});

describe.each([
  ['landscape', (file: Buffer) => file, 640, 360],
  ['portrait', addPortraitRotation, 360, 640],
])('the thumbnail of a %s reel', (_orientation, orientFile, width, height) => {
  it('is the first marked frame, with a ring at the marker and a dimmed surround', async () => {
    const outputArguments = ['-vf', 'drawbox=color=gray:thickness=fill'];
    const greyFile = await createVideoFile(server.config, {
      width: 640,
      height: 360,
      outputArguments,
    });
    const { video } = await renderReel(orientFile(greyFile), [
      { startMs: 0, endMs: 1000 },
      { startMs: 0, endMs: 1000, marker: { timeMs: 900, x: 0.25, y: 0.75 } },
    ]);

    const levels = await sharp(await downloadFile(video.thumbUrl))
      .greyscale()
      .raw()
      .toBuffer();

    const getLevel = (distance: number) => levels[0.75 * height * width + 0.25 * width + distance];
    expect(getLevel(0)).toBeCloseTo(128, -1);
    expect(getLevel(49)).toBeGreaterThan(220);
    expect(getLevel(100)).toBeLessThan(70);
  });
});
