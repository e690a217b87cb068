import type { Segment } from '@lucarne/contracts';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { cutVideo, openBuffer, requireCutter } from '../../../testing/cut-videos';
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
  probeRendition,
} from '../../../testing/processed-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import { addPortraitRotation, createVideoFile } from '../../../testing/video-files';

const server = await setUpTestServer();
const { config } = server;
const DURATION_SEC = 30;
const matchFile = await createNumberedVideo(config, { durationSec: DURATION_SEC });

const segmentArbitrary = fc
  .record({
    startMs: fc.integer({ min: 0, max: (DURATION_SEC - 2) * 1000 }),
    durationMs: fc.integer({ min: 1000, max: 2000 }),
    markerOffsetMs: fc.option(fc.integer({ min: 100, max: 999 }), { freq: 2 }),
  })
  .map(({ startMs, durationMs, markerOffsetMs }): Segment => ({
    startMs,
    endMs: startMs + durationMs,
    marker: markerOffsetMs === null ? null : { timeMs: startMs + markerOffsetMs, x: 0.5, y: 0.5 },
  }));

function listChosenFrames({ startMs, endMs, marker }: Segment, frameRate: number): number[] {
  const getTimeMs = (number: number) => Math.round((number * 1000) / frameRate);
  const numbers = listNumbers(0, 1024).filter(
    (number) => getTimeMs(number) >= startMs && getTimeMs(number) < endMs,
  );
  const markedNumber = numbers.findLast((number) => marker && getTimeMs(number) <= marker.timeMs);
  return numbers.flatMap((number) =>
    Array<number>(number === markedNumber ? Math.round(frameRate) + 1 : 1).fill(number),
  );
}

async function publishReel(source: Buffer, chosenSegments: Segment[]) {
  const { file, segments, durationSec } = await cutVideo(source, chosenSegments);
  const { client } = await createTestUser(server, { role: 'player' });
  const video = await createProcessedVideo(server, client, file, { segments, durationSec });
  return { video, reel: await downloadFile(getRenditionUrl(video, '720p')) };
}

describe('a reel that the phone cuts and the worker renders', () => {
  it.each([
    ['B-frames', 1, 30, 'mp4', []],
    ['open groups of pictures', 2, 30, 'mp4', ['-x264-params', 'open-gop=1']],
    ['fragments', 3, 30, 'mp4', ['-movflags', 'frag_keyframe+delay_moov']],
    ['PCM sound at 25 frames a second', 4, 25, 'mov', ['-c:a', 'pcm_s16le']],
    ['29.97 frames a second', 5, 30_000 / 1001, 'mp4', ['-bf', '0']],
  ])(
    'has exactly the chosen frames, with sound within 50 ms, for a file with %s',
    async (_description, seed, frameRate, extension, outputArguments) => {
      const options = { durationSec: DURATION_SEC, frameRate, extension, outputArguments };
      const segments = fc.sample(fc.noBias(segmentArbitrary), { seed, numRuns: 4 });

      const { reel } = await publishReel(await createNumberedVideo(config, options), segments);

      const numbers = await readFrameNumbers(config, reel);
      expect(numbers).toEqual(segments.flatMap((segment) => listChosenFrames(segment, frameRate)));
      const beepTimesSec = await readBeepTimesSec(config, reel);
      expect(beepTimesSec.length).toBeGreaterThanOrEqual(segments.length);
      for (const timeSec of beepTimesSec) {
        const position = timeSec * frameRate;
        const sourceTimeSec = ((numbers[Math.floor(position)] ?? NaN) + (position % 1)) / frameRate;
        expect(sourceTimeSec).toBeCloseTo(Math.round(sourceTimeSec), 1);
      }
    },
  );

  it('follows the times that a player shows for a file trimmed in a gallery', async () => {
    const file = await convertFile(config, matchFile, ['-c', 'copy', '-f', 'mp4'], ['-ss', '1.5']);

    const { reel } = await publishReel(file, [{ startMs: 0, endMs: 1000 }]);

    expect(await readFrameNumbers(config, reel)).toEqual(listNumbers(45, 75));
  });

  it('is upright when the match was filmed in portrait', async () => {
    const file = addPortraitRotation(matchFile);

    const { video } = await publishReel(file, [{ startMs: 0, endMs: 500 }]);

    expect(await probeRendition(server, video, '720p')).toMatchObject([
      { width: 90, height: 160 },
      {},
    ]);
  });
});

describe('the cutter', () => {
  const segments = [{ startMs: 10_000, endMs: 20_000 }];

  // mediabunny logs what it does not support.
  beforeEach(() => void vi.spyOn(console, 'warn').mockReturnValue());

  it('copies overlapping segments once', async () => {
    const { sizeBytes } = await cutVideo(matchFile, segments);

    const result = await cutVideo(matchFile, [{ startMs: 12_500, endMs: 14_000 }, ...segments]);

    expect(result.sizeBytes).toBe(sizeBytes);
  });

  it('estimates the size within 5%', async () => {
    const cutter = await requireCutter(openBuffer(matchFile));

    const estimatedBytes = await cutter.estimateSizeBytes(segments);

    expect(estimatedBytes / (await cutVideo(matchFile, segments)).sizeBytes).toBeCloseTo(1, 1);
  });

  it('omits the GPS position', async () => {
    const outputArguments = ['-metadata', 'location=+05.3600-004.0083/'];
    const source = await createVideoFile(config, { container: 'mov', outputArguments });

    const { file } = await cutVideo(source, [{ startMs: 0, endMs: 1000 }]);

    expect(source.toString('latin1')).toContain('05.3600');
    expect(file.toString('latin1')).not.toContain('05.3600');
  });

  it('stops when its signal is aborted', async () => {
    const cutter = await requireCutter(openBuffer(matchFile));
    const controller = new AbortController();

    const result = cutter.cutSegments(segments, {
      writeBytes: () => Promise.resolve(),
      onProgress: () => controller.abort(),
      signal: controller.signal,
    });

    await expect(result).rejects.toThrow('aborted');
  });

  it('rejects when the output cannot be written', async () => {
    const cutter = await requireCutter(openBuffer(matchFile));

    const result = cutter.cutSegments(segments, {
      writeBytes: () => Promise.reject(new Error('ENOSPC')),
    });

    await expect(result).rejects.toThrow('ENOSPC');
  });

  it.each([
    ['container', { container: 'webm' as const }],
    ['codec', { outputArguments: ['-c:v', 'mpeg4'] }],
  ])('refuses an unsupported %s', async (expectedReason, options) => {
    expect(await openBuffer(await createVideoFile(config, options))).toBe(expectedReason);
  });

  it('refuses an edit list that plays two parts of the file', async () => {
    const file = await convertFile(
      config,
      matchFile,
      ['-c', 'copy', '-f', 'mp4'],
      ['-itsoffset', '1'],
    );
    // The offset made an empty first edit, whose media time is -1.
    file.writeInt32BE(0, file.indexOf('elst') + 16);

    expect(await openBuffer(file)).toBe('edit_list');
  });
});
